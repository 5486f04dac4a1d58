import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { styleHints } from '@/platform/styleHints';
import { theme, type TypeStyle } from '@/theme/theme';

import { useTypeStyle } from './useTypeStyle';

type Props = TextInputProps & { look?: TypeStyle; ref?: Ref<TextInput> };

/** The bare, borderless text box. It never sets `maxLength`, which would cut a syllable in the making. */
export function Input({ look = 'input', multiline, style, ...props }: Props) {
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      placeholderTextColor={theme.color.hint}
      style={[useTypeStyle(look, 'ink'), styles.input, multiline && styles.lines, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: theme.size.target, padding: 0, ...styleHints.input },
  lines: { minHeight: 88, paddingVertical: theme.gap.snug, verticalAlign: 'top', ...styleHints.growingInput },
});
