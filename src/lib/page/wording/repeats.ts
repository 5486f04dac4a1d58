// Where the user typed a word that the form would add, the form leaves out its own and the user's stays.
import { holdsQuantity, holdsText, unitOf } from '@/lib/fields/fieldTypes';
import type { FieldDef } from '@/types/template';

import { hasHonorific } from './honorific';

/** A run of a sentence: a value with its field, or else the form's own words. */
export type Piece = { text: string; field?: FieldDef };

const LETTER = /[a-z가-힣一-鿿]/i;
const CLOSING_COUNT = /(?:^|[^제\d])(\d+) ?([부매장통권식건개본점])(?: ?\([^()]*\))?\.?(?:\s*끝\.?)?$/;

const startsWithWord = (text: string, word: string) =>
  text.startsWith(word) && !LETTER.test(text.charAt(word.length));

function endsWithWord(text: string, word: string): boolean {
  const bare = text.replace(/[).]+$/, '');
  return bare.endsWith(word) && !LETTER.test(bare.charAt(bare.length - word.length - 1));
}

/**
 * Whether the value before or after this one already says it. What the form proposed, such as 1부 or 대표,
 * also gives way to another of its kind.
 */
export function isInNeighbour({ text, field }: Piece, before: string, after: string): boolean {
  if (!field) return false;
  const isProposed = text === `${field.initial}${unitOf(field)}`;
  if (holdsQuantity(field)) {
    const [, count, unit] = CLOSING_COUNT.exec(before) ?? [];
    return count !== undefined && (isProposed || text === count + unit);
  }
  const stock = isProposed ? (field.options ?? []) : [];
  return (
    [text, ...stock].some((word) => endsWithWord(before, word) || startsWithWord(after, word)) ||
    stock.some((word) => endsWithWord(after, word))
  );
}

/** Own words that lead in to typed text, without a last one that it begins with: 대표, 예금주: or ①. */
function withoutRepeatedLastWord(own: string, typed: string): string {
  const [found = '', word = ''] = /([가-힣]+:?|[①-⑳]) +$/.exec(own) ?? [];
  const isRepeated = /[가-힣]$/.test(word)
    ? [word, `${word}자`].some((label) => startsWithWord(typed, label))
    : typed.startsWith(word);
  return isRepeated ? own.slice(0, own.length - found.length) : own;
}

/** Own words that follow typed text, without a first one that it ends with: 귀하, 년 or a full stop. */
function withoutRepeatedFirstWord(typed: string, own: string): string {
  const [found = '', word = ''] = /^ ?([가-힣]+|\.)/.exec(own) ?? [];
  const isRepeated = /^귀[하중]$/.test(word)
    ? hasHonorific(typed)
    : typed.endsWith(word) ||
      (word === '년' && typed.endsWith('년도')) ||
      (word === '.' && /\. *끝$/.test(typed));
  return isRepeated ? own.slice(found.length) : own;
}

const typedIn = (piece?: Piece) => (piece?.field && holdsText(piece.field) ? piece.text : '');

/** The pieces as one text. No value is touched. */
export function joinWithoutRepeats(pieces: Piece[]): string {
  const printed = pieces.filter(({ text }) => text !== '');
  const isBracketed = (at: number) =>
    /^\([^()]*\)$/.test(typedIn(printed[at])) &&
    printed[at - 1]?.text.endsWith('(') &&
    printed[at + 1]?.text.startsWith(')');
  return printed
    .map(({ text, field }, at) => {
      if (field) return text;
      const before = typedIn(printed[at - 1]);
      const after = typedIn(printed[at + 1]);
      const own = text.slice(isBracketed(at - 1) ? 1 : 0, isBracketed(at + 1) ? -1 : undefined);
      return withoutRepeatedLastWord(withoutRepeatedFirstWord(before, own), after);
    })
    .join('');
}
