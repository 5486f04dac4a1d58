import type { FilledForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import type { Mark } from '@/lib/page/marks';

export const textsOn = (sheet: Mark[]) => sheet.filter((mark) => mark.kind === 'text');

/** Each sheet's text without a browser: a line for each printed line, cell by cell, then its margins' words. */
export const printedSheets = (form: FilledForm): string[] =>
  layOutPages(form).sheets.map((sheet) =>
    textsOn(sheet)
      .map(({ text, role }) => (role === 'margin' ? text : `${text}\n`))
      .join(''),
  );

export const printedText = (form: FilledForm): string => printedSheets(form).join('\n');
