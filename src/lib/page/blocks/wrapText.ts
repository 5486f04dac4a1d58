import { charactersOf } from '@/lib/fields/characters';

import { emsOf } from './textWidth';

/** `lead` is a paragraph's indent and bullet; it and the lines hanging under it take `indent` ems. */
export type Line = { text: string; lead: string; indent: number };

const BULLET = /^ *(?:(?:[-*•·○●◦□■▪▶※①-⑳㉮-㉻]|\(?(?:\d{1,2}|[가나다라마바사아자차카타파하])[.)]) +)?/;
const DATE_START = /^ *\d+\. +\d+\./;

function breakLines(paragraph: string, ems: number, spacing: number): string[] {
  // The spacing after a line's last letter takes no room.
  const room = ems + spacing;
  if (emsOf(paragraph, spacing) <= room) return [paragraph];

  const lines: string[] = [];
  let [line, used] = ['', 0];
  function add(piece: string, width: number) {
    if (line !== '' && used + width > room) {
      lines.push(line.trimEnd());
      [line, used] = ['', 0];
      if (piece.startsWith(' ')) return;
    }
    line += piece;
    used += width;
  }
  for (const word of paragraph.match(/[^ ]+| /g) ?? []) {
    const width = emsOf(word, spacing);
    if (width <= room) add(word, width);
    else for (const character of charactersOf(word)) add(character, emsOf(character, spacing));
  }
  return line === '' ? lines : [...lines, line];
}

/**
 * Breaks between words, and inside one only when it is longer than a line. The page prints these lines
 * as they are, so that every engine and font gives the same pages.
 */
export function wrapText(text: string, ems: number, spacing = 0, hanging = false): Line[] {
  return text.split('\n').flatMap((typed) => {
    const paragraph = typed.replace(/\t/g, '    ');
    const bullet = hanging && !DATE_START.test(paragraph) ? (BULLET.exec(paragraph)?.[0] ?? '') : '';
    // A bare indent belongs to the first line only, as a paragraph's does.
    const lead = bullet.trim() !== '' && emsOf(bullet, spacing) < ems / 2 ? bullet : '';
    const indent = emsOf(lead, spacing);
    return breakLines(paragraph.slice(lead.length), ems - indent, spacing).map((line, at) => ({
      text: line,
      lead: at === 0 ? lead : '',
      indent,
    }));
  });
}
