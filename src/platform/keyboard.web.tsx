// A browser keeps the focused field in sight by itself.
export { Fragment as KeyboardProvider } from 'react';
export { ScrollView as FormScrollView, KeyboardAvoidingView } from 'react-native';
