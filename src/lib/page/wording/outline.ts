/** One paragraph of a formal letter. `depth` is its indent in characters. */
type Paragraph = { text: string; depth: number; centred?: boolean };

const SYLLABLES = '가나다라마바사아자차카타파하';
const syllable = (count: number) => SYLLABLES[count - 1];
const circled = (first: number, available: number) => (count: number) =>
  count <= available ? String.fromCharCode(first + count - 1) : undefined;
const around =
  (before: string, after: string, ordinal: (count: number) => string | undefined) => (count: number) =>
    ordinal(count) && `${before}${ordinal(count)}${after}`;

const LEVELS: { typed: RegExp; write(count: number): string | undefined }[] = [
  { typed: /^\d{1,2}\.(?! *\d+\.)(?: +|(?=[가-힣]))/, write: around('', '.', String) },
  { typed: new RegExp(`^[${SYLLABLES}]\\. *`), write: around('', '.', syllable) },
  { typed: /^\d{1,2}\) */, write: around('', ')', String) },
  { typed: new RegExp(`^[${SYLLABLES}]\\) *`), write: around('', ')', syllable) },
  { typed: /^\(\d{1,2}\) +/, write: around('(', ')', String) },
  { typed: new RegExp(`^\\([${SYLLABLES}]\\) +`), write: around('(', ')', syllable) },
  { typed: /^[①-⑳] */, write: circled(0x2460, 20) },
  { typed: /^[㉮-㉻] */, write: circled(0x326e, 14) },
];

const DIVIDER = /^-? ?(아 {0,3}래|다 {0,3}음) ?-?$/;
const ASIDE = /^[-*•·○※] /;

const levelOf = (line: string) => LEVELS.findIndex(({ typed }) => typed.test(line));

/** Several paragraphs typed without any number are numbered, as far as the first 아래. */
function withTopLevel(lines: string[]): string[] {
  const end = lines.findIndex((line) => DIVIDER.test(line));
  const opening = end < 0 ? lines : lines.slice(0, end);
  const isBare = (line: string) => line !== '' && levelOf(line) < 0 && !ASIDE.test(line);
  if (opening.some((line) => levelOf(line) === 0) || opening.filter(isBare).length < 2) return lines;
  return lines.map((line, at) => (at < opening.length && isBare(line) ? `1. ${line}` : line));
}

/** A body's items, indented by level and renumbered so that no level or number is skipped. */
export function outline(body: string): Paragraph[] {
  // One entry for each open level: the kind of marker typed for it, and how many items it has had.
  let open: { level: number; count: number }[] = [];
  let divided = false;
  const lines = body.split('\n').map((line) => line.trim());
  return withTopLevel(lines.filter((line, at) => line !== '' || lines[at - 1] !== '')).map((line) => {
    if (DIVIDER.test(line)) {
      divided = true;
      return { text: line.includes('아') ? '- 아  래 -' : '- 다  음 -', depth: 0, centred: true };
    }
    const level = levelOf(line);
    const marker = LEVELS[level]?.typed.exec(line)?.[0];
    if (marker === undefined) return { text: line, depth: open.length };

    if (divided && marker.startsWith('1.')) open = [];
    divided = false;
    const above = open.filter((item) => item.level < level);
    const count = (open[above.length]?.count ?? 0) + 1;
    open = [...above, { level, count }];
    // A list that starts below the top level, as details under a single paragraph do, keeps its own markers.
    const written = LEVELS[(open[0]?.level ?? 0) + above.length]?.write(count) ?? marker.trim();
    return { text: `${written} ${line.slice(marker.length)}`, depth: above.length };
  });
}

/** Takes off a typed 끝., since the letter adds its own. */
export function withoutEndMark(typed: string): string {
  let text = typed.trimEnd();
  for (;;) {
    const mark = /(?:^|[\s.])(끝\.)$|(?:^|\n|\. {0,3})(끝)$/.exec(text.slice(-6));
    if (!mark) return text;
    text = text.slice(0, -(mark[1] ?? '끝').length).trimEnd();
  }
}
