import type { ReactNode } from 'react';

// A browser keeps the focused field in sight by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView, KeyboardAvoidingView } from 'react-native';

/** The page itself gets shorter, where the browser allows that. */
export const AboveKeyboard = ({ children }: { children: ReactNode }) => children;
