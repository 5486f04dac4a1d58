import type { Fonts } from '@/types/marks';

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

/** Adds the character's own glyph to the subset, as the layout measured it, and gives its code in hex. */
function includeGlyph(font: PDFKit.EmbeddedFont, character: string): string {
  const codePoint = character.charCodeAt(0);
  const glyph = font.font.glyphForCodePoint(codePoint);
  const code = font.subset.includeGlyph(glyph.id);
  font.widths[code] ??= glyph.advanceWidth * font.scale;
  font.unicode[code] ??= [codePoint];
  return code.toString(16).padStart(4, '0');
}

/**
 * PDFKit's own `text()` would shape and measure every run again, and make each a text object of its own.
 * So only its subsetting is used.
 */
function embedFont(pdf: PDFKit.PDFDocument, base64: string): PdfFont {
  const font = pdf.font(bytesOf(base64))._font;
  const codes: Record<string, string> = {};
  const codeOf = (character: string) => (codes[character] ??= includeGlyph(font, character));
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
