// One certificate for many: a form's `sheetEach` table has a sheet for each row.
import { locate, repeatingSection } from '@/lib/document/places';
import { cellKey, ownerKey, rowCountOf, typedAt } from '@/lib/document/values';
import { cleanLine } from '@/lib/fields/readText';
import type { Values } from '@/types/document';
import type { FieldDef, FormTemplate, Section } from '@/types/template';

import { peopleOf } from './personFields';

export const recipientsSection = (template: FormTemplate): Section | undefined =>
  template.sheetEach === undefined ? undefined : repeatingSection(template, template.sheetEach);

/** The columns that are about the person. The others, such as 상 이름, fall back on what is typed for all. */
export function personalColumns(template: FormTemplate): string[] {
  const personal = peopleOf(template).flatMap((fields) => Object.values(fields));
  return (recipientsSection(template)?.fields ?? []).flatMap(({ key }) =>
    personal.includes(key) ? key : [],
  );
}

export function recipientNames({ sheetEach }: FormTemplate, values: Values): string[] {
  if (!sheetEach) return [];
  const nameIn = (row: number) => cleanLine(typedAt(values, cellKey(sheetEach, row, 'name')));
  return Array.from({ length: rowCountOf(values, sheetEach) }, (_, row) => nameIn(row)).filter(Boolean);
}

/** Whether the field is one of a single recipient's, which the list stands in for once it has a name. */
export const isReplacedByList = (template: FormTemplate, values: Values, field: FieldDef): boolean =>
  template.sheetEach !== undefined &&
  locate(template, field.key)?.field === field &&
  personalColumns(template).includes(field.key) &&
  recipientNames(template, values).length > 0;

/** A first list, headed by whoever was typed in as the only recipient unless it has them already. */
export function withSingleRecipient(template: FormTemplate, values: Values, rows: Values[]): Values[] {
  const columns = personalColumns(template);
  const textIn = (cells: Values, key: string) => cleanLine(typedAt(cells, key));
  const name = textIn(values, 'name');
  // A namesake of another 소속 is somebody else.
  const isSamePerson = (row: Values) =>
    textIn(row, 'name') === name &&
    columns.every((key) => !textIn(row, key) || ['', textIn(row, key)].includes(textIn(values, key)));
  if (name === '' || recipientNames(template, values).length > 0 || rows.some(isSamePerson)) return rows;
  const moved = [...columns, ...columns.map(ownerKey).filter((key) => values[key])];
  return [Object.fromEntries(moved.map((key) => [key, typedAt(values, key)])), ...rows];
}
