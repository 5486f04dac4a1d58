import { locate, repeatingSection } from '@/lib/document/places';
import { plainField } from '@/lib/fields/plainField';
import { isFigureName } from '@/lib/pricing/priceItems';
import type { FieldDef, FormTemplate, Section } from '@/types/template';

/** The row that a sentence is read in, if any. */
export type Scope = { section: Section; row?: number };

/** `{from~to:format|fallback}`, of which only the first name is needed. */
export type Slot = { references: string[]; format: string; fallback?: string };

export const SLOT = /\{([^{}]*)\}/g;

export function parseSlot(source: string): Slot {
  const [value = '', fallback] = source.split('|');
  const [names = '', format = 'plain'] = value.split(':');
  return { references: names.split('~'), format, fallback };
}

export const slotsIn = (sentence: string): Slot[] =>
  [...sentence.matchAll(SLOT)].map(([, source = '']) => parseSlot(source));

const TOTAL = plainField({ key: 'total', label: '합계', type: 'won' });

/** The field that a reference names, seen from a section's row or from outside. */
export function fieldReferredTo(
  template: FormTemplate,
  reference: string,
  rows?: Section,
): FieldDef | undefined {
  const [head = '', column] = reference.split('.');
  if (head === 'totals') return template.hasLineItems && isFigureName(column ?? '') ? TOTAL : undefined;
  if (column !== undefined) return repeatingSection(template, head)?.fields.find(({ key }) => key === column);
  return rows?.fields.find(({ key }) => key === head) ?? locate(template, head)?.field;
}
