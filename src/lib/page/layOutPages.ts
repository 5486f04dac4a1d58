import type { FilledForm } from '@/lib/document/fillForm';
import { sheetForms } from '@/lib/people/sheetForms';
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

function drawSheets(form: FilledForm, images: Paper['images']): Mark[][] {
  const paper = { form, images, width: printableAreaOf(form.template).width, spare: 0 };
  return layouts[form.template.layoutId](paper).map((sheet) => drawSheet(paper, sheet));
}

const layoutOf = (template: FormTemplate, sheets: Mark[][]): Layout => ({
  title: template.name,
  landscape: template.landscape ?? false,
  ...sheetSizeOf(template),
  sheets,
  fontFiles: fontFilesOf(sheets),
});

/** A document as sheets of marks, for either painter. `images` maps a stored image's name to its data: URI. */
export const layOutPages = (form: FilledForm, images: Paper['images'] = {}): Layout =>
  layoutOf(
    form.template,
    sheetForms(form).flatMap((each) => drawSheets(each, images)),
  );

/** About a frame's work. */
const RECIPIENTS_AT_A_TIME = 8;

/** The same, with pauses in a long list of recipients so that the screen stays alive. */
export async function layOutPagesWithPauses(form: FilledForm, images: Paper['images']): Promise<Layout> {
  const sheets: Mark[][] = [];
  for (const [at, each] of sheetForms(form).entries()) {
    if (at > 0 && at % RECIPIENTS_AT_A_TIME === 0) await new Promise((resume) => setTimeout(resume));
    sheets.push(...drawSheets(each, images));
  }
  return layoutOf(form.template, sheets);
}
