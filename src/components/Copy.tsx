import { StyleSheet, Text, type TextProps } from 'react-native';

import { styleHints } from '@/platform/styleHints';
import type { Tone, TypeStyle } from '@/theme/theme';

import { useTypeStyle } from './useTypeStyle';

type Props = TextProps & { look?: TypeStyle; tone?: Tone };

/** All of the app's text. */
export function Copy({ look = 'body', tone = 'ink', style, ...props }: Props) {
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[useTypeStyle(look, tone), styles.copy, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ copy: { flexShrink: 1, ...styleHints.prose } });
