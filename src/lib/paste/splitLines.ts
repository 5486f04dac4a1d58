import Papa from 'papaparse';

import { withoutInvisibles } from '@/lib/fields/parsedValue';

/** One record of the pasted text. A quoted cell can make it longer than one line. */
export type SourceLine = { number: number; source: string; cells: string[] };

const THOUSANDS_COMMA = /(?<=\d),(?=\d{3}(?!\d))/g;

/** The sign that most lines hold. The comma of 15,000 parts no cells, nor does one in brackets. */
function delimiterOf(text: string): string | undefined {
  const lines = text
    .replace(/"[^"]*"/g, '""')
    .replace(/\([^()\t\n]*\)/g, '()')
    .replace(THOUSANDS_COMMA, '')
    .split('\n')
    .filter((line) => line.trim() !== '');
  const isCommon = (sign: RegExp) => lines.filter((line) => sign.test(line)).length * 2 >= lines.length;
  if (isCommon(/\S *\t/)) return '\t';
  if (isCommon(/\|/)) return '|';
  if (isCommon(/;/)) return ';';
  if (isCommon(/,(?! )./)) return ',';
  if (isCommon(/, /)) return ', ';
  return /\S *\t/.test(text) ? '\t' : undefined;
}

function parse(text: string, delimiter: string, ignoresQuotes = false): SourceLine[] {
  const lines: SourceLine[] = [];
  let start = 0;
  let number = 1;
  let hasStrayQuote = false;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: ignoresQuotes,
    step({ data, errors, meta }) {
      const source = text.slice(start, meta.cursor).replace(/\n$/, '');
      hasStrayQuote ||= errors.length > 0;
      lines.push({ number, source, cells: data.map((cell) => cell.trim()) });
      start = meta.cursor;
      number += source.split('\n').length;
    },
  });
  // Google Sheets does not escape a cell such as "특가" 용지, which would swallow the lines after it.
  return hasStrayQuote && !ignoresQuotes ? parse(text, delimiter, true) : lines;
}

/** The lines that hold anything. With no delimiter, each is one cell. */
export function splitLines(pasted: string): { lines: SourceLine[]; delimiter?: string } {
  const text = withoutInvisibles(pasted)
    .normalize('NFC')
    // Padding, which would only slow every pattern that meets it.
    .replace(/[^\S\t\r\n]{30,}/g, ' ')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n');
  const delimiter = delimiterOf(text);
  // In a message a tab is only an indent.
  const lines = parse(delimiter ? text : text.replaceAll('\t', ' '), delimiter ?? '\t').filter(({ cells }) =>
    /[^\s:=_-]/.test(cells.join('')),
  );
  return { lines, delimiter };
}
