import type { TextStyle, ViewStyle } from 'react-native';

/** Behaviour that a phone has by itself and a browser must be asked for. */
export const styleHints: {
  prose: TextStyle;
  input: TextStyle;
  growingInput: TextStyle;
  isolated: ViewStyle;
} = {
  prose: {},
  input: {},
  growingInput: {},
  isolated: {},
};
