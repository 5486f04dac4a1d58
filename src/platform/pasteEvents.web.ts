/** Hears a paste before a single-line box has eaten its line breaks. Returns how to stop listening. */
export function onPasteInto(fieldName: string, takeOver: (pasted: string) => boolean) {
  function listener(event: ClipboardEvent) {
    const isMeant = event.target instanceof Element && event.target.getAttribute('aria-label') === fieldName;
    if (isMeant && takeOver(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
  }
  document.addEventListener('paste', listener);
  return () => document.removeEventListener('paste', listener);
}
