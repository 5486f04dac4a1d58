import type { FilledForm } from '@/lib/document/fillForm';
import type { Layout, Mark } from '@/types/marks';
import type { FormTemplate } from '@/types/template';

import { drawSheet } from './drawSheet';
import { ceremonialLayout } from './layouts/ceremonial';
import { halvesLayout, slipsLayout } from './layouts/copies';
import { letterLayout } from './layouts/letter';
import { certificateLayout, standardLayout } from './layouts/standard';
import { tradeLayout } from './layouts/trade';
import type { Paper } from './paper';
import { printableAreaOf, type Sheet, sheetSizeOf } from './sheets';

const layouts: Record<FormTemplate['layoutId'], (paper: Paper) => Sheet[]> = {
  standard: standardLayout,
  trade: tradeLayout,
  halves: halvesLayout,
  slips: slipsLayout,
  letter: letterLayout,
  certificate: certificateLayout,
  ceremonial: ceremonialLayout,
};

function fontFilesOf(sheets: Mark[][]): string[] {
  const files = new Set<string>();
  for (const mark of sheets.flat()) {
    if (mark.kind === 'text') for (const { file } of mark.runs) if (file) files.add(file);
  }
  return [...files];
}

/** A document as sheets of marks, for either painter. `images` maps a stored image's name to its data: URI. */
export function layOutPages(form: FilledForm, images: Record<string, string> = {}): Layout {
  const { template } = form;
  const paper = { form, images, width: printableAreaOf(template).width, spare: 0 };
  const sheets = layouts[template.layoutId](paper).map((sheet) => drawSheet(paper, sheet));
  return {
    title: template.name,
    landscape: template.landscape ?? false,
    ...sheetSizeOf(template),
    sheets,
    fontFiles: fontFilesOf(sheets),
  };
}
