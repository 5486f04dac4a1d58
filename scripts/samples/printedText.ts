import type { FilledForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import type { Mark } from '@/types/marks';

export const textsOn = (sheet: Mark[]) => sheet.filter((mark) => mark.kind === 'text');

/** Each sheet's text without a browser: a line for each printed line, cell by cell, then its footer. */
export const printedSheets = (form: FilledForm): string[] =>
  layOutPages(form).sheets.map((sheet) =>
    textsOn(sheet)
      .map(({ text, role }, at) => (role === 'margin' && at > 0 ? text : `${text}\n`))
      .join(''),
  );

export const printedText = (form: FilledForm): string => printedSheets(form).join('\n');
