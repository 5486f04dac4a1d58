import { Keyboard, type TextInputInstance } from 'react-native';

import { type FilledForm, isHidden } from '@/lib/document/fillForm';
import { locate, type Place, placeOf } from '@/lib/document/places';
import { typedFieldsOf } from '@/lib/document/rowEdits';
import { isSettledCell } from '@/lib/document/settled';
import { maxRowsOf, rowCountOf } from '@/lib/document/values';
import { holdsOption } from '@/lib/fields/fieldTypes';
import type { Section } from '@/types/template';

import type { Editor } from './editorStore';

export type FocusOrder = ReturnType<typeof createFocusOrder>;

function placesInScreenOrder({ template, draft }: FilledForm): Place[] {
  return template.sections.flatMap((section) => {
    const fields = [
      ...section.fields.filter(({ folded }) => !folded),
      ...section.fields.filter(({ folded }) => folded),
    ];
    const length = section.repeat ? rowCountOf(draft.values, section.repeat.key) : 1;
    return Array.from({ length }, (_, row) => fields.map((field) => placeOf(section, field, row))).flat();
  });
}

const isUnchosen = (form: FilledForm, { key, field }: Place) =>
  holdsOption(field) && !field.folded && !isHidden(form, field) && form.read(key).text === '';

/** Knows which text fields and tables are on screen, so that the next key skips what is folded away. */
export function createFocusOrder({ store, rows }: Pick<Editor, 'store' | 'rows'>) {
  const inputs = new Map<string, TextInputInstance>();
  const tables = new Set<Section>();
  const currentForm = () => store.getState().form;

  const takesKeys = (place: Place) =>
    inputs.has(place.key) ||
    (tables.has(place.section) &&
      typedFieldsOf(currentForm(), place.section).includes(place.field) &&
      !isSettledCell(currentForm().draft.values, place));

  function placesAfter(key: string): Place[] {
    const places = placesInScreenOrder(currentForm());
    return places.slice(places.findIndex((place) => place.key === key) + 1);
  }

  /** A closed row opens for its field. */
  function enter(place?: Place) {
    if (!place) Keyboard.dismiss();
    else if (inputs.has(place.key)) inputs.get(place.key)?.focus();
    else store.setState({ keyToShow: place.key });
  }

  /** Without a key, the first field. */
  const focusAfter = (key = '') => enter(placesAfter(key).find(takesKeys));

  /** The next key. It runs through a row and on to the next, or to a new one. */
  function onNextKey(key: string) {
    const form = currentForm();
    const { section, row, field } = locate(form.template, key) ?? {};
    if (!section?.repeat || row === undefined) return focusAfter(key);
    const later = placesAfter(key);
    const count = rowCountOf(form.draft.values, section.repeat.key);
    const beyond = later.find((place) => place.section !== section && takesKeys(place));
    const inRow = later.filter((place) => place.section === section && place.row === row);

    // As in a list, the next key on a new line that was left empty ends the table.
    const skips = !field?.required && inRow.some((place) => place.field.required);
    const isEmpty = !skips && form.read(key).text === '' && rows.isUntouched(section, row);
    if (isEmpty && row > 0 && row === count - 1) {
      enter(beyond);
      return void rows.remove(section, row);
    }
    if (inRow.some(takesKeys)) return focusAfter(key);
    // Going on would close the row over a choice that is still to be made.
    const used = form.usedRows(section).includes(row);
    if (used && inRow.some((place) => isUnchosen(form, place))) return Keyboard.dismiss();
    if (used && row === count - 1 && count < maxRowsOf(section.repeat)) return void rows.add(section);
    focusAfter(key);
  }

  return {
    register(key: string, input: TextInputInstance | null) {
      if (input) inputs.set(key, input);
      else inputs.delete(key);
    },
    /** Returns a function that unregisters it. */
    registerTable(section: Section) {
      tables.add(section);
      return () => void tables.delete(section);
    },
    focus: (key: string) => inputs.get(key)?.focus(),
    leave: (key: string) => inputs.get(key)?.blur(),
    focusAfter,
    onNextKey,
  };
}
