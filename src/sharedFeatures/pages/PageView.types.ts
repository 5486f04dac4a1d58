export type PageViewProps = {
  /** A whole document of fixed sheets, with its own viewport tag. */
  html: string;
  landscape: boolean;
};

export const pageViewName = 'PDF 미리보기';
