import { useEffect } from 'react';

import { staysOnOneLine } from '@/components/fields/fieldWidth';
import { PASTE_CEILING } from '@/components/Input';
import { useEditor } from '@/features/editor/state/editorContext';
import type { EditorStore } from '@/features/editor/state/editorState';
import { isHidden } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { rowsLeftIn } from '@/lib/document/rowEdits';
import { ITEMS } from '@/lib/document/values';
import { ledgerOf } from '@/lib/paste/ledgerLines';
import { insertedBy, isTableFor } from '@/lib/paste/pastedTable';
import { isBuying } from '@/lib/reuse/carryOver';
import { onPasteInto } from '@/platform/pasteEvents';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Values } from '@/types/document';
import type { Section } from '@/types/template';

import { askForRows } from './askForRows';
import type { PasteRequest } from './PasteForm';

export const PASTE_TABLE = '표 붙여넣기';

/** What was left in each table's box, for as long as its editor is open. */
const leftInBox = new WeakMap<EditorStore, Map<Section, string>>();

const asPasted = (rows: Values[]) => rows;

/** Returns how to open 표 붙여넣기 for a table. `complete` adds rows that go in with the pasted ones. */
export function usePasteRows(section: Section, title = PASTE_TABLE, complete = asPasted) {
  const { store, rows } = useEditor();
  const { now } = useWorkspace();

  return (start?: Pick<PasteRequest, 'text' | 'tooLong' | 'onKeepInField'>) => {
    const { form } = store.getState();
    const boxes = leftInBox.get(store) ?? new Map<Section, string>();
    leftInBox.set(store, boxes);
    void askForRows(title, {
      fields: section.fields.filter((field) => !isHidden(form, field)),
      room: rowsLeftIn(form, section) - complete([]).length,
      today: now(),
      vatMode: form.draft.vatMode,
      ledger: ledgerOf(form, section),
      itemsOf:
        section.repeat?.key === ITEMS ? { documentId: form.draft.id, buying: isBuying(form) } : undefined,
      text: boxes.get(section),
      ...start,
      onText: (text) => boxes.set(section, text),
      onAdd(cells, left, alsoSets) {
        const rest = left > 0 ? ` 넣지 않은 ${left}줄은 ${PASTE_TABLE}에 남아 있습니다.` : '';
        const all = complete(cells);
        const kept = all.length > cells.length ? '먼저 적은 내용과 함께 ' : '';
        rows.addMany(section, all, `${kept}${all.length}줄을 넣었습니다.${rest}`, alsoSets);
      },
    });
  };
}

/**
 * Leads a table that is pasted into a row's field to 표 붙여넣기. Returns the field's `takeOver`, which is how
 * a phone learns of a paste.
 */
export function useTablePastedInto({ section, field }: Pick<Place, 'section' | 'field'>, name: string) {
  const pasteRows = usePasteRows(section);

  function lead(pasted: string, onKeepInField?: () => void, tooLong = false): boolean {
    if (!section.repeat || !isTableFor(field, pasted)) return false;
    pasteRows({ text: pasted, tooLong, onKeepInField });
    return true;
  }

  // A text field is a box of several lines, which keeps them.
  useEffect(() => (section.repeat && staysOnOneLine(field) ? onPasteInto(name, lead) : undefined));

  return (before: string, after: string, keep: () => void) =>
    /[\t\n\r]/.test(after) && lead(insertedBy(before, after), keep, after.length >= PASTE_CEILING - 1);
}
