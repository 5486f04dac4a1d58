import type { FilledForm } from '@/lib/document/fillForm';
import { rowCountOf } from '@/lib/document/values';

import type { EditorState, RowId } from './editorState';

let lastId = 0;

export const newRowId = (): RowId => ++lastId;

/** Keeps each table's ids by position, and gives or takes ids where an edit changed its length. */
export function fitRowIds({ template, draft }: FilledForm, known: EditorState['rowIds'] = {}) {
  const tables = template.sections.flatMap(({ repeat }) => repeat?.key ?? []);
  return tables.reduce((fitted, table) => {
    const ids = known[table];
    const length = rowCountOf(draft.values, table);
    if (ids?.length === length) return fitted;
    return { ...fitted, [table]: Array.from({ length }, (_, row) => ids?.[row] ?? newRowId()) };
  }, known);
}

/** A table that is still to be written opens at its first row. One that has been is there to be read. */
export function rowsOpenAtFirst(form: FilledForm, rowIds: EditorState['rowIds']): EditorState['openRows'] {
  const { createdAt, updatedAt, sourceDocumentId } = form.draft;
  const isNew = createdAt === updatedAt && sourceDocumentId === null;
  return Object.fromEntries(
    form.template.sections.flatMap((section) => {
      const table = section.repeat?.key ?? '';
      const ids = rowIds[table] ?? [];
      const unwritten = ids.length === 1 || (isNew && ids.length === section.repeat?.initialRows?.length);
      return unwritten || form.usedRows(section).length === 0 ? [[table, ids[0]]] : [];
    }),
  );
}
