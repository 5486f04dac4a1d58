import type { FieldDef } from '@/types/template';

import type { ParsedValue } from './parsedValue';
import type { PastedCell } from './pastedCells';

/** All that the app knows about one type of field. */
export type FieldTypeDefinition = {
  /** The kind of value. Code elsewhere asks through `holdsText`, `holdsMoney` and their like. */
  holds:
    'text' | 'date' | 'time' | 'quantity' | 'money' | 'phone' | 'identifier' | 'tick' | 'option' | 'picture';
  read(typed: string, field: FieldDef, today: Date): ParsedValue;
  /** The text keeps its line breaks. */
  multiline?: boolean;
  /** Unless the field sets its own. */
  maxLength?: number;
  /** Fixed for the type. Otherwise the field names its own. */
  unit?: string;
  /** A date with no day. */
  monthOnly?: boolean;
  /** The day of something that the paper records, so near the paper's own date and not kept in a renewed copy. */
  eventDay?: boolean;
  /** Two such columns side by side are a start and an end. */
  pairsAsPeriod?: boolean;

  // In the editor

  control: 'input' | 'checkbox' | 'choice' | 'image';
  hasCalendar?: boolean;
  keyboard?: 'numeric' | 'decimal' | 'tel' | 'email';
  example?: string;
  /** A long but ordinary value, which a half-width box must fit. A type without one wraps onto more lines. */
  longValue?: string;
  /** The form's initial value is selected on focus, so that typing replaces it. */
  selectsInitial?: boolean;
  /** Fills an empty field with the present moment. */
  nowButton?: { label: string; textOf(now: Date): string };
  /** Mends the app's own commas, dots or hyphens after digits were added or deleted among them. */
  regroup?(edited: string): string;

  // On the page

  /** A column's share of its table's width. */
  columnWeight: number;
  /** Its cells are set to the left and may break; others stay whole. */
  wrapsInColumn?: boolean;
  /** Stands for an empty value in a sentence, in place of a plain line. */
  blank?(field: FieldDef): string;

  // In a pasted table

  /** Whether a cell can be told to be of this type without a heading. */
  looksLike?(cell: string, field: FieldDef): boolean;
  /** Replaces `read` for a type that is tapped rather than typed. */
  readPasted?(cell: string, field: FieldDef): PastedCell;
};
