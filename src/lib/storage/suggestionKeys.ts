import { initialsOf, keystrokesOf } from '@/lib/search/hangulKeys';
import type { Suggestion } from '@/types/document';

import { toMatchable } from './storedText';

/** A word ends at a space or a sign, and where the script changes, as in A4복사용지. */
const words = /[가-힣ㄱ-ㅣ]+|[0-9a-zà-ž０-９ａ-ｚ]+|[ぁ-ヿ一-鿿]+/gi;

/** Keeps the keys of a name with many words from growing with the square of its length. */
const CHARACTERS_FROM_A_WORD = 30;

/** An item is its name and its 규격 together. A 소속 likewise keeps two namesakes in one paper apart. */
export function specOf({ kind, details }: Suggestion): string {
  if (kind === 'person') return details.department ?? '';
  return kind === 'item' ? details.spec : '';
}

/**
 * One line for the keystrokes and one for the 초성, from the start of the name and of each word in it. Each runs on
 * into the 규격, so that typing further tells the sizes of one item apart.
 */
export function suggestionKeysOf(name: string, spec = ''): string {
  const composed = name.normalize('NFC');
  const whole = composed + spec.normalize('NFC');
  const tails = [...composed.matchAll(words)]
    .filter(({ index }) => index > 0)
    .map(({ index }) => whole.slice(index, index + CHARACTERS_FROM_A_WORD));
  const keys = new Set([whole, ...tails].flatMap((tail) => [keystrokesOf(tail), initialsOf(tail)]));
  return toMatchable(['', ...keys].join('\n'));
}

/** Occurs in a name's keys exactly when one of them starts with what was typed. */
export const keyPrefixOf = (typed: string): string => toMatchable(`\n${keystrokesOf(typed)}`);
