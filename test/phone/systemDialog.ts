/** `wait` leaves the dialog open until `finish`, or for ever. */
type Answer = 'complete' | 'cancel' | 'fail' | 'wait';
type FinalAnswer = Exclude<Answer, 'wait'>;

/** A dialog of the system, and the user in front of it. */
export class SystemDialog<Request> {
  /** What happens each time it opens. */
  answer: Answer = 'complete';
  /** What it was opened with, oldest first. */
  opened: Request[] = [];
  private waiting: ((answer: FinalAnswer) => void) | null = null;

  get isOpen(): boolean {
    return this.waiting !== null;
  }

  /** Ends the newest wait. */
  finish(answer: FinalAnswer): void {
    if (!this.waiting) throw new Error('The dialog is not open');
    this.waiting(answer);
    this.waiting = null;
  }

  async open(request: Request): Promise<FinalAnswer> {
    this.opened.push(request);
    return this.answer === 'wait' ? new Promise((resolve) => (this.waiting = resolve)) : this.answer;
  }

  reset(): void {
    this.answer = 'complete';
    this.opened = [];
    this.waiting = null;
  }
}
