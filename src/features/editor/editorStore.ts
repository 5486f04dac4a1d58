import { createStore } from 'zustand';

import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm, isHidden } from '@/lib/document/fillForm';
import { initialValues } from '@/lib/document/newDraft';
import type { NumberTwin } from '@/lib/document/numberTwin';
import { locate } from '@/lib/document/places';
import { withTypedTitle } from '@/lib/document/title';
import { cellKey, maxRowsOf, rowCountOf, rowsOf, typedAt, withRows } from '@/lib/document/values';
import { createAutosave } from '@/lib/workspace/autosave';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { reportUnsaved, showToast } from '@/shell/toast';
import type { Draft, StoredValue, Values } from '@/types/document';
import type { Repeat, Section } from '@/types/template';

/** The key at which an edit was made, if it has one, and whether it only typed into that field. */
type Edit = { key: string | null; typed: boolean };

const ANYWHERE: Edit = { key: null, typed: false };

type EditorState = {
  form: FilledForm;
  /** The time of the last save, when nothing newer is waiting. */
  saved: Date | 'pending' | 'failed';
  /** Empty required fields are pointed out only once the user has tried to export. */
  checked: boolean;
  /** The field that must come into view; cleared once it has. */
  wanted: string | null;
  /** The text field that was focused last. */
  active: string | null;
  lastEdit: Edit;
  numberTwin: NumberTwin | null;
};

export type Editor = ReturnType<typeof createEditor>;

export function createEditor(workspace: Workspace, opened: FilledForm) {
  const { template } = opened;
  const store = createStore<EditorState>(() => ({
    form: opened,
    saved: workspace.isUnsaved(opened.draft.id) ? 'failed' : new Date(opened.draft.updatedAt),
    checked: false,
    wanted: null,
    active: null,
    lastEdit: ANYWHERE,
    numberTwin: null,
  }));
  const draft = () => store.getState().form.draft;

  async function save() {
    const { form } = store.getState();
    try {
      await workspace.save(form);
      if (store.getState().form === form) store.setState({ saved: workspace.now() });
    } catch (error) {
      store.setState({ saved: 'failed' });
      reportUnsaved(error);
    }
  }
  const autosave = createAutosave(save);

  function replace(next: Draft, lastEdit: Edit) {
    store.setState(({ form, saved }) => ({
      form: lastEdit.typed && lastEdit.key ? form.refill(next, lastEdit.key) : fillForm(template, next),
      lastEdit,
      saved: saved === 'failed' ? saved : 'pending',
    }));
    autosave.touch();
  }

  const edit = (change: Partial<Draft>, how = ANYWHERE) =>
    replace(editDraft(template, { ...draft(), ...change }, workspace.now()), how);
  const setValues = (values: Values) => edit({ values: { ...draft().values, ...values } });
  const setValue = (key: string, value: StoredValue) =>
    edit({ values: { ...draft().values, [key]: value } }, { key, typed: true });

  function editRows({ key }: Repeat, at: number, change: (rows: Values[]) => void) {
    const rows = rowsOf(draft().values, key);
    change(rows);
    edit({ values: withRows(draft().values, key, rows) }, { key: cellKey(key, at, ''), typed: false });
    store.setState({ active: null });
  }

  function insertRow(repeat: Repeat, at: number, cells: Values): boolean {
    const hasRoom = rowCountOf(draft().values, repeat.key) < maxRowsOf(repeat);
    if (hasRoom) editRows(repeat, at, (rows) => rows.splice(at, 0, cells));
    else showToast(`${repeat.rowName} 줄은 ${maxRowsOf(repeat)}개까지 넣을 수 있습니다.`);
    return hasRoom;
  }

  return {
    store,
    template,
    save,
    flush: autosave.flush,
    edit,
    setValue,
    setValues,
    insertRow,

    /** An emptied title stays empty while it is being typed in, and follows the customer again after. */
    setTitle(title: string) {
      const titled = editDraft(template, withTypedTitle(draft(), title), workspace.now());
      replace({ ...titled, title }, { key: 'title', typed: true });
    },

    /** Commas, hyphens and the like, once the field is left. */
    tidy(key: string) {
      const { form } = store.getState();
      const field = locate(template, key)?.field;
      // A field that has since been hidden reads as empty, but keeps its text.
      if (!field || isHidden(form, field)) return;
      const { text, unreadable } = form.read(key);
      if (!unreadable && text !== typedAt(draft().values, key)) setValue(key, text);
    },

    addRow(section: Section, repeat: Repeat) {
      const row = rowCountOf(draft().values, repeat.key);
      const first = section.fields.find((field) => !field.derive && !field.folded);
      if (insertRow(repeat, row, initialValues(section, workspace.now())) && first) {
        store.setState({ wanted: cellKey(repeat.key, row, first.key) });
      }
    },

    moveRow: (repeat: Repeat, from: number, to: number) =>
      editRows(repeat, from, (rows) => rows.splice(to, 0, ...rows.splice(from, 1))),

    /** Returns the row, for undoing. */
    removeRow(repeat: Repeat, row: number): Values {
      const removed = rowsOf(draft().values, repeat.key)[row] ?? {};
      editRows(repeat, row, (rows) => rows.splice(row, 1));
      return removed;
    },
  };
}
