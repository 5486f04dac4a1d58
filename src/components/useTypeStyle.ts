import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';

import { styleHints } from '@/platform/styleHints';
import { theme, type Tone, type TypeStyle } from '@/theme/theme';

/** The system's text size, which bars limit. A context, so that no text needs a subscription of its own. */
export const LimitedTextScale = createContext(1);

export const useLimitedTextScale = () => useContext(LimitedTextScale);

const styles = new Map<string, TextStyle>();

export const fontSizeOf = (look: TypeStyle, textScale: number) =>
  Math.min(theme.type[look].fontSize * textScale, theme.textScale.largestFont);

function createStyle(look: TypeStyle, tone: Tone, textScale: number): TextStyle {
  const { fontSize, lineHeight, ...rest } = theme.type[look];
  const scale = fontSizeOf(look, textScale) / fontSize;
  const text = {
    ...rest,
    ...styleHints.font,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
    color: theme.color[tone],
  };
  return StyleSheet.create({ text }).text;
}

function styleFor(look: TypeStyle, tone: Tone, scale: number): TextStyle {
  const key = `${look} ${tone} ${scale}`;
  const style = styles.get(key) ?? createStyle(look, tone, scale);
  styles.set(key, style);
  return style;
}

/** Already scaled, so a component that uses it must turn `allowFontScaling` off. */
export const useTypeStyle = (look: TypeStyle, tone: Tone) => styleFor(look, tone, useLimitedTextScale());
