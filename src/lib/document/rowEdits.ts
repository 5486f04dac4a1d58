import { typeOf } from '@/lib/fields/fieldTypes';
import type { Values } from '@/types/document';
import type { FieldDef, Section } from '@/types/template';

import { type FilledForm, isHidden } from './fillForm';
import { placeOf } from './places';
import { maxRowsOf } from './values';

/** Where added rows begin: the untouched rows at a table's end give way to them. */
export const endOfUsedRows = (form: FilledForm, section: Section) =>
  (form.usedRows(section).at(-1) ?? -1) + 1;

/** How many more rows the table takes. */
export const rowsLeftIn = (form: FilledForm, section: Section) =>
  section.repeat ? maxRowsOf(section.repeat) - endOfUsedRows(form, section) : 0;

/** The fields that take the keyboard in a row that has just been opened. */
export const typedFieldsOf = (form: FilledForm, section: Section): FieldDef[] =>
  section.fields.filter(
    (field) => typeOf(field).control === 'input' && !field.derive && !field.folded && !isHidden(form, field),
  );

/** Typing starts after whatever the app has filled in. */
export function firstToType(form: FilledForm, section: Section, cells: Values): FieldDef | undefined {
  const fields = typedFieldsOf(form, section);
  return fields.find(({ key }) => !cells[key]) ?? fields[0];
}

/** What a row that is added at this place takes from the one above it: a ledger's date. */
export function cellsFromAbove(form: FilledForm, section: Section, row: number): Values {
  const cells = section.fields.flatMap((field) => {
    const above = field.fromAbove && row > 0 && form.read(placeOf(section, field, row - 1).key);
    return above && above.text !== '' && !above.unreadable ? [[field.key, above.text]] : [];
  });
  return Object.fromEntries(cells);
}
