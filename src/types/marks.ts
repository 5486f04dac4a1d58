// A laid-out document. Lengths are CSS pixels (0.75 pt) from a sheet's top left, and colours are #rrggbb.

export type Rect = { x: number; y: number; width: number; height: number };

export type Face = 'sans' | 'sansBold' | 'serif';

/**
 * Characters that one font file draws, each at its own advance: no kerning and no ligatures. A run with no
 * file is outside the bundled faces. It is drawn in a font of the system, stretched to fill its width.
 */
export type Run = { text: string; x: number; width: number; file?: string };

/** One line. The line of an empty cell has no runs. */
export type TextMark = {
  kind: 'text';
  text: string;
  runs: Run[];
  x: number;
  baseline: number;
  width: number;
  face: Face;
  size: number;
  /** Added after each character of a run that has a file. */
  spacing: number;
  /** Added after each space of a justified line. A run ends there, so the next one's `x` includes it. */
  wordSpacing: number;
  color: string;
  /** `margin` is what stands outside the body: the running head, the disclaimer and the sheet's number. */
  role?: 'title' | 'heading' | 'closing' | 'margin';
};

/** A filled rectangle: a cell's shade or, when thin, a rule. */
export type BoxMark = Rect & { kind: 'box'; color: string; opacity: number };

/** In its own proportions: whole and centred in its rectangle, unless `fit` says otherwise. */
export type PictureMark = Rect & {
  kind: 'picture';
  /** A PNG or JPEG `data:` URI. */
  uri: string;
  name: string;
  /** Multiplied with what lies under it, as ink is. */
  blends?: boolean;
  /** `left`: whole, at the left edge. `cover`: cropped about its centre to fill the rectangle. */
  fit?: 'left' | 'cover';
};

export type PathMark = {
  kind: 'path';
  /** SVG path data. */
  d: string;
  /** As SVG's `matrix()`. It scales the stroke too. */
  transform?: [number, number, number, number, number, number];
  fill?: string;
  stroke?: { color: string; width: number; dash?: [on: number, off: number]; round?: boolean };
};

export type Mark = TextMark | BoxMark | PictureMark | PathMark;

export type Layout = {
  title: string;
  landscape: boolean;
  /** Of each sheet: a little less than A4, at whose top left it lies. */
  width: number;
  height: number;
  /** Each sheet's marks in painting order. Its texts come last, in reading order. */
  sheets: Mark[][];
  /** Every font file that a run names. */
  fontFiles: string[];
};

/** Each font file's WOFF bytes, in base64. A file that could not be read is absent. */
export type Fonts = Record<string, string>;
