import { charactersOf } from '@/lib/fields/characters';
import { emsOf, type Font } from '@/lib/page/fonts/measureText';
import { markerOf } from '@/lib/page/wording/markers';

/** `lead` is a paragraph's indent and bullet; it and the lines hanging under it take `indent` ems. */
export type Line = {
  text: string;
  lead: string;
  indent: number;
  /** Its paragraph goes on in the next line. */
  wraps: boolean;
};

// ㅇ and ㆍ are the bullets that a Korean keyboard has at hand. A symbol needs no space before Hangul.
const BULLET = /^(?:[-*•·ㆍ○●◦□■▪▶※◆◇❖★✓❍❏❑◎◯∙▷☞–](?: +|(?=[가-힣]))|ㅇ +)/;
// A dotted date counts as one word, spaces and all.
const WORD_OR_SPACE = /(?:(?:\d{4}\. )?\d{1,2}\. \d{1,2}\.|\d{4}\. \d{1,2}\.|[^ ])+| /g;

/** A bullet or a number with the indent before it. A bare indent belongs to the first line only. */
function leadOf(paragraph: string): string {
  const words = paragraph.replace(/^ +/, '');
  const bullet = markerOf(words)?.text ?? BULLET.exec(words)?.[0];
  return bullet ? paragraph.slice(0, -words.length) + bullet : '';
}

function breakLines(paragraph: string, ems: number, font: Font): string[] {
  // The spacing after a line's last letter takes no room.
  const room = ems + (font.spacing ?? 0);
  if (emsOf(paragraph, font) <= room) return [paragraph];

  const lines: string[] = [];
  let line = '';
  let used = 0;
  function add(piece: string, width: number) {
    if (line !== '' && used + width > room) {
      lines.push(line.trimEnd());
      line = '';
      used = 0;
      if (piece.startsWith(' ')) return;
    }
    line += piece;
    used += width;
  }
  function addWord(word: string) {
    const width = emsOf(word, font);
    if (width <= room || word === ' ') add(word, width);
    else if (word.includes(' ')) word.split(/( )/).forEach(addWord);
    else for (const character of charactersOf(word)) add(character, emsOf(character, font));
  }
  paragraph.match(WORD_OR_SPACE)?.forEach(addWord);
  return line === '' ? lines : [...lines, line];
}

/**
 * Breaks between words, and inside one only when it is longer than a line. The page prints these lines
 * as they are, so that every engine and font gives the same pages.
 */
export function wrapText(text: string, ems: number, font: Font = {}, hanging = false): Line[] {
  return text.split('\n').flatMap((typed) => {
    const paragraph = typed.replace(/\t/g, '    ');
    const bullet = hanging ? leadOf(paragraph) : '';
    const lead = emsOf(bullet, font) < ems / 2 ? bullet : '';
    const indent = emsOf(lead, font);
    return breakLines(paragraph.slice(lead.length), ems - indent, font).map((line, at, all) => ({
      text: line,
      lead: at === 0 ? lead : '',
      indent,
      wraps: at < all.length - 1,
    }));
  });
}
