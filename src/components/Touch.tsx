import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
  type ViewInstance,
} from 'react-native';

import { theme } from '@/theme/theme';

import { guardPress } from './doubleTap';

export type TouchProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<ViewInstance>;
  /** Quick taps each count, as on an arrow. Toggles are so unless they say otherwise. */
  repeatable?: boolean;
};

const TOGGLE_STATES = ['aria-checked', 'aria-pressed', 'aria-selected'];

/** Everything that can be pressed: thumb-sized, dimmed while it is, and pressed once by a double tap. */
export function Touch({ style, disabled, onPress, repeatable, ...props }: TouchProps) {
  const repeats = repeatable ?? TOGGLE_STATES.some((state) => state in props);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={onPress && guardPress(onPress, repeats)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: theme.size.target, minWidth: theme.size.target, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
