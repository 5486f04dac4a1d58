import { type Marker, markerOf } from './markers';

/** A typed line of a formal letter, and where it stands. */
type Line = {
  text: string;
  /** Its indent, in characters. */
  depth: number;
  /** The marker of the item that it continues, whose words it lines up with. */
  under: string;
  /** Has room above it. */
  opensParagraph: boolean;
  centred: boolean;
};

const DIVIDER = /^[-–—]* *(?:아\s*래|다\s*음) *[-–—]*$/;
const SENTENCE_END = /[다요오까함음임됨][.?!]$/;
// More would only make blank sheets.
const LONG_GAP = /\n(?:[^\S\n]*\n){4,}/g;

/** A body's lines as typed. Their markers decide the indents and nothing else. */
export function outlineOf(body: string): Line[] {
  // The marker of the last item at each open level.
  let open: Marker[] = [];
  const lines = body.replace(LONG_GAP, '\n\n\n\n').split('\n');
  return lines.map((typed, at) => {
    const text = typed.trim();
    const above = lines[at - 1]?.trim() ?? '';
    const line = { text, depth: 0, under: '', opensParagraph: DIVIDER.test(above), centred: false };
    if (DIVIDER.test(text)) return { ...line, opensParagraph: true, centred: true };

    const marker = markerOf(text);
    if (marker) {
      open = [...open.filter(({ level }) => level < marker.level), marker];
      return { ...line, depth: open.length - 1, opensParagraph: line.opensParagraph || open.length === 1 };
    }
    const item = open.at(-1);
    if (item) return { ...line, depth: open.length - 1, under: item.text };
    return {
      ...line,
      text: typed.trimEnd(),
      opensParagraph: line.opensParagraph || SENTENCE_END.test(above),
    };
  });
}

/** Whether the user closed a text with 끝., so that the letter adds none. 복도 끝 is a place. */
export const hasEndMark = (typed: string): boolean =>
  /(?:^|[\s.])끝\.$|(?:^|\n\s*|\.\s*| {2})[-(]? ?끝 ?[-)]?$/.test(typed.trimEnd().slice(-12));
