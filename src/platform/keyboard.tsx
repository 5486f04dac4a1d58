import type { ReactNode, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export type FormScroller = KeyboardAwareScrollViewRef;

// Leaves room under the caret for the field's message, its first two answers or suggestions, and a foot bar.
const CLEARANCE = 210;

/** Keeps the focused field above the keyboard, which edge-to-edge Android no longer does by itself. */
export function FormScrollView(props: ScrollViewProps & { ref?: Ref<FormScroller> }) {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}

/** For a bar at the screen's foot. The keyboard covers the home bar, so the room kept for that goes under it. */
export function AboveKeyboard({ homeBar, children }: { homeBar: number; children: ReactNode }) {
  return <KeyboardStickyView offset={{ opened: homeBar }}>{children}</KeyboardStickyView>;
}
