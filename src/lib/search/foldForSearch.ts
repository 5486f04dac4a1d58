// The dot in 수집·이용, which nobody types, and those that the 천지인 keypad shows halfway through a vowel.
const DOTS = /[·ㆍ‥\u119e\u11a2]/g;

/** Makes search blind to case, spacing, full-width forms, and the commas and hyphens inside numbers. */
export function foldForSearch(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
    .replace(/(\d)[,-](?=\d)/g, '$1')
    .replace(/[\s\u200b\0]+/g, '')
    .replace(DOTS, '')
    .toLowerCase();
}
