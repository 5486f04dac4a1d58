import { charactersOf } from '@/lib/fields/characters';
import type { Face, Run } from '@/types/marks';

import { glyphsOf } from './faces';
import { reservedEms } from './reservedEms';

/** `spacing` is the ems between letters. */
export type Font = { face?: Face; spacing?: number };

export const SPACES = /[ \u00a0]/g;

const isSpace = (character: string) => character === ' ' || character === '\u00a0';

function isInFace(text: string, face: Face): boolean {
  const { files } = glyphsOf(face);
  for (let at = 0; at < text.length; at++) if (!files[text.charCodeAt(at)]) return false;
  return true;
}

/** A line's runs, in ems from its start. `wordSpacing` is the ems added to each space. */
export function runsOf(line: string, { face = 'sans', spacing = 0 }: Font, wordSpacing = 0): Run[] {
  const { advances, files, names } = glyphsOf(face);
  const characters = isInFace(line, face)
    ? line.split('')
    : charactersOf(line).map((typed) => (typed.length > 1 ? typed.normalize() : typed));
  const fileOf = (character: string) =>
    character.length === 1 ? names[files[character.charCodeAt(0)] ?? 0] : undefined;

  const runs: Run[] = [];
  let open: Run | undefined;
  let x = 0;
  characters.forEach((character, at) => {
    const isForeign = open !== undefined && !open.file;
    // A phrase of another script stays one run, or its words would be set from left to right.
    const joins = isForeign && character === ' ' && !fileOf(characters[at + 1] ?? ' ');
    const file = joins ? undefined : fileOf(character);
    const ems = file ? (advances[character.charCodeAt(0)] ?? 0) + spacing : reservedEms(character, face);
    if (ems === 0 && !isForeign) return;
    if (!open || open.file !== file) {
      if (isForeign) x += spacing;
      runs.push((open = { text: '', x, width: 0, file }));
    }
    open.text += character;
    open.width += ems;
    x += ems;
    if (wordSpacing > 0 && file && isSpace(character)) {
      open = undefined;
      x += wordSpacing;
    }
  });
  return runs;
}

/** A text's advance in ems, with the spacing after each letter, the last one too. */
export function emsOf(text: string, font: Font = {}): number {
  const { face = 'sans', spacing = 0 } = font;
  if (!isInFace(text, face)) {
    const last = runsOf(text, font).at(-1);
    return last ? last.x + last.width + (last.file ? 0 : spacing) : 0;
  }
  const { advances } = glyphsOf(face);
  let ems = 0;
  for (let at = 0; at < text.length; at++) ems += (advances[text.charCodeAt(at)] ?? 0) + spacing;
  return ems;
}
