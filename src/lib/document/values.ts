import type { Values } from '@/types/document';
import type { Repeat } from '@/types/template';

/** The repeating section that holds the priced rows. */
export const ITEMS = 'items';

const MAX_ROWS = 100;

export const maxRowsOf = (repeat: Repeat) => repeat.maxRows ?? MAX_ROWS;

export const cellKey = (rows: string, row: number, column: string) => `${rows}.${row}.${column}`;

/** The table and row that a cell's key names. */
export function rowOfKey(key: string): { table: string; row: number } | undefined {
  const [table = '', row, column] = key.split('.');
  return column === undefined ? undefined : { table, row: Number(row) };
}

export const countKey = (rows: string) => `${rows}.rows`;

export const OWNER = 'WrittenFor';

/** Holds the name that a value was written for. */
export const ownerKey = (key: string) => key + OWNER;

/** A ticked checkbox reads as "true" and an unticked one as empty. */
export function typedAt(values: Values, key: string): string {
  const value = Object.hasOwn(values, key) ? values[key] : null;
  return value === false ? '' : String(value ?? '');
}

export const rowCountOf = (values: Values, rows: string): number => Number(values[countKey(rows)] ?? 0);

/** Whole rows, with the cells that the current template no longer shows. */
export function rowsOf(values: Values, rows: string): Values[] {
  const found = Array.from({ length: rowCountOf(values, rows) }, (): Values => ({}));
  for (const [key, value] of Object.entries(values)) {
    if (!key.startsWith(`${rows}.`)) continue;
    const [, row, column] = key.split('.');
    const cells = found[Number(row)];
    if (cells && column) cells[column] = value;
  }
  return found;
}

const withoutRows = (values: Values, rows: string): Values =>
  Object.fromEntries(Object.entries(values).filter(([key]) => !key.startsWith(`${rows}.`)));

export function withRows(values: Values, rows: string, replacement: readonly Values[]): Values {
  const next = withoutRows(values, rows);
  next[countKey(rows)] = replacement.length;
  replacement.forEach((cells, row) => {
    for (const [column, value] of Object.entries(cells)) next[cellKey(rows, row, column)] = value;
  });
  return next;
}
