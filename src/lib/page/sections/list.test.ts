import { blankCanvas } from '@/lib/page/blocks/canvas';
import { SEAL_SIZES } from '@/lib/page/paper';

import { alignedList, listWidthFor } from './list';

const signer = { label: '대표자', text: '홍길동', mark: '(인)' };
const linesOf = (entry, width) => {
  const canvas = blankCanvas();
  alignedList([entry], width, { size: 14 }).draw(canvas, 0, 0, 20);
  const [, , name, mark] = canvas.layers.texts;
  return { name, markMiddle: mark.x + mark.width / 2 };
};

test('a place to sign follows the name however wide the list is, and leaves room for a missing name', () => {
  const roomFor = ({ name, markMiddle }) => markMiddle - SEAL_SIZES.plain / 2 - name.x;
  expect(roomFor(linesOf(signer, 320))).toBeLessThan(4 * 14);
  expect(roomFor(linesOf({ ...signer, text: '' }, 320))).toBeGreaterThanOrEqual(7 * 14);
  expect(alignedList([signer], 320, { size: 14 }).width).toBe(320);
});

test('a place to sign at the edge of a list holds a whole seal', () => {
  const width = listWidthFor([signer], 14);
  expect(linesOf(signer, width).markMiddle + SEAL_SIZES.plain / 2).toBeCloseTo(width);
});

test('a place to sign stands clear of the details above it', () => {
  const phone = { label: '연락처', text: '02-000-1234' };
  const heightOf = (entries) => alignedList(entries, 320, { size: 14 }).height;
  expect(heightOf([phone, signer])).toBeGreaterThan(heightOf([phone, phone]));
});
