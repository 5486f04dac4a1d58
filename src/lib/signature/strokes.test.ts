import type { Strokes } from '@/types/signature';

import { fittedInto, isSignature, pathOf, withNewStroke, withPoint } from './strokes';

test('a stroke keeps the points at which the finger moved', () => {
  const started = withNewStroke([], [10.04, 10]);
  const strokes = withPoint(withPoint(started, [10.5, 10]), [40, 20]);
  expect(strokes.join()).toBe('10,10,40,20');
  expect([[], started, strokes].map(isSignature)).toEqual([false, false, true]);
});

test.each<[string, number[], string]>([
  ['wide', [400, 40], '10,35,110,45'],
  ['tall', [20, 80], '55,20,65,60'],
  ['flat', [200, 0], '10,40,110,40'],
])('a %s signature is centred in its place, in its own proportions', (_, [x = 0, y = 0], expected) => {
  const strokes = withPoint(withNewStroke([], [-5, 7]), [x - 5, y + 7]);
  expect(fittedInto({ x: 10, y: 20, width: 100, height: 40 }, strokes).join()).toBe(expected);
});

test('a single point is drawn as a dot', () => {
  const dot: Strokes = [[[1, 2]]];
  expect(pathOf(dot)).toBe('M1.00 2.00L1.00 2.00');
});
