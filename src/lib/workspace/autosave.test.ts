import { createAutosave } from './autosave';

let savedAt: number[];
let autosave: ReturnType<typeof createAutosave>;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  savedAt = [];
  autosave = createAutosave(() => savedAt.push(Date.now()));
});
afterEach(() => jest.useRealTimers());

function type(keystrokes: number, gap: number) {
  for (let count = 0; count < keystrokes; count++) {
    autosave.touch();
    jest.advanceTimersByTime(gap);
  }
}

test('saves once, 800 ms after the last keystroke', () => {
  type(3, 799);
  jest.runAllTimers();
  expect(savedAt).toEqual([2 * 799 + 800]);
});

test('saves unbroken typing 3 seconds after the oldest unsaved keystroke', () => {
  type(70, 100);
  jest.runAllTimers();
  expect(savedAt).toEqual([3000, 6000, 7700]);
});

test('a flush saves at once, and only if something is waiting', () => {
  autosave.flush();
  type(1, 100);
  autosave.flush();
  autosave.flush();
  jest.runAllTimers();
  expect(savedAt).toEqual([100]);
});
