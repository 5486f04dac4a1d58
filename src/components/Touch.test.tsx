import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Touch, type TouchProps } from './Touch';

const wait = (ms: number) => act(() => void jest.advanceTimersByTime(ms));

/** Taps a control that fills the top 100 points, and returns how many of the taps counted. */
function tapsCounted(props: TouchProps, taps: { after: number; x?: number; y?: number }[]) {
  const onPress = jest.fn();
  const currentTarget = { getBoundingClientRect: () => ({ left: 0, right: 390, top: 0, bottom: 100 }) };
  render(<Touch aria-label="단추" onPress={onPress} {...props} />);
  for (const { after, x, y = 50 } of taps) {
    wait(after);
    fireEvent.press(screen.getByLabelText('단추'), { currentTarget, nativeEvent: { pageX: x, pageY: y } });
  }
  wait(1000);
  return onPress.mock.calls.length;
}

const thrice = (after: number, x?: number, y?: number) =>
  [0, after, after].map((ms) => ({ after: ms, x, y }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('hurried taps on one spot count once, and count again after a pause', () => {
  expect(tapsCounted({}, thrice(300, 50))).toBe(1);
  expect(tapsCounted({}, thrice(400, 50))).toBe(3);
});

test('a quick tap one control further on counts', () => {
  expect(
    tapsCounted(
      {},
      [50, 94].map((x) => ({ after: 0, x })),
    ),
  ).toBe(2);
});

test('a screen reader, which gives no position, always gets through', () => {
  expect(tapsCounted({}, [{ after: 0, x: 50 }, ...thrice(0)])).toBe(4);
});

test('an arrow or a toggle counts every tap, while it stays under the finger', () => {
  expect(tapsCounted({ repeatable: true }, thrice(100, 50))).toBe(3);
  expect(tapsCounted({ 'aria-checked': false }, thrice(100, 50))).toBe(3);
  expect(tapsCounted({ repeatable: true }, thrice(100, 50, 200))).toBe(1);
});
