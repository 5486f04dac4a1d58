import type { FieldDef } from '@/types/template';

import { splitEdit } from './characters';
import { holdsNumber, readField, typeOf } from './fieldTypes';

/** A field that has focus. Its box echoes the keys, while the paper holds what they mean. */
export type Typing = {
  shown: string;
  stored: string;
  /** Every comma, dot or hyphen in the text was put there by the app, so the user need not mend them. */
  formatted: boolean;
};

const LIFETIME_YEARS = 50;

/** The text to store, so that no later day reads it differently: 12/28 gets its year. */
export function textToStore(field: FieldDef, typed: string, today: Date): string {
  if (!typeOf(field).regroup) return typed;
  const { text, day, presumed } = readField(field, typed, today);
  const later = new Date(today.getFullYear() + LIFETIME_YEARS, 0, 1);
  return presumed ?? (day && readField(field, typed, later).text !== text ? text : typed);
}

export function startTyping(field: FieldDef, value: string, today: Date): Typing {
  const parsed = typeOf(field).regroup && readField(field, value, today);
  return { shown: value, stored: value, formatted: parsed?.text === value && !parsed.unreadable };
}

function keepsFormatting(field: FieldDef, before: string, after: string): boolean {
  const { start, inserted, end } = splitEdit(before, after);
  const keys = holdsNumber(field) ? /^[\d.-]*$/ : /^\d*$/;
  return start + end !== '' && keys.test(inserted);
}

/** 1,500 less its zeros is 15, while a 1,5 that was pasted or typed is in doubt. */
export function continueTyping(field: FieldDef, before: Typing, shown: string, today: Date): Typing {
  const formatted = before.formatted && keepsFormatting(field, before.shown, shown);
  const meant = (formatted && typeOf(field).regroup?.(shown)) || shown;
  return { shown, stored: textToStore(field, meant, today), formatted };
}
