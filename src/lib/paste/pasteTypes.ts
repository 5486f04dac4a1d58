import type { ItemSuggestion } from '@/lib/suggestions/suggestions';
import type { FieldDef, VatMode } from '@/types/template';

import type { Row } from './readRow';
import type { SourceLine } from './splitLines';

/** A table with a running balance: the field that it starts from, and where it stands now, in hundredths. */
export type Ledger = { opening: FieldDef; hasRows: boolean; balance: bigint };

/** What is pasted into: a table's fields, how many more rows it takes, and how its prices treat VAT. */
export type PasteTarget = {
  fields: FieldDef[];
  room: number;
  today: Date;
  vatMode?: VatMode;
  ledger?: Ledger;
  /** Items from the user's other papers, the latest first. */
  known?: ItemSuggestion[];
};

export type PastedColumn = { at: number; heading: string; sample: string; field?: FieldDef };

export type Paste = {
  /** Those that hold anything. A message has none. */
  columns: PastedColumn[];
  rows: (Row & { line: SourceLine })[];
  refused: { line: SourceLine; problem: string }[];
  /** Titles and sums. */
  skipped: SourceLine[];
  /** Past the table's room, and so not read. */
  overflow: SourceLine[];
  header?: SourceLine;
  /** What a 전월이월 line before the ledger's first row brings, in hundredths. */
  openingBalance?: bigint;
  /** The balance that was pasted with the last row. */
  lastBalance?: bigint;
  /** What to check about the whole. */
  cautions: string[];
};

/** The user's own choices of field, by column. Null leaves a column out. */
export type Reassigned = Record<number, FieldDef | null>;
