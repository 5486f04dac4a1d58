import type { FilledForm } from '@/lib/document/fillForm';
import type { FormTemplate } from '@/types/template';

import { ceremonialLayout } from './layouts/ceremonial';
import { halvesLayout, slipsLayout } from './layouts/copies';
import { letterLayout } from './layouts/letter';
import { certificateLayout, standardLayout } from './layouts/standard';
import { tradeLayout } from './layouts/trade';
import { markup } from './markup';
import type { Paper } from './paper';
import { drawSheet, printableAreaOf, type Sheet, sheetSizeOf } from './sheets';
import { stylesheet } from './stylesheet';

/** `images` maps a stored image's name to its data: URI. */
type PageAssets = { images: Record<string, string>; serifFont?: string };
type Pages = { html: string; pageCount: number; landscape: boolean };

const layouts: Record<FormTemplate['layoutId'], (paper: Paper) => Sheet[]> = {
  standard: standardLayout,
  trade: tradeLayout,
  halves: halvesLayout,
  slips: slipsLayout,
  letter: letterLayout,
  certificate: certificateLayout,
  ceremonial: ceremonialLayout,
};

/** The one HTML string that the preview, the PDF and the printer all use. */
export function renderPages(form: FilledForm, { images, serifFont }: PageAssets): Pages {
  const { template } = form;
  const sheets = layouts[template.layoutId]({
    form,
    images,
    width: printableAreaOf(template).width,
    spare: 0,
  });
  const { html } = markup`<!doctype html>
<html lang="ko"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:">
<meta name="viewport" content="width=${sheetSizeOf(template).width}">
<meta name="format-detection" content="telephone=no,date=no,address=no,email=no">
<title>${template.name}</title><style>${stylesheet(template, serifFont)}</style></head>
<body>${sheets.map((sheet) => drawSheet(sheet, template))}</body></html>`;
  return { html, pageCount: sheets.length, landscape: template.landscape ?? false };
}
