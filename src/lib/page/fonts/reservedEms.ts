import type { Face } from '@/types/marks';

import { glyphsOf } from './faces';

const INVISIBLE = /^[\p{Mn}\p{Me}\p{Cc}\p{Cf}]+$/u;
const EMOJI = /\p{Emoji_Presentation}|\ufe0f|\u200d/u;
const EMOJI_EMS = 1.25;

/** The usual advance of the characters up to each code. */
const EMS_BY_SCRIPT: [last: number, ems: number][] = [
  [0x05ff, 0.56], // Latin, Greek, Cyrillic and Hebrew
  [0x08ff, 0.46], // Arabic
  [0x0dff, 0.66], // The scripts of India
  [0x0eff, 0.58], // Thai and Lao
  [0x10ff, 0.7],
  [0x11ff, 0.92], // Old Hangul
  [0x1fff, 0.66],
  [0x209f, 0.5], // Spaces, punctuation and raised figures
  [0x2e7f, 0.85], // Symbols
  [0xff60, 1],
  [0xffdf, 0.5], // Half-width forms, such as the ｢｣ that 한글 puts around a law's name
];

/** The room kept for a character that the face lacks. Painters stretch it to that, so a guess spills nothing. */
export function reservedEms(character: string, face: Face): number {
  if (INVISIBLE.test(character)) return 0;
  if (EMOJI.test(character)) return EMOJI_EMS;
  const code = character.charCodeAt(0);
  const unaccented = glyphsOf(face).advances[character.normalize('NFD').charCodeAt(0)];
  return unaccented || (EMS_BY_SCRIPT.find(([last]) => code <= last)?.[1] ?? 1);
}
