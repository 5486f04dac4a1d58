export const styleHints = {
  // Named, because reaching the system's Korean font by fallback shapes every word twice.
  // `addFontIfMissing` declares the bundled one only where the system has none.
  font: {
    fontFamily: '"Apple SD Gothic Neo", "Malgun Gothic", "Noto Sans CJK KR", "Bundled Sans", sans-serif',
  },
  prose: { wordBreak: 'keep-all', overflowWrap: 'anywhere' },
  // The field draws its own focus line, and comes into view with its label and message.
  input: { outlineStyle: 'none', scrollMarginBlock: '40px 112px' },
  // Without containment the text is laid out twice more, only to find how wide it would like to be.
  growingInput: { fieldSizing: 'content', contain: 'inline-size' },
  // A flex parent measures its child before placing it, which lays a long form out twice for each key.
  flow: { display: 'block' },
  // A change inside a screen then lays out none of the navigators' boxes around it.
  screen: { position: 'absolute', inset: 0, contain: 'strict' },
  // Unlike `display: none`, this keeps a screen's layout for when it is uncovered.
  covered: { contentVisibility: 'hidden' },
  // A finger or a mouse then draws, and neither scrolls the page nor selects its text.
  drawingSurface: { touchAction: 'none', userSelect: 'none', cursor: 'crosshair' },
};
