// Hermes has no Intl.Segmenter. This keeps together what people see as one character: flags, joined
// emoji, accents and decomposed Hangul.
const JOINED = String.raw`(?:[\u0300-\u036f\u1160-\u11ff\u20e3\ufe0f\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]|\u200d[^])`;
const LONG_CHARACTER = String.raw`\r\n|[\u{1f1e6}-\u{1f1ff}]{2}|[^]${JOINED}{1,12}|[\u{10000}-\u{10ffff}]`;
const LONG_CHARACTERS = new RegExp(LONG_CHARACTER, 'gu');
const CHARACTERS = new RegExp(`${LONG_CHARACTER}|[^]`, 'gu');
const MAY_BE_LONG = /[\r\u0300-\u036f\u1160-\u11ff\u200d\u20e3\ud800-\udbff\ufe0f]/;

export const countCharacters = (text: string): number =>
  (MAY_BE_LONG.test(text) ? text.replace(LONG_CHARACTERS, '_') : text).length;

export const charactersOf = (text: string): string[] => text.match(CHARACTERS) ?? [];

export function takeCharacters(text: string, count: number): string {
  let taken = 0;
  for (const { index } of text.matchAll(CHARACTERS)) {
    if (taken++ >= count) return text.slice(0, index);
  }
  return text;
}

/** With an ellipsis, if anything was cut. */
export function truncate(text: string, count: number): string {
  const start = takeCharacters(text, count);
  return start === text ? text : `${start}…`;
}

export const countWithAndWithoutSpaces = (text: string) => ({
  withSpaces: countCharacters(text),
  withoutSpaces: countCharacters(text.replace(/\s/g, '')),
});

/** The new text in three parts, of whole characters: what an edit inserted, and what it left at either end. */
export function splitEdit(before: string, after: string): { start: string; inserted: string; end: string } {
  const old = charactersOf(before);
  const opening = charactersOf(takeCharacters(after, old.length));
  const changed = old.findIndex((character, index) => character !== opening[index]);
  const head = changed < 0 ? old.length : changed;
  const start = old.slice(0, head).join('');

  let endsAt = after.length;
  for (const character of old.slice(head).reverse()) {
    if (endsAt - character.length < start.length || !after.endsWith(character, endsAt)) break;
    endsAt -= character.length;
  }
  return { start, inserted: after.slice(start.length, endsAt), end: after.slice(endsAt) };
}

// On the 천지인 keypad a consonant and one or two dots stand side by side until ㅣ or ㅡ makes them a syllable.
const isHalfMadeVowel = (text: string) => /[ㄱ-ㅎ](ㆍㆍ?|[·‥])$/.test(text);

// Past this, only the size of a paste is told, and counting it by character would stall a phone.
const COUNTED_UNITS = 200_000;

/** Holds an edit to the limit by shortening what was inserted, never the text that was there. */
export function capEdit(before: string, after: string, limit: number): { text: string; leftOut: number } {
  if (after.length <= limit || takeCharacters(after, limit) === after) return { text: after, leftOut: 0 };

  const { start, inserted, end } = splitEdit(before, after);
  if (inserted.length === 1 && isHalfMadeVowel(start + inserted)) return { text: after, leftOut: 0 };

  const kept = takeCharacters(inserted, limit - countCharacters(start) - countCharacters(end));
  const rest = inserted.slice(kept.length);
  const leftOut = countCharacters(rest.slice(0, COUNTED_UNITS)) + Math.max(0, rest.length - COUNTED_UNITS);
  return { text: start + kept + end, leftOut };
}
