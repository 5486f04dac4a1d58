import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { useTextScale } from '@/platform/textScale';
import { theme, type Tone, type TypeStyle } from '@/theme/theme';

/** Set by the bars that stay on screen. */
export const TextScaleLimit = createContext(Infinity);

export const useLimitedTextScale = () => Math.min(useTextScale(), useContext(TextScaleLimit));

const styles = new Map<string, TextStyle>();

function styleFor(look: TypeStyle, tone: Tone, scale: number): TextStyle {
  const key = `${look} ${tone} ${scale}`;
  const { fontSize, lineHeight, ...rest } = theme.type[look];
  const style =
    styles.get(key) ??
    StyleSheet.create({
      text: { ...rest, fontSize: fontSize * scale, lineHeight: lineHeight * scale, color: theme.color[tone] },
    }).text;
  styles.set(key, style);
  return style;
}

/** Already scaled, so whatever wears it turns `allowFontScaling` off. */
export const useTypeStyle = (look: TypeStyle, tone: Tone) => styleFor(look, tone, useLimitedTextScale());
