export type Problem = { message: string; severity: 'error' | 'warning' };

/** What a typed or derived value means. */
export type Reading = {
  /** The clean form; the typed text where that is unreadable; empty for no value. */
  text: string;
  /** Any number, won included, times 100. */
  hundredths?: bigint;
  /** Local midnight. A year and month is its first day. */
  day?: Date;
  /** A time of day, since midnight. */
  minutes?: number;
  /** There is a value but it is not known, so whatever is computed from it stays blank. */
  unreadable?: true;
  problem?: Problem;
};

export const EMPTY: Reading = { text: '' };
export const UNKNOWN: Reading = { text: '', unreadable: true };

export const errorOf = (message: string): Problem => ({ message, severity: 'error' });
export const warningOf = (message: string): Problem => ({ message, severity: 'warning' });

export const refuse = (typed: string, message: string): Reading => ({
  text: typed,
  unreadable: true,
  problem: errorOf(message),
});

/** Full-width forms, every kind of dash and invisible marks, as keyboards and pastes bring them. */
export const toPlainSymbols = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212\u1173]/g, '-')
    .replace(/[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .trim();
