import { createStore } from 'zustand';

import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, isHidden, refillForm } from '@/lib/document/fillForm';
import { locate, type Place } from '@/lib/document/places';
import { withTypedTitle } from '@/lib/document/title';
import { typedAt } from '@/lib/document/values';
import { withAgreedReductions } from '@/lib/reuse/agreedReductions';
import { ownedBy, ownerAfterTyping, ownersBeforeRenaming, rememberedWith } from '@/lib/reuse/owners';
import { createAutosave } from '@/lib/workspace/autosave';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { hideActionToast, reportUnsaved, showToast } from '@/shell/toast';
import type { Draft, StoredValue, Values } from '@/types/document';

import type { Edit, EditorState } from './editorState';
import { createRowActions } from './rowActions';
import { fitRowIds, rowsOpenAtFirst } from './rowIds';
import { createSignatureGuard } from './signatureGuard';

const ANYWHERE: Edit = { key: null, typed: false };

export type Editor = ReturnType<typeof createEditor>;

export function createEditor(workspace: Workspace, opened: FilledForm) {
  const { template } = opened;
  const rowIds = fitRowIds(opened);
  const store = createStore<EditorState>(() => ({
    form: opened,
    saved: workspace.isUnsaved(opened.draft.id) ? 'failed' : new Date(opened.draft.updatedAt),
    checked: false,
    keyToShow: null,
    active: null,
    lastEdit: ANYWHERE,
    duplicateNumber: null,
    rowIds,
    openRows: rowsOpenAtFirst(opened, rowIds),
    rowsUndo: null,
  }));
  const draft = () => store.getState().form.draft;

  const signatureGuard = createSignatureGuard({
    store,
    edit: (change) => edit(change),
    revert: ({ form, rowIds, openRows }) =>
      replace(form.draft, { ...ANYWHERE, reverted: true }, { rowIds, openRows, keyToShow: null }),
  });

  async function save() {
    const form = signatureGuard.formToSave();
    try {
      await workspace.save(form);
      if (store.getState().form === form) store.setState({ saved: workspace.now() });
    } catch (error) {
      store.setState({ saved: 'failed' });
      reportUnsaved(error);
    }
  }
  const autosave = createAutosave(save);

  /** The form whose last edit a toast offers to undo. */
  let undoable: FilledForm | undefined;

  function replace(next: Draft, lastEdit: Edit, state: Partial<EditorState> = {}) {
    const before = store.getState();
    const form = refillForm(before.form, next);
    // Undoing after a later edit would take that edit with it.
    if (before.rowsUndo || before.form === undoable) hideActionToast();
    store.setState({
      form,
      lastEdit,
      saved: before.saved === 'failed' ? 'failed' : 'pending',
      rowIds: fitRowIds(form, before.rowIds),
      rowsUndo: null,
      ...state,
    });
    autosave.touch();
    if (!lastEdit.reverted) void signatureGuard.afterEdit(before);
  }

  function edit(change: Partial<Draft>, how = ANYWHERE, state?: Partial<EditorState>) {
    const { form } = store.getState();
    const edited = withAgreedReductions({ ...form.draft, ...change }, form, form === opened);
    replace(editDraft(template, edited, workspace.now()), how, state);
  }
  const setValues = (values: Values) => edit({ values: { ...draft().values, ...values } });

  function editWithUndo(change: Partial<Draft>, message: string) {
    const former = draft();
    edit(change);
    undoable = store.getState().form;
    showToast(message, { label: '되돌리기', onPress: () => edit({ replacedDetails: undefined, ...former }) });
  }
  const setValuesWithUndo = (values: Values, message: string) =>
    editWithUndo({ values: { ...draft().values, ...values } }, message);

  /** Only the first key finds a name whole. */
  function ownersBeforeEditing(key: string): Values {
    const { form, lastEdit } = store.getState();
    return lastEdit.key === key ? {} : ownersBeforeRenaming(form, key);
  }

  function setValue(key: string, value: StoredValue) {
    const owner = ownerAfterTyping(store.getState().form, key, String(value ?? ''));
    edit(
      { values: { ...draft().values, ...ownersBeforeEditing(key), ...owner, [key]: value } },
      { key, typed: true },
    );
  }

  /** Fills in a suggested name with the details that come with it. */
  const pick = (name: Place, values: Values) =>
    setValues({
      ...ownersBeforeEditing(name.key),
      ...ownedBy(null, rememberedWith(template, name)),
      ...values,
    });

  /** Commas, hyphens and the like, once the field is left. */
  function formatField(key: string) {
    const { form } = store.getState();
    const field = locate(template, key)?.field;
    // A field that has since been hidden reads as empty, but keeps its text.
    if (!field || isHidden(form, field)) return;
    const { text, unreadable } = form.read(key);
    if (!unreadable && text !== typedAt(draft().values, key)) setValue(key, text);
  }

  function leaveField() {
    const { active } = store.getState();
    if (!active) return;
    formatField(active);
    store.setState({ active: null });
  }

  return {
    store,
    template,
    save,
    flush: autosave.flush,
    edit,
    editWithUndo,
    setValue,
    setValues,
    setValuesWithUndo,
    pick,
    formatField,
    rows: createRowActions({
      store,
      now: workspace.now,
      commit: (values, state) => edit({ values }, ANYWHERE, state),
      leaveField,
    }),

    /** An emptied title stays empty while it is being typed in, and follows the customer again after. */
    setTitle(title: string) {
      const titled = editDraft(template, withTypedTitle(draft(), title), workspace.now());
      replace({ ...titled, title }, { key: 'title', typed: true });
    },
  };
}
