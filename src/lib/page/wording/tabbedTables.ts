import { markerOf } from './markers';

// Word also puts a tab after a list's number.
const hasCells = (line = '') => /\S *\t\s*\S/.test(line) && !markerOf(line);

/**
 * For each line, the rows of cells of the table that it is part of, as one pasted from a spreadsheet is. Tabs
 * that were only pressed until the words lined up make no table: a table's first row fills every column.
 */
export function tabbedTablesIn(lines: string[]): (string[][] | undefined)[] {
  const tables: (string[][] | undefined)[] = lines.map(() => undefined);
  let rows: string[][] = [];
  lines.forEach((line, at) => {
    if (!hasCells(line)) return;
    rows.push(line.split('\t'));
    if (hasCells(lines[at + 1])) return;
    const [first = []] = rows;
    const isTable =
      rows.length > 1 && !first.includes('', 1) && rows.every(({ length }) => length <= first.length);
    if (isTable) tables.fill(rows, at + 1 - rows.length, at + 1);
    rows = [];
  });
  return tables;
}
