import type { TextStyle } from 'react-native';

import { theme, type TypeStyle } from '@/theme/theme';

import { useLineWidth } from './lineWidth';
import { fontSizeOf, useLimitedTextScale } from './useTypeStyle';

// Upper bounds in ems over the phones' and browsers' own fonts, none of which can be asked beforehand.
const WIDTHS = [
  { characters: /[ .,:]/, ems: 0.3 },
  { characters: /[-()]/, ems: 0.47 },
  { characters: /[\da-z~]/, ems: 0.62 },
];
const BOLDER_BY = 1.1;

const emsOfCharacter = (character: string) =>
  WIDTHS.find(({ characters }) => characters.test(character))?.ems ?? 1;

/** No wider than this on one line. */
export function widthOf(text: string, look: TypeStyle, scale: number): number {
  const ems = [...text].reduce((sum, character) => sum + emsOfCharacter(character), 0);
  return ems * fontSizeOf(look, scale) * (theme.type[look].fontWeight === '400' ? 1 : BOLDER_BY);
}

// With its unit, and the particle that may follow that.
const FIGURE = /-?\d[\d,.]*[가-힣%]{0,2}/g;

export const figuresIn = (text: string): string[] => text.match(FIGURE) ?? [];

/**
 * The type size at which each of these pieces stays whole on a line, less what is `reserved` of it.
 * Enlarged text gives way only as far as it must, and never below its ordinary size.
 */
export function useFittedSize(pieces: string[], look: TypeStyle, reserved = 0): TextStyle | undefined {
  const room = useLineWidth() - reserved;
  const scale = useLimitedTextScale();
  if (scale <= 1) return undefined;
  const widest = Math.max(0, ...pieces.map((piece) => widthOf(piece, look, scale)));
  if (widest <= room) return undefined;
  return { fontSize: Math.max(fontSizeOf(look, 1), Math.floor((fontSizeOf(look, scale) * room) / widest)) };
}
