import { StyleSheet, Text, type TextProps } from 'react-native';

import { styleHints } from '@/platform/styleHints';
import type { Tone, TypeStyle } from '@/theme/theme';

import { figuresIn, useFittedSize } from './fitText';
import { useTypeStyle } from './useTypeStyle';

type Props = TextProps & { look?: TypeStyle; tone?: Tone };

/** All of the app's text. It wraps between words, and never inside a figure. */
export function AppText({ look = 'body', tone = 'ink', style, ...props }: Props) {
  const fitted = useFittedSize(typeof props.children === 'string' ? figuresIn(props.children) : [], look);
  return (
    <Text
      allowFontScaling={false}
      lineBreakStrategyIOS="hangul-word"
      style={[useTypeStyle(look, tone), styles.text, fitted, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1, ...styleHints.prose } });
