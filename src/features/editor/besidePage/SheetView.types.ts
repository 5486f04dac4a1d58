export type SheetViewProps = {
  /** A whole document of one sheet, with its own viewport tag. */
  html: string;
  /** The sheet's own size, and how much smaller it is shown. */
  width: number;
  height: number;
  scale: number;
  /** The sheet is drawn, fonts and all. */
  onDrawn(): void;
};
