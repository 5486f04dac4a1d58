import type { Fonts, Layout } from '@/types/marks';

import { markup } from './markup';
import { paintSheet } from './paintSheet';
import { sharedPictureRules, sharedPicturesOf } from './sharedPictures';
import { stylesheet } from './stylesheet';

/** The one HTML string that the preview, the printer and the phone's PDF all use. */
export function paintHtml(layout: Layout, fonts: Fonts): string {
  const shared = sharedPicturesOf(layout);
  const sheets = layout.sheets.map(
    (marks, at) =>
      markup`<section class="sheet" aria-label="${at + 1}쪽">${paintSheet(marks, shared)}</section>`,
  );
  return markup`<!doctype html>
<html lang="ko"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
<meta name="viewport" content="width=${layout.width}">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<title>${layout.title}</title><style>${stylesheet(layout, fonts)}${sharedPictureRules(shared)}</style></head>
<body><main>${sheets}</main></body></html>`.html;
}
