import { readField } from '@/lib/fields/fieldTypes';
import { toPlainSymbols } from '@/lib/fields/parsedValue';
import { textToStore } from '@/lib/fields/typing';
import type { Draft } from '@/types/document';
import type { FieldDef, FieldType, FormTemplate } from '@/types/template';

import { locate } from './places';

const yearFirst = (text: string) => text.replace(/^(\d\d)\D+(\d\d?)\D+(\d\d)(?!\d)/, '$1년 $2월 $3일');
const joined = (text: string) =>
  /^[^\d]*[1-9]\d{0,2}( \d{3})+(?![\d,]| \d)/.test(text) ? text.replaceAll(' ', '') : text;

/** Spells out what version 1.1.0 took a text for. What it refused stays unclear. */
const spellOut: Partial<Record<FieldType, (text: string) => string>> = {
  date: yearFirst,
  dateOrMonth: yearFirst,
  birthDate: yearFirst,
  time: (text) => (text.includes('시') ? text : `오전 ${text}`),
  number: joined,
  won: joined,
};

function asFirstRead(field: FieldDef, typed: string, lastEdit: Date): string {
  const spell = spellOut[field.type];
  const isAsked = spell && readField(field, typed, lastEdit).problem?.answers;
  const before = isAsked && readField(field, spell(toPlainSymbols(typed)), lastEdit);
  return before && !before.unreadable ? before.text : textToStore(field, typed, lastEdit);
}

/** Version 1.1.0 stored 230 and 12/28 as typed, and read them without asking, by the day of the last edit. */
export function withFirstReleaseMeanings(template: FormTemplate, draft: Draft): Draft {
  if (draft.asksWhenInDoubt) return draft;
  const lastEdit = new Date(draft.updatedAt);
  const values = Object.entries(draft.values).map(([key, value]) => {
    const field = locate(template, key)?.field;
    return [key, field && typeof value === 'string' ? asFirstRead(field, value, lastEdit) : value] as const;
  });
  return { ...draft, values: Object.fromEntries(values), asksWhenInDoubt: true };
}
