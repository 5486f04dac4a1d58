import { type Ref, useRef } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, type TextInputInstance } from 'react-native';

import { selectFocusedText } from '@/platform/selectFocusedText';
import { styleHints } from '@/platform/styleHints';
import { theme, type TypeStyle } from '@/theme/theme';

import { shieldIfMoved, type Tap, tapOf } from './doubleTap';
import { useTypeStyle } from './useTypeStyle';

type Props = TextInputProps & { look?: TypeStyle; ref?: Ref<TextInputInstance> };

/**
 * A field's limit is never its `maxLength`, which would cut a syllable in the making. This one is far past
 * every limit, and only spares the system from laying out a paste of megabytes.
 */
export const PASTE_CEILING = 30_000;

/** The bare, borderless text box. */
export function Input({ look = 'input', multiline, style, onFocus, selectTextOnFocus, ...props }: Props) {
  const lastTap = useRef<Tap>(null);
  return (
    <TextInput
      allowFontScaling={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      disableFullscreenUI
      maxLength={PASTE_CEILING}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      selectTextOnFocus={selectTextOnFocus && !selectFocusedText}
      placeholderTextColor={theme.color.hint}
      style={[
        useTypeStyle(look, 'ink'),
        styles.input,
        multiline && styles.growing,
        style,
        !multiline && styles.oneLine,
      ]}
      onStartShouldSetResponderCapture={(event) => {
        lastTap.current = tapOf(event);
        return false;
      }}
      onFocus={(event) => {
        // Taking the focus can close the suggestions above, and pull a button under the finger.
        if (lastTap.current) shieldIfMoved(lastTap.current);
        lastTap.current = null;
        onFocus?.(event);
        if (selectTextOnFocus) selectFocusedText?.();
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, minHeight: theme.size.target, padding: 0, ...styleHints.input },
  // With a line height, iOS sets a single line low and cuts a long value without an ellipsis.
  oneLine: Platform.OS === 'ios' ? { lineHeight: undefined } : {},
  growing: { paddingVertical: theme.gap.snug, verticalAlign: 'top', ...styleHints.growingInput },
});
