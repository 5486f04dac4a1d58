import { Dimensions } from 'react-native';
import { create } from 'zustand';

const currentScale = () => Dimensions.get('window').fontScale;

/** The system's text size; 1 is the default and iOS goes up to 3.57. */
export const useTextScale = create<number>((set) => {
  Dimensions.addEventListener('change', () => set(currentScale(), true));
  return currentScale();
});
