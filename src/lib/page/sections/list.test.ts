import { SEAL_SIZES } from '@/lib/page/paper';

import { alignedList, listWidthFor } from './list';

const signer = { label: '대표자', text: '홍길동', mark: '(인)' };
const cellWidths = (entry, width) => {
  const { html } = alignedList([entry], width, { size: 14 }).draw(20);
  return [...html.matchAll(/<p [^>]*?width:(\d+)px/g)].map(([, pixels]) => Number(pixels));
};

test('a place to sign follows the name however wide the list is, and leaves room for a missing name', () => {
  expect(cellWidths(signer, 320)[2]).toBeLessThan(4 * 14);
  expect(cellWidths({ ...signer, text: '' }, 320)[2]).toBeGreaterThanOrEqual(7 * 14);
  expect(alignedList([signer], 320, { size: 14 }).width).toBe(320);
});

test('a place to sign at the edge of a list holds a whole seal', () => {
  expect(cellWidths(signer, listWidthFor([signer], 14))[3]).toBe(SEAL_SIZES.plain);
});

test('a place to sign stands clear of the details above it', () => {
  const phone = { label: '연락처', text: '02-000-1234' };
  const heightOf = (entries) => alignedList(entries, 320, { size: 14 }).height;
  expect(heightOf([phone, signer])).toBeGreaterThan(heightOf([phone, phone]));
});
