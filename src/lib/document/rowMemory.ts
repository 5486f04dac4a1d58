import type { Reading } from '@/lib/fields/reading';
import type { FormTemplate, Section } from '@/types/template';

import { locate } from './places';
import { recipientsSection } from './recipients';

/** What is known of a row from its own cells alone, and so holds until one of them is edited. */
type KnownRow = { readings: Map<string, Reading>; used?: boolean };

export type RowMemory = Map<Section, (KnownRow | undefined)[]>;

/** A section that does not repeat is one row. */
export function knownRow(memory: RowMemory, section: Section, row = 0): KnownRow {
  const rows = memory.get(section) ?? [];
  memory.set(section, rows);
  return (rows[row] ??= { readings: new Map() });
}

/** The memory for a draft that differs in one key. The earlier one stays true to its own draft. */
export function afterEdit(memory: RowMemory, template: FormTemplate, key: string): RowMemory {
  const edited = locate(template, key);
  const next: RowMemory = new Map();
  for (const [section, rows] of memory) {
    if (section.fields.some(({ showWhen }) => showWhen === key)) continue;
    // A list of recipients hides the single one's fields.
    if (edited && edited.section === recipientsSection(template) && !section.repeat) continue;
    const kept = [...rows];
    if (section === edited?.section) kept[edited.row ?? 0] = undefined;
    next.set(section, kept);
  }
  return next;
}
