import type { StoreApi } from 'zustand';

import type { DuplicateNumber } from '@/lib/checks/duplicateNumber';
import type { FilledForm } from '@/lib/document/fillForm';

/** The key at which an edit was made, if it has one, and whether it only typed into that field. */
export type Edit = {
  key: string | null;
  typed: boolean;
  /** It took back a change to a signed paper. */
  reverted?: true;
};

/** Follows a row wherever it is moved. Ids last as long as the editor is open, and are never stored. */
export type RowId = number;

export type EditorState = {
  form: FilledForm;
  /** The time of the last save, when nothing newer is waiting. */
  saved: Date | 'pending' | 'failed';
  /** Empty required fields are pointed out only once the user has tried to export. */
  checked: boolean;
  /** The field that must come into view; cleared once it has. */
  keyToShow: string | null;
  /** The text field that was focused last. */
  active: string | null;
  lastEdit: Edit;
  duplicateNumber: DuplicateNumber | null;
  /** By table, its rows' ids in order. */
  rowIds: Record<string, RowId[]>;
  /** By table, the one row that shows its fields. */
  openRows: Record<string, RowId | undefined>;
  /** A change to many rows, which can be undone until the next edit. */
  rowsUndo: { table: string; undo(): void } | null;
};

export type EditorStore = StoreApi<EditorState>;
