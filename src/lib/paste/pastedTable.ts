import { splitEdit } from '@/lib/fields/characters';
import { isMultiline } from '@/lib/fields/fieldTypes';
import type { FieldDef } from '@/types/template';

import { figureIn } from './tableFields';

/**
 * Whether what was pasted into a row's field is meant for more than that field. Prose has lines and tabs of
 * its own, and of two figures the field asks which was meant.
 */
export function isTableFor(field: FieldDef, pasted: string): boolean {
  const cells = pasted.trim().split(/\s*[\t\n\r]\s*/, 20);
  return !isMultiline(field) && cells.length > 1 && cells.some((cell) => figureIn(cell) === undefined);
}

/** What an edit put in. A phone tells only the box's new text, which may begin as the text that it replaced did. */
export function insertedBy(before: string, after: string): string {
  const { start, inserted, end } = splitEdit(before, after);
  const isAppended = start === before && end === '' && !inserted.startsWith('\t');
  return isAppended || !/[\t\n\r]/.test(inserted) || /[\t\n\r]/.test(before) ? inserted : after;
}
