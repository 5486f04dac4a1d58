const NO_SUCH_CHARACTER = '\u0378';

/** Where the system has no Korean font, a syllable is as wide as the box of a missing character. */
export function addFontIfMissing() {
  const pen = document.createElement('canvas').getContext('2d');
  if (pen?.measureText('가').width !== pen?.measureText(NO_SUCH_CHARACTER).width) return;
  const link = Object.assign(document.createElement('link'), {
    rel: 'stylesheet',
    href: 'fonts/interface.css',
  });
  document.head.append(link);
}
