import { followReceipts } from '@/lib/billing/followReceipts';
import { initialValues } from '@/lib/document/newDraft';
import {
  cellsFromAbove,
  endOfUsedRows,
  firstToType,
  rowsLeftIn,
  typedFieldsOf,
} from '@/lib/document/rowEdits';
import { cellKey, maxRowsOf, rowsOf, withRows } from '@/lib/document/values';
import { showToast } from '@/shell/toast';
import type { Values } from '@/types/document';
import type { Repeat, Section } from '@/types/template';

import type { EditorState, EditorStore, RowId } from './editorState';
import { newRowId } from './rowIds';

type Row = { id: RowId; cells: Values };

type Host = {
  store: EditorStore;
  now(): Date;
  /** One edit of the values, together with what it means for the rest of the state. */
  commit(values: Values, state: Partial<EditorState>): void;
  /** Tidies the field that was being typed in. A phone sends no blur for one that is taken away. */
  leaveField(): void;
};

function repeatOf({ repeat, title }: Section): Repeat {
  if (!repeat) throw new Error(`${title} has no rows`);
  return repeat;
}

/** Everything that is done to whole rows, in any table. */
export function createRowActions({ store, now, commit, leaveField }: Host) {
  const form = () => store.getState().form;
  const idsIn = (section: Section) => store.getState().rowIds[repeatOf(section).key] ?? [];
  const openIn = (section: Section) => store.getState().openRows[repeatOf(section).key];
  const opening = (section: Section, id?: RowId) => ({
    openRows: { ...store.getState().openRows, [repeatOf(section).key]: id },
  });
  /** Rows as they were added, to tell those that nobody has typed in since. */
  const added = new Map<RowId, { section: Section; cells: Values }>();

  function rowsIn(section: Section): Row[] {
    const cells = rowsOf(form().draft.values, repeatOf(section).key);
    return idsIn(section).map((id, row) => ({ id, cells: cells[row] ?? {} }));
  }

  function change(
    section: Section,
    arrange: (rows: Row[]) => void,
    state: Partial<EditorState> = {},
    alsoSets: Values = {},
  ) {
    leaveField();
    const { key } = repeatOf(section);
    const rows = rowsIn(section);
    arrange(rows);
    const values = withRows(
      { ...form().draft.values, ...alsoSets },
      key,
      rows.map(({ cells }) => cells),
    );
    commit(followReceipts(form(), values), {
      rowIds: { ...store.getState().rowIds, [key]: rows.map(({ id }) => id) },
      ...state,
    });
  }

  function insert(section: Section, at: number, row: Row, state = {}): boolean {
    const repeat = repeatOf(section);
    const hasRoom = idsIn(section).length < maxRowsOf(repeat);
    if (hasRoom) change(section, (rows) => rows.splice(at, 0, row), state);
    else showToast(`${repeat.rowName} 줄은 ${maxRowsOf(repeat)}개까지 넣을 수 있습니다.`);
    return hasRoom;
  }

  function insertOpen(section: Section, at: number, cells: Values): boolean {
    const id = newRowId();
    return insert(section, at, { id, cells }, opening(section, id));
  }

  /** `alsoSets` are values outside the table that change with its rows, and are undone with them. */
  function replaceFrom(
    section: Section,
    at: number,
    replacement: Values[],
    message?: string,
    alsoSets: Values = {},
  ) {
    leaveField();
    const before = rowsIn(section);
    const wasOpen = openIn(section);
    const { values } = form().draft;
    const former = Object.fromEntries(Object.keys(alsoSets).map((key) => [key, values[key] ?? null]));
    const undo = () =>
      change(section, (rows) => rows.splice(0, rows.length, ...before), opening(section, wasOpen), former);
    const initial = initialValues(section, now());
    const fresh = replacement.map((cells) => ({ id: newRowId(), cells: { ...initial, ...cells } }));
    const state = { ...opening(section), rowsUndo: message ? { table: repeatOf(section).key, undo } : null };
    change(section, (rows) => rows.splice(at, rows.length, ...fresh), state, alsoSets);
    if (message) showToast(message, { label: '되돌리기', onPress: undo });
  }

  function isUntouched(section: Section, row: number): boolean {
    const { id = 0, cells = {} } = rowsIn(section)[row] ?? {};
    const first = added.get(id)?.cells;
    return (
      first !== undefined && Object.keys(cells).every((key) => (cells[key] || '') === (first[key] || ''))
    );
  }

  /** Returns the row's cells, for undoing. */
  function remove(section: Section, row: number): Values {
    let cells: Values = {};
    change(section, (rows) => (cells = rows.splice(row, 1)[0]?.cells ?? {}));
    return cells;
  }

  return {
    countIn: (section: Section) => idsIn(section).length,
    remove,
    /** False when the table is full. */
    restore: insertOpen,
    /** Added since the editor opened, and not typed in. */
    isUntouched,

    /** No row has been opened, added, moved or deleted since the editor opened. */
    isAsFound(section: Section): boolean {
      const { key } = repeatOf(section);
      const { openRows, rowIds } = store.getInitialState();
      return openIn(section) === openRows[key] && idsIn(section) === rowIds[key];
    },

    /** Closes the row that was open. */
    open: (section: Section, id: RowId) => store.setState(opening(section, id)),

    /** Opens or closes a row. Where there is nothing to choose or to read first, typing starts at once. */
    toggle(section: Section, row: number) {
      leaveField();
      const { id, cells = {} } = rowsIn(section)[row] ?? {};
      if (id === openIn(section)) return store.setState({ ...opening(section), keyToShow: null });
      const types = typedFieldsOf(form(), section).length === 1 || !form().usedRows(section).includes(row);
      const field = types && firstToType(form(), section, cells);
      const keyToShow = field ? cellKey(repeatOf(section).key, row, field.key) : null;
      store.setState({ ...opening(section, id), keyToShow });
    },

    /** A new row to type in, at the end unless a place is given. False when the table is full. */
    add(section: Section, at = idsIn(section).length): boolean {
      leaveField();
      const cells = { ...initialValues(section, now()), ...cellsFromAbove(form(), section, at) };
      const id = newRowId();
      const field = firstToType(form(), section, cells);
      added.set(id, { section, cells });
      const state = field
        ? { keyToShow: cellKey(repeatOf(section).key, at, field.key) }
        : opening(section, id);
      return insert(section, at, { id, cells }, state);
    },

    duplicate(section: Section, row: number) {
      leaveField();
      insertOpen(section, row + 1, rowsIn(section)[row]?.cells ?? {});
    },

    move: (section: Section, from: number, to: number) =>
      change(section, (rows) => rows.splice(to, 0, ...rows.splice(from, 1))),

    /** Appends rows as one step that can be undone. Returns how many there was room for. */
    addMany(section: Section, rows: Values[], message: string, alsoSets?: Values): number {
      const fitting = rows.slice(0, rowsLeftIn(form(), section));
      if (fitting.length > 0)
        replaceFrom(section, endOfUsedRows(form(), section), fitting, message, alsoSets);
      return fitting.length;
    },

    /** With a `message`, a toast shows it and offers to undo. */
    replaceAll: (section: Section, rows: Values[], message?: string, alsoSets?: Values) =>
      replaceFrom(section, 0, rows.slice(0, maxRowsOf(repeatOf(section))), message, alsoSets),

    /** A row that holds only the date that it took from above would print, so it goes. */
    dropAbandoned() {
      for (const [id, { section }] of added) {
        const row = idsIn(section).indexOf(id);
        if (form().usedRows(section).includes(row) && isUntouched(section, row)) remove(section, row);
      }
    },
  };
}
