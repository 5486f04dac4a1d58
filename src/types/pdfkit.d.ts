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
    /** Adds the text's glyphs to the subset, and gives their codes in hex. */
    encode(text: string, features: Record<string, boolean>): [codes: string[], positions: unknown];
    /** Writes the subset into the file. */
    finalize(): void;
  }

  interface PDFDocument {
    /** The font last chosen by `font()`. */
    _font: EmbeddedFont;
  }
}
