import { keyPrefixOf, specOf, suggestionKeysOf } from '@/lib/storage/suggestionKeys';
import type { Suggestion } from '@/types/document';

import type { FilledForm } from './fillForm';
import { fieldMeaning } from './places';
import { ITEM_DETAILS, partnerDetailsOf, type Standing } from './suggestions';
import { cellKey, ITEMS, rowCountOf, rowOfKey, typedAt } from './values';

/** The keys of a customer or of an item's row. */
type Entry = { name: string; spec?: string; details: string[] };

function entryAt({ template }: FilledForm, row?: number): Entry {
  if (row === undefined) {
    const name = fieldMeaning(template, 'partner.name')?.key ?? '';
    return { name, details: partnerDetailsOf(template).map(({ key }) => key) };
  }
  const cell = (column: string) => cellKey(ITEMS, row, column);
  return { name: cell('name'), spec: cell('spec'), details: ITEM_DETAILS.map(cell) };
}

const entryWith = (form: FilledForm, key: string): Entry =>
  entryAt(form, rowOfKey(key)?.table === ITEMS ? rowOfKey(key)?.row : undefined);

export type DetailLog = ReturnType<typeof createDetailLog>;

/** Remembers whose each detail in an open editor is, which the values alone cannot tell once a name is retyped. */
export function createDetailLog(opened: FilledForm) {
  /** By a name's key, who it was when its details were last put there whole. */
  const owners = new Map<string, { name: string; spec: string }>();
  /** By a typed key, the name that had been typed by then; empty if it was not yet. */
  const typedFor = new Map<string, string>();

  /** After anything but typing: opening, a pick, a moved row. */
  function noteReplaced(form: FilledForm, before?: FilledForm) {
    const { values } = form.draft;
    const rows = Array.from({ length: rowCountOf(values, ITEMS) }, (_, row) => row);
    for (const { name, spec = '', details } of [undefined, ...rows].map((row) => entryAt(form, row))) {
      const changed = [name, ...details].filter(
        (key) => !before || typedAt(values, key) !== typedAt(before.draft.values, key),
      );
      if (changed.length === 0) continue;
      for (const key of [name, ...changed]) typedFor.delete(key);
      owners.set(name, { name: form.read(name).text, spec: form.read(spec).text });
    }
  }
  noteReplaced(opened);

  return {
    noteReplaced,

    noteTyped(form: FilledForm, key: string) {
      const { name } = entryWith(form, key);
      typedFor.set(key, typedFor.has(name) ? form.read(name).text : '');
    },

    standingOf(form: FilledForm, key: string, picked: Suggestion): Standing {
      if (form.read(key).text === '') return 'foreign';
      const typedName = typedFor.get(key);
      if (typedName !== undefined) {
        const keys = suggestionKeysOf(picked.name, specOf(picked));
        return keys.includes(keyPrefixOf(typedName)) ? 'typed' : 'foreign';
      }
      const owner = owners.get(entryWith(form, key).name);
      const isOwn = owner?.name === '' || (owner?.name === picked.name && owner.spec === specOf(picked));
      return isOwn ? 'own' : 'foreign';
    },
  };
}
