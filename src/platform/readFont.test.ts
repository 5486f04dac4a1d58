import { commonFontFiles } from '@/lib/page/fonts/faces';

import { readFont } from './readFont';

test('a font is read from the bundle as WOFF', async () => {
  const font = await readFont(commonFontFiles()[0]);
  expect(atob(font).slice(0, 4)).toBe('wOFF');
});
