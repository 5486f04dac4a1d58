import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { exportFileName } from './exportFileName';

const nameFor = (title: string, hour = 12) => exportFileName('견적서', title, new Date(2027, 0, 6, hour, 30));

test.each([
  ['다라물산 1월', '견적서_다라물산 1월_20270106.pdf'],
  ['[긴급] 견적', '견적서__긴급_ 견적_20270106.pdf'],
  ['a/b\\c:d*e?f"g<h>i|j', '견적서_a_b_c_d_e_f_g_h_i_j_20270106.pdf'],
  ['#1 10%^\n\0\ud83d', '견적서__1 10______20270106.pdf'],
  ['견적 👍'.normalize('NFD'), '견적서_견적 👍_20270106.pdf'],
])('the title %j gives %s', (title, name) => {
  expect(nameFor(title)).toBe(name);
});

test.each([0, 23])('the date is the local one at %s o’clock', (hour) => {
  expect(nameFor('가', hour)).toBe('견적서_가_20270106.pdf');
});

test.each([
  ['가', 59],
  ['👨‍👩‍👧', 9],
])('a title of 200 × %s keeps the %s that fit in 200 bytes', (character, kept) => {
  expect(nameFor(character.repeat(200))).toBe(`견적서_${character.repeat(kept)}_20270106.pdf`);
});

test('any title gives a short, composed name that a URI can hold', () =>
  holds(
    fc.property(fc.string({ unit: fc.oneof(fc.string({ unit: 'binary' }), fc.string()) }), (title) => {
      const name = nameFor(title);
      expect(name).toMatch(/^견적서_[^\\/:*?"<>|[\]^#%\p{Cc}\p{Cs}]*_20270106\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(200);
      expect(name).toBe(name.normalize('NFC'));
    }),
  ));
