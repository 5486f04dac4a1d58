import { canBeChoseong, combineCharacter, disassemble, hasBatchim, removeLastCharacter } from 'es-hangul';

import { foldForSearch } from './foldForSearch';

/** One word of a search through the documents. */
export type SearchTerm = {
  /** In SQLite's GLOB syntax, using only `[…]`. Any one of them must occur. */
  patterns: string[];
};

/** In a search text, what stands between the names (title, form, customer, items) and the rest. */
export const END_OF_NAMES = '\t';

/** A long text has almost any 초성, and any syllable that a lone one may become. It is also slow to search for them. */
export const isForNamesOnly = (pattern: string) => /^\[[ㄱ-ㅎ가-힣]/.test(pattern);

// A pasted page must not become a statement that SQLite refuses.
const MOST_WORDS = 12;
const LONGEST_WORD = 100;

const SYLLABLES_OF_A_CONSONANT = 588;
const FULL_DATE = /^(\d{4})[-./년]?(\d\d?)[-./월](\d\d?)[.일]?$|^(\d{4})(\d\d)(\d\d)$/;
const SPACE_IN_A_DATE = /(?<=\d[년월.])\s+(?=\d\d?(?:[월일.\s]|$))/g;

function syllablesAfter(consonant: string): string[] {
  const first = combineCharacter(consonant, 'ㅏ').charCodeAt(0);
  return Array.from({ length: SYLLABLES_OF_A_CONSONANT }, (_, at) => String.fromCharCode(first + at));
}

const rangeOf = (syllables: string[]) => `${syllables[0]}-${syllables.at(-1)}`;

/** A lone consonant stands for every syllable that starts with it. A keyboard joins ㄱ and ㅅ into ㄳ. */
const patternOf = (word: string): string =>
  word
    .replace(/[*?[]/g, '[$&]')
    .replace(/[ㄱ-ㅎ]/g, (joined) => disassemble(joined))
    .replace(/[ㄱ-ㅎ]/g, (key) => (canBeChoseong(key) ? `[${key}${rangeOf(syllablesAfter(key))}]` : key));

/** 저 may yet become 적, and the ㄴ of 간 may be the start of the 나 in 가나. */
function halfTypedPatternsOf(word: string): string[] {
  const stem = word.slice(0, -1);
  const last = word.slice(-1);
  if (!/[가-힣]/.test(last)) return [patternOf(word)];
  const keys = disassemble(last);
  const grown = syllablesAfter(keys.charAt(0)).filter((each) => disassemble(each).startsWith(keys));
  const split = hasBatchim(last) ? [patternOf(stem + removeLastCharacter(last) + keys.slice(-1))] : [];
  if (stem !== '') return [`${patternOf(stem)}[${rangeOf(grown)}]`, ...split];
  return hasBatchim(last) ? [...grown, ...split] : [last, `[${rangeOf(grown)}]`];
}

/** The search text has each date as 2027년1월6일 too. */
function longDatePatternsOf(typed: string): string[] {
  const [year, month, day] = FULL_DATE.exec(typed)?.slice(1).filter(Boolean).map(Number) ?? [];
  return day ? [`${year}년${month}월${day}일`] : [];
}

function termsOf(typed: string, isBeingTyped: boolean): SearchTerm[] {
  const word = [...foldForSearch(typed)].slice(0, LONGEST_WORD).join('');
  const patterns = isBeingTyped ? halfTypedPatternsOf(word) : [patternOf(word)];
  const term = { patterns: [...patterns, ...longDatePatternsOf(typed)] };
  if (!/^\d월/.test(word)) return [term];
  // 1월 is not the end of 11월. That test is ten times slower, so the plain one rules most documents out first.
  return [term, { patterns: patterns.map((pattern) => `[^0-9]${pattern}`) }];
}

/** The same test as SQLite's, for text that is in memory. */
export function regExpOf({ patterns }: SearchTerm): RegExp {
  const escaped = (part: string) => (part.length > 1 ? part : `\\${part}`);
  return new RegExp(patterns.map((glob) => glob.replace(/\[.+?\]|[\\^$.+(){}|\]]/g, escaped)).join('|'));
}

/** The words that a document must all contain, the longest first, which is likeliest to rule one out. */
export function searchTermsOf(text: string): SearchTerm[] {
  const words = text.replace(SPACE_IN_A_DATE, '').split(/\s+/);
  return [...new Set(words)]
    .filter((word) => foldForSearch(word) !== '')
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_WORDS)
    .flatMap((word) => termsOf(word, word === words.at(-1)));
}
