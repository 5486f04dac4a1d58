import { Dimensions } from 'react-native';
import { create } from 'zustand';

/** The system's text size; 1 is the default and iOS goes up to 3.57. */
export const useTextScale = create<number>((set) => {
  Dimensions.addEventListener('change', ({ window }) => set(window.fontScale, true));
  return Dimensions.get('window').fontScale;
});
