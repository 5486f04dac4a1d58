import { create } from 'zustand';

const DEFAULT_FONT_SIZE = 16;

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_FONT_SIZE;

/** react-native-web always reports 1, so this follows the browser's own font size. */
export const useTextScale = create<number>((set) => {
  // No event tells of a new font size, but a box measured in rem is resized by it.
  const gauge = document.body.appendChild(document.createElement('div'));
  gauge.style.cssText = 'position:fixed;top:0;width:1rem;height:0';
  new ResizeObserver(() => set(readScale(), true)).observe(gauge);
  return readScale();
});
