import { findTemplate } from '@/templates/findTemplate';

import { printedSheets } from '../../scripts/samples/printedText';
import { formWith } from '../../scripts/samples/sampleForms';

type Options = Parameters<typeof formWith>[2];
type Typed = Parameters<typeof formWith>[1];

export const formOf = (id: string, typed: Typed = {}, options?: Options) =>
  formWith(findTemplate(id)!, typed, options);

/** Each sheet's printed lines, cell by cell. */
export const sheetsOf = (id: string, typed?: Typed, options?: Options): string[][] =>
  printedSheets(formOf(id, typed, options)).map((sheet) => sheet.replace(/\u00a0/g, ' ').split('\n'));

export const linesOf = (id: string, typed?: Typed, options?: Options): string[] =>
  sheetsOf(id, typed, options).flat();

/** The lines that follow the first one that is exactly `line`. */
export function after(lines: string[], line: string, count = 1): string[] {
  const at = lines.indexOf(line);
  if (at < 0) throw new Error(`"${line}" is not printed`);
  return lines.slice(at + 1, at + 1 + count);
}

export const timesIn = (lines: string[], line: string) => lines.filter((printed) => printed === line).length;
