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
// 붙임 before its list, unlike that of 붙임 파일을 참고하십시오.
const ATTACHMENTS = /^(?:붙 {0,4}임|첨 {0,4}부)(?:\s?[:：]\s{0,4}|$|\s{1,4}(?=1[.)]|.*\d ?[부매](?:\.|$)))/;
const SENTENCE_END = /[다요오까함음임됨][.?!]$/;
// More would only make blank sheets.
const LONG_GAP = /\n(?:[^\S\n]*\n){4,}/g;

/** A body's lines as typed. Their markers decide the indents and nothing else. */
export function outlineOf(body: string): Line[] {
  // The marker of the last item at each open level.
  let open: Marker[] = [];
  // A typed 붙임, which the rest of its list lines up after.
  let label = '';
  // The typed indent of the item's first line without a marker. Later ones keep what they have beyond it.
  let margin: number | undefined;
  const lines = body.replace(LONG_GAP, '\n\n\n\n').split('\n');
  return lines.map((typed, at) => {
    const text = typed.trim();
    const above = lines[at - 1]?.trim() ?? '';
    const line = { text, depth: 0, under: '', opensParagraph: DIVIDER.test(above), centred: false };
    if (DIVIDER.test(text)) return { ...line, opensParagraph: true, centred: true };

    const attachments = ATTACHMENTS.exec(text)?.[0];
    if (attachments) {
      open = [];
      label = attachments.replace(/\t/g, '    ');
      return { ...line, opensParagraph: true };
    }
    // Anything but the next attachment ends the list.
    if (text && !/^\d/.test(text)) label = '';
    if (label) return { ...line, under: label };

    const marker = markerOf(text);
    if (marker) {
      open = [...open.filter(({ level }) => level < marker.level), marker];
      margin = undefined;
      return { ...line, depth: open.length - 1, opensParagraph: line.opensParagraph || open.length === 1 };
    }
    const item = open.at(-1);
    if (item && text) {
      const indent = typed.indexOf(text);
      margin = Math.min(margin ?? indent, indent);
      return { ...line, text: typed.slice(margin).trimEnd(), depth: open.length - 1, under: item.text };
    }
    if (item) return line;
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
