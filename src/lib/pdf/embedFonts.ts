import type { Fonts } from '@/lib/page/marks';

const NO_SHAPING = { kern: false, liga: false, clig: false, calt: false, ccmp: false, locl: false };

export type PdfFont = {
  /** Its name among the resources of the sheet being painted. */
  select(): string;
  /** The text as a PDF string of glyph codes. */
  encode(text: string): string;
  finish(): void;
};

function bytesOf(base64: string): Uint8Array {
  const binary = atob(base64);
  const bytes = new Uint8Array(binary.length);
  for (let at = 0; at < bytes.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
}

/**
 * PDFKit's own `text()` would shape and measure every run again, and make each a text object of its own.
 * So only its subsetting is used, a character at a time.
 */
function embedFont(pdf: PDFKit.PDFDocument, base64: string): PdfFont {
  const font = pdf.font(bytesOf(base64))._font;
  const codes: Record<string, string> = {};
  const codeOf = (character: string) => (codes[character] ??= font.encode(character, NO_SHAPING)[0].join(''));
  return {
    select() {
      pdf.page.fonts[font.id] ??= font.ref();
      return `/${font.id}`;
    },
    encode: (text) => `<${Array.from(text, codeOf).join('')}>`,
    finish: () => font.finalize(),
  };
}

/** Opens each font file when it is first used. */
export function embedFonts(pdf: PDFKit.PDFDocument, fonts: Fonts) {
  const opened = new Map<string, PdfFont>();
  function fontOf(file: string): PdfFont {
    const base64 = fonts[file];
    if (base64 === undefined) throw new Error(`The font ${file} was not loaded`);
    const font = opened.get(file) ?? embedFont(pdf, base64);
    opened.set(file, font);
    return font;
  }
  return { fontOf, opened };
}
