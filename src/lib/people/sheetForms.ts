import { type FilledForm, fillForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning, placeOf } from '@/lib/document/places';
import { withRows } from '@/lib/document/values';
import type { FieldDef } from '@/types/template';

import { personalColumns, recipientNames, recipientsSection } from './recipients';
import { sheetNumbers } from './sheetNumbers';

/** The rows that get a sheet; none while the list names nobody, and the paper is a single one. */
export function recipientRows({ template, draft, usedRows }: FilledForm): number[] {
  const section = recipientsSection(template);
  return section && recipientNames(template, draft.values).length > 0 ? usedRows(section) : [];
}

/** Whether each recipient has their own value for this field, so that none is needed for all. */
export function isGivenByList(form: FilledForm, { key }: FieldDef): boolean {
  if (recipientRows(form).length === 0) return false;
  return form.lookUp(`${form.template.sheetEach}.${key}`).every(({ text }) => text !== '');
}

/** Every number that the document prints. */
export const numbersOf = (form: FilledForm): string[] =>
  sheetNumbers(readMeaning(form, 'documentNumber').text, recipientRows(form).length);

/** The document as one single paper for each recipient, so that a sheet prints exactly as that paper would. */
export function sheetForms(form: FilledForm): FilledForm[] {
  const { template, draft } = form;
  const section = recipientsSection(template);
  const rows = recipientRows(form);
  if (!section?.repeat || rows.length === 0) return [form];

  const common = withRows(draft.values, section.repeat.key, []);
  const personal = personalColumns(template);
  const numbers = numbersOf(form);
  const numberKey = fieldMeaning(template, 'documentNumber')?.key;
  return rows.map((row, sheet) => {
    const values = { ...common, ...(numberKey && { [numberKey]: numbers[sheet] ?? '' }) };
    for (const field of section.fields) {
      const { text } = form.read(placeOf(section, field, row).key);
      if (text !== '' || personal.includes(field.key)) values[field.key] = text;
    }
    return fillForm(template, { ...draft, values });
  });
}
