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

export const countWithAndWithoutSpaces = (text: string) => ({
  withSpaces: countCharacters(text),
  withoutSpaces: countCharacters(text.replace(/\s/g, '')),
});

const isLowSurrogate = (unit: string | undefined) => unit !== undefined && /[\udc00-\udfff]/.test(unit);

/** Holds an edit to the limit by shortening what was inserted, never the text that was there. */
export function capEdit(before: string, after: string, limit: number): { text: string; leftOut: number } {
  if (after.length <= limit) return { text: after, leftOut: 0 };

  let head = 0;
  while (head < before.length && before[head] === after[head]) head++;
  if (isLowSurrogate(after[head])) head--;
  let tail = 0;
  const longestTail = Math.min(before.length, after.length) - head;
  while (tail < longestTail && before.at(-1 - tail) === after.at(-1 - tail)) tail++;
  if (tail > 0 && isLowSurrogate(after.at(-tail))) tail--;

  const [start, end] = [after.slice(0, head), after.slice(after.length - tail)];
  const inserted = after.slice(head, after.length - tail);
  const room = Math.max(0, limit - countCharacters(start + end));
  const leftOut = Math.max(0, countCharacters(inserted) - room);
  return { text: start + takeCharacters(inserted, room) + end, leftOut };
}
