import type { Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

export type FormScroller = KeyboardAwareScrollViewRef;

// Leaves room under the caret for the field's message and its first two answers or suggestions.
const CLEARANCE = 160;

/** Keeps the focused field above the keyboard, which edge-to-edge Android no longer does by itself. */
export function FormScrollView(props: ScrollViewProps & { ref?: Ref<FormScroller> }) {
  return <KeyboardAwareScrollView bottomOffset={CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />;
}
