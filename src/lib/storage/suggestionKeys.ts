import { initialsOf, keystrokesOf } from '@/lib/search/hangulKeys';

import { toMatchable } from './storedText';

/** A word ends at a space or a sign, and where the script changes, as in A4복사용지. */
const words = /[가-힣ㄱ-ㅣ]+|[0-9a-zà-ž０-９ａ-ｚ]+|[ぁ-ヿ一-鿿]+/gi;

/** Keeps the keys of a name with many words from growing with the square of its length. */
const CHARACTERS_FROM_A_WORD = 30;

/** One line for the keystrokes and one for the 초성, from the start of the name and of each word in it. */
export function suggestionKeysOf(name: string): string {
  const composed = name.normalize('NFC');
  const tails = [...composed.matchAll(words)]
    .filter(({ index }) => index > 0)
    .map(({ index }) => composed.slice(index, index + CHARACTERS_FROM_A_WORD));
  const keys = new Set([composed, ...tails].flatMap((tail) => [keystrokesOf(tail), initialsOf(tail)]));
  return toMatchable(['', ...keys].join('\n'));
}

/** Occurs in a name's keys exactly when one of them starts with what was typed. */
export const keyPrefixOf = (typed: string): string => toMatchable(`\n${keystrokesOf(typed)}`);
