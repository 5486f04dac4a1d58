/** None: a phone's `selectTextOnFocus` selects as it gives the focus, before any key can arrive. */
export const selectFocusedText: (() => void) | undefined = undefined;
