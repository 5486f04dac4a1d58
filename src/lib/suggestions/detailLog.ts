import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { cellKey, ITEMS, rowCountOf, rowOfKey, typedAt } from '@/lib/document/values';
import { everyPersonIn, personAt } from '@/lib/people/personFields';
import { isSomeoneElses, partnerDetailsOf } from '@/lib/reuse/owners';
import { keyPrefixOf, specOf, suggestionKeysOf } from '@/lib/storage/suggestionKeys';
import type { Suggestion } from '@/types/document';
import type { PersonFields } from '@/types/person';

import { ITEM_DETAILS, type DetailOrigin } from './suggestions';

/** The keys of a customer, of a person or of an item's row. */
type Entry = { name: string; spec?: string; details: string[] };

function entryAt({ template }: FilledForm, row?: number): Entry {
  if (row === undefined) {
    const name = fieldMeaning(template, 'partner.name')?.key ?? '';
    return { name, details: partnerDetailsOf(template).map(({ key }) => key) };
  }
  const cell = (column: string) => cellKey(ITEMS, row, column);
  return { name: cell('name'), spec: cell('spec'), details: ITEM_DETAILS.map(cell) };
}

const personEntry = ({ name, ...details }: PersonFields): Entry => ({
  name,
  details: Object.values(details),
});

function entryWith(form: FilledForm, key: string): Entry {
  const cell = rowOfKey(key);
  const person = personAt(form.template, { key, row: cell?.row });
  return person ? personEntry(person) : entryAt(form, cell?.table === ITEMS ? cell.row : undefined);
}

function entriesIn(form: FilledForm): Entry[] {
  const rowsIn = (table: string) =>
    Array.from({ length: rowCountOf(form.draft.values, table) }, (_, row) => row);
  const people = everyPersonIn(form.template, rowsIn).map(personEntry);
  return [entryAt(form), ...rowsIn(ITEMS).map((row) => entryAt(form, row)), ...people];
}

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
    for (const { name, spec = '', details } of entriesIn(form)) {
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

    originOf(form: FilledForm, key: string, picked: Suggestion): DetailOrigin {
      if (form.read(key).text === '' || isSomeoneElses(form, key, picked.name)) return 'foreign';
      const typedName = typedFor.get(key);
      if (typedName !== undefined) {
        const keys = suggestionKeysOf(picked.name, specOf(picked));
        return keys.includes(keyPrefixOf(typedName)) ? 'typed' : 'foreign';
      }
      const owner = owners.get(entryWith(form, key).name);
      // People share names, so what came with one is never taken for the next one's.
      const isSame = picked.kind !== 'person' && owner?.name === picked.name && owner.spec === specOf(picked);
      return owner?.name === '' || isSame ? 'own' : 'foreign';
    },
  };
}
