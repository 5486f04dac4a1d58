import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { capEdit, charactersOf, countCharacters, countWithAndWithoutSpaces } from './characters';

const CHARACTERS = ['가', 'a', ' ', '漢', '𠮷', '👍', '👍🏽', '👨‍👩‍👧', '👨‍👩‍👦', '🇰🇷', '🇰🇪', '1️⃣', '\r\n'];
const DECOMPOSED = ['가', '각', 'é'].map((character) => character.normalize('NFD'));
const anyCharacters = fc.array(fc.constantFrom(...CHARACTERS, ...DECOMPOSED));

test('characters are those that Intl.Segmenter finds', () =>
  holds(
    fc.property(anyCharacters, (characters) => {
      const text = characters.join('');
      const segments = [...new Intl.Segmenter().segment(text)].map(({ segment }) => segment);
      expect(charactersOf(text)).toEqual(segments);
      expect(countCharacters(text)).toBe(segments.length);
    }),
  ));

test.each(['안녕 하세요\n네', '안녕 하세요\r\n네'.normalize('NFD')])(
  '%j counts 8 with spaces, 6 without',
  (text) => {
    expect(countWithAndWithoutSpaces(text)).toEqual({ withSpaces: 8, withoutSpaces: 6 });
  },
);

describe('capEdit', () => {
  const almostFull = '가'.repeat(199);
  /** What the field holds after each state that the keyboard goes through. */
  const typeThrough = (states: string[]) =>
    states.reduce(
      (held, state) => [...held, capEdit(held.at(-1) ?? almostFull, almostFull + state, 200).text],
      [] as string[],
    );

  test.each([
    ['두벌식', ['ㅍ', '푸', '풋']],
    ['천지인', ['ㅍ', 'ㅍㆍ', 'ㅍㆍㆍ', '펴', '편']],
  ])('the 200th syllable completes on %s', (_, states) => {
    expect(typeThrough(states)).toEqual(states.map((state) => almostFull + state));
  });

  test('the 201st is left out', () => {
    expect(capEdit(`${almostFull}풋`, `${almostFull}풋ㅇ`, 200)).toEqual({
      text: `${almostFull}풋`,
      leftOut: 1,
    });
  });

  test('a change that adds no character passes in a full field', () => {
    expect(capEdit(`${almostFull}👍`, `${almostFull}👍🏽`, 200)).toEqual({
      text: `${almostFull}👍🏽`,
      leftOut: 0,
    });
  });

  test.each(['글', '👨‍👩‍👧', '글'.normalize('NFD')])('of 6,000 pasted %s, 5,000 are kept whole', (character) => {
    expect(capEdit('', character.repeat(6000), 5000)).toEqual({
      text: character.repeat(5000),
      leftOut: 1000,
    });
  });

  test('a paste into the middle gives way, not the text after it', () => {
    expect(capEdit('가나다라', '가나ABC다라', 5)).toEqual({ text: '가나A다라', leftOut: 2 });
    expect(capEdit('가나다라', '가나ABC다라', 4)).toEqual({ text: '가나다라', leftOut: 3 });
  });

  test('text that was already too long can be shortened', () => {
    expect(capEdit('가나다라 사본', '가나다라 사', 4)).toEqual({ text: '가나다라 사', leftOut: 0 });
  });

  test('a paste of 10 MB is cut and counted', () => {
    const { text, leftOut } = capEdit('앞뒤', `앞${'x'.repeat(10_000_000)}뒤`, 5000);
    expect(text).toBe(`앞${'x'.repeat(4998)}뒤`);
    expect(leftOut).toBe(10_000_000 - 4998);
  });

  test('any paste fills the room with whole characters, counts the rest and loses nothing that was there', () =>
    holds(
      fc.property(anyCharacters, anyCharacters, anyCharacters, fc.nat(5), (start, pasted, end, room) => {
        const before = [...start, ...end];
        const after = [...start, ...pasted, ...end];
        const { text, leftOut } = capEdit(before.join(''), after.join(''), before.length + room);

        const kept = charactersOf(text);
        expect(leftOut).toBe(Math.max(0, pasted.length - room));
        expect(kept).toHaveLength(after.length - leftOut);
        expect(after).toEqual(expect.arrayContaining(kept));
        expect(kept.reduce((found, next) => found + Number(next === before[found]), 0)).toBe(before.length);
      }),
      2000,
    ));
});
