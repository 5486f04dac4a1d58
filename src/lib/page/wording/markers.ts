const SYLLABLE = '[가나다라마바사아자차카타파하]';
// No marker starts with a zero, as the area code of 02) 555-1234 does.
const NUMBER = '[1-9]\\d?';

/** The levels of an official letter, from the top. A space or a word follows 1., unlike the 1. of 1.5톤. */
const LEVELS = [
  `${NUMBER}\\.(?!\\d)`,
  `${SYLLABLE}\\.`,
  `${NUMBER}\\)`,
  `${SYLLABLE}\\)`,
  `\\(${NUMBER}\\)`,
  // (사)가나협회 is a name.
  `\\(${SYLLABLE}\\)(?=\\s)`,
  '[①-⑳]',
  '[㉮-㉻]',
].map((marker) => new RegExp(`^${marker}\\s{0,4}`));

// A month and a day: 12. 15(수), 12. 15. or 12. 15 18:00. In 1. 12. 15. a marker comes before one.
const DATE =
  /^(?:1[0-2]|[1-9])\. *(?:3[01]|[12]\d|0?[1-9])(?:\.(?! *\d{1,2}(?![\d:시]))| *\([월화수목금토일]| *[~∼]| +\d{1,2}[:시]|까지|부터|$)/;

/** `text` includes the space after the marker. Level 0 is 1., level 1 is 가., and so on. */
export type Marker = { text: string; level: number };

/** The number or letter that a line was typed with. It decides how the line is laid out, never what it says. */
export function markerOf(line: string): Marker | undefined {
  if (DATE.test(line)) return undefined;
  const level = LEVELS.findIndex((marker) => marker.test(line));
  const text = LEVELS[level]?.exec(line)?.[0];
  return text === undefined ? undefined : { text, level };
}
