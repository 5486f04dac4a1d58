import type { FieldDef, FormTemplate, Meaning, Section } from '@/types/template';

import { cellKey } from './values';

/** Where one value lives: a field, and for a repeating section its row. */
export type Place = { key: string; field: FieldDef; section: Section; row?: number };

export const placeOf = (section: Section, field: FieldDef, row?: number): Place => ({
  key: section.repeat && row !== undefined ? cellKey(section.repeat.key, row, field.key) : field.key,
  field,
  section,
  row,
});

const singleFields = new WeakMap<FormTemplate, FieldDef[]>();

/** The fields outside any repeating section. */
export function singleFieldsOf(template: FormTemplate): readonly FieldDef[] {
  const fields =
    singleFields.get(template) ??
    template.sections.flatMap((section) => (section.repeat ? [] : section.fields));
  singleFields.set(template, fields);
  return fields;
}

export const fieldMeaning = (template: FormTemplate, meaning: Meaning): FieldDef | undefined =>
  singleFieldsOf(template).find((field) => field.meaning === meaning);

export const repeatingSection = (template: FormTemplate, rows: string): Section | undefined =>
  template.sections.find((section) => section.repeat?.key === rows);

function findPlace(template: FormTemplate, key: string): Place | undefined {
  const [head, row, column] = key.split('.');
  const rows = column === undefined ? undefined : head;
  for (const section of template.sections) {
    const field = section.repeat?.key === rows && section.fields.find((f) => f.key === (column ?? head));
    if (field) return placeOf(section, field, rows === undefined ? undefined : Number(row));
  }
  return undefined;
}

const known = new WeakMap<FormTemplate, Map<string, Place | undefined>>();

/** The same object each time, since every keystroke looks up every cell. */
export function locate(template: FormTemplate, key: string): Place | undefined {
  const places = known.get(template) ?? new Map<string, Place | undefined>();
  known.set(template, places);
  if (!places.has(key)) places.set(key, findPlace(template, key));
  return places.get(key);
}

/** 품명 2, or 학력 학교명 2 where another table has the same column. */
export function nameOf(template: FormTemplate, { field, section, row }: Place): string {
  const shared = template.sections.some(
    (other) =>
      other !== section &&
      Boolean(other.repeat) === Boolean(section.repeat) &&
      other.fields.some(({ label }) => label === field.label),
  );
  const label = shared ? `${section.title} ${field.label}` : field.label;
  return row === undefined ? label : `${label} ${row + 1}`;
}
