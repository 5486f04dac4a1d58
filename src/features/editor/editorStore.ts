import { createStore } from 'zustand';

import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { initialValues } from '@/lib/document/newDraft';
import { withTypedTitle } from '@/lib/document/title';
import { cellKey, maxRowsOf, rowCountOf, rowsOf, typedAt, withRows } from '@/lib/document/values';
import { createAutosave } from '@/lib/workspace/autosave';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { reportUnsaved, showToast } from '@/shell/toast';
import type { Draft, StoredValue, Values } from '@/types/document';
import type { Repeat, Section } from '@/types/template';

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
  /** The one field that the last edit changed, or null if it changed more. */
  typedIn: string | null;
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
    typedIn: null,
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

  function replace(next: Draft, typedIn: string | null) {
    store.setState(({ form, saved }) => ({
      form: typedIn === null ? fillForm(template, next) : form.refill(next, typedIn),
      typedIn,
      saved: saved === 'failed' ? saved : 'pending',
    }));
    autosave.touch();
  }

  const edit = (change: Partial<Draft>, typedIn: string | null = null) =>
    replace(editDraft(template, { ...draft(), ...change }, workspace.now()), typedIn);
  const setValues = (values: Values) => edit({ values: { ...draft().values, ...values } });
  const setValue = (key: string, value: StoredValue) =>
    edit({ values: { ...draft().values, [key]: value } }, key);

  function editRows({ key }: Repeat, change: (rows: Values[]) => void) {
    const rows = rowsOf(draft().values, key);
    change(rows);
    store.setState({ active: null });
    edit({ values: withRows(draft().values, key, rows) });
  }

  function insertRow(repeat: Repeat, at: number, cells: Values): boolean {
    const hasRoom = rowCountOf(draft().values, repeat.key) < maxRowsOf(repeat);
    if (hasRoom) editRows(repeat, (rows) => rows.splice(at, 0, cells));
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
      replace({ ...editDraft(template, withTypedTitle(draft(), title), workspace.now()), title }, 'title');
    },

    /** Commas, hyphens and the like, once the field is left. */
    tidy(key: string) {
      const { text, unreadable } = store.getState().form.read(key);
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
      editRows(repeat, (rows) => rows.splice(to, 0, ...rows.splice(from, 1))),

    /** Returns the row, for undoing. */
    removeRow(repeat: Repeat, row: number): Values {
      const removed = rowsOf(draft().values, repeat.key)[row] ?? {};
      editRows(repeat, (rows) => rows.splice(row, 1));
      return removed;
    },
  };
}
