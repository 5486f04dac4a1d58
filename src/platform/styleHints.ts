import type { TextStyle, ViewStyle } from 'react-native';

/** Behaviour that a phone has by itself and a browser must be asked for. */
export const styleHints: {
  font: TextStyle;
  prose: TextStyle;
  input: TextStyle;
  growingInput: TextStyle;
  flow: ViewStyle;
  screen: ViewStyle;
  covered: ViewStyle;
  drawingSurface: ViewStyle;
} = {
  font: {},
  prose: {},
  input: {},
  growingInput: {},
  flow: {},
  screen: {},
  covered: {},
  drawingSurface: {},
};
