import { Platform } from 'react-native';

/** A browser's buttons are "pressed" where a phone's are "selected". */
export const toggleState = (on: boolean) =>
  Platform.OS === 'web' ? { 'aria-pressed': on } : { 'aria-selected': on };
