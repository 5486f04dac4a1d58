import { readFileSync } from 'node:fs';

const FONT_FILE = require.resolve('@fontsource/nanum-myeongjo/files/nanum-myeongjo-korean-700-normal.woff2');

/** Print views are given neither the app's fonts nor its files, so the serif travels inside the page. */
export const serifFontUri = (): string =>
  `data:font/woff2;base64,${readFileSync(FONT_FILE).toString('base64')}`;
