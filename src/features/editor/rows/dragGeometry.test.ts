import { edgeScroll, placeAt, shiftOf } from './dragGeometry';

// The third row is open.
const ROWS = [
  { top: 0, bottom: 60 },
  { top: 60, bottom: 120 },
  { top: 120, bottom: 420 },
  { top: 420, bottom: 480 },
];

test('a row keeps its place until it passes the middle of another', () => {
  expect([0, 29, 31, 209, 211, 420].map((top) => placeAt(ROWS, 0, top))).toEqual([0, 0, 1, 1, 2, 3]);
  expect([420, 271, 269, 89, 0].map((top) => placeAt(ROWS, 3, top))).toEqual([3, 3, 2, 1, 0]);
});

test('only the rows that were passed give way', () => {
  expect(ROWS.map((_, row) => shiftOf(row, { from: 0, to: 2, height: 60 }))).toEqual([0, -60, -60, 0]);
  expect(ROWS.map((_, row) => shiftOf(row, { from: 3, to: 2, height: 60 }))).toEqual([0, 0, 60, 0]);
});

test('the column scrolls only near its edges, and no faster beyond them', () => {
  const at = (y: number) => edgeScroll({ top: 56, bottom: 790 }, y, 16);
  expect([at(400), Math.sign(at(100)), Math.sign(at(760))]).toEqual([0, -1, 1]);
  expect(at(2000)).toBe(at(790));
});
