/** Takes off the number that the page is about to print, if it was typed too. A date or 1.5톤 is left alone. */
export function withoutOwnNumber(number: number, typed: string): string {
  // Several typed items are a list of their own.
  if (/\n *\d+[.)]/.test(typed)) return typed;
  const own = new RegExp(`^(?:${number}[.)](?! *\\d+\\.)(?: +|(?=[가-힣]))|제 ?${number} ?호 ?의안[.:]? +)`);
  return typed.replace(own, '');
}

/** Continuation lines of a typed item stay under its number. */
export const numbered = (number: number, typed: string) =>
  `${number}. ${withoutOwnNumber(number, typed).replace(/\n/g, '\n    ')}`;

/** 제1호 or No. 1: a document's number that needs no more words around it. */
export const isWordedNumber = (typed: string) => /^(?:no\b|제 ?\d)|\d ?호$/i.test(typed);
