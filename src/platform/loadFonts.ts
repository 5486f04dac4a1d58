import { createFontLoader } from '@/lib/page/fonts/createFontLoader';

import { readFont } from './readFont';

export const loadFonts = createFontLoader(readFont);
