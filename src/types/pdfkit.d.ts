// What PDFKit 0.22 has and its published types lack.

declare module 'pdfkit/output' {
  export function toBytes(document: PDFKit.PDFDocument): Promise<Uint8Array<ArrayBuffer>>;
}

declare namespace PDFKit {
  interface PDFDocumentOptions {
    objectStreams?: boolean;
  }

  interface EmbeddedFont {
    id: string;
    ref(): PDFKitReference;
    font: { glyphForCodePoint(codePoint: number): { id: number; advanceWidth: number } };
    subset: { includeGlyph(id: number): number };
    /** From the font's units to thousandths of an em. */
    scale: number;
    /** These two are by a glyph's code in the subset. */
    widths: number[];
    unicode: number[][];
    /** Writes the subset into the file. */
    finalize(): void;
  }

  interface PDFDocument {
    /** The font last chosen by `font()`. */
    _font: EmbeddedFont;
  }
}
