/** react-native-web selects only on a timer, which a quick key outruns: a 3 typed over a 1 would give 13. */
export function selectFocusedText() {
  const box = document.activeElement as HTMLInputElement;
  const { value } = box;
  box.select();
  // Safari then places a tap's caret.
  setTimeout(() => box.value === value && document.activeElement === box && box.select());
}
