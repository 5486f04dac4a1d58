import { readField } from '@/lib/fields/fieldTypes';
import { EMPTY, type Reading, UNKNOWN } from '@/lib/fields/reading';
import { numberReading } from '@/lib/fields/readNumber';
import type { Draft } from '@/types/document';
import type { Derivation, FieldDef, FormTemplate, Repeat, Section } from '@/types/template';

import { derive } from './derive';
import { fieldMeaning, locate, type Place, placeOf, repeatingSection } from './places';
import { priceItems, type Pricing } from './priceItems';
import { cellKey, ITEMS, rowCountOf, typedAt } from './values';

type Scope = Pick<Place, 'section' | 'row'>;

/** A template with a draft's values read into it. Everything is computed on demand, once. */
export type FilledForm = {
  template: FormTemplate;
  draft: Draft;
  /** A field's key or a cell's key, typed or derived. A key that the template lacks is empty. */
  read(key: string): Reading;
  /** A template's reference, seen from a row or from outside: one reading, or one per used row. */
  lookUp(reference: string, scope?: Scope): Reading[];
  /** The rows that hold more than their initial values. The others are neither checked nor printed. */
  usedRows(section: Section): number[];
  pricing(): Pricing;
};

/** Kept between keystrokes, so that only the changed text is parsed again. */
export type ReadingCache = Map<string, { typed: string; reading: Reading }>;

function remember<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const results = new Map<Key, Value>();
  return (key) => {
    const result = results.get(key) ?? compute(key);
    results.set(key, result);
    return result;
  };
}

/** A proposed date alone never makes a row count, since the day that it was proposed on is not kept. */
function isInitial(field: FieldDef, text: string, today: Date): boolean {
  if (!field.initial) return false;
  const initial = String(field.initial);
  return initial.startsWith('@') || text === initial || text === readField(field, initial, today).text;
}

export const isHidden = ({ read }: Pick<FilledForm, 'read'>, { showWhen }: FieldDef): boolean =>
  showWhen !== undefined && read(showWhen).text === '';

export function fillForm(template: FormTemplate, draft: Draft, cache: ReadingCache = new Map()): FilledForm {
  // Short years are read against the last edit, so that reopening changes nothing.
  const today = new Date(draft.updatedAt);

  function readTyped({ key, field }: Place): Reading {
    const typed = typedAt(draft.values, key);
    const cached = cache.get(key);
    if (cached?.typed === typed) return cached.reading;
    const reading = readField(field, typed, today);
    cache.set(key, { typed, reading });
    return reading;
  }

  const isUsed = (section: Section, row: number) =>
    section.fields.some((field) => {
      const text = field.derive ? '' : read(placeOf(section, field, row).key).text;
      return text !== '' && !isInitial(field, text, today);
    });

  const usedRows = remember((section: Section): number[] => {
    const count = section.repeat ? rowCountOf(draft.values, section.repeat.key) : 0;
    return Array.from({ length: count }, (_, row) => row).filter((row) => isUsed(section, row));
  });

  const read = remember((key: string): Reading => {
    const place = locate(template, key);
    if (!place) return EMPTY;
    const { field, section, row } = place;
    // What was typed before its field was hidden is kept, but must not be printed or added in.
    if (!field.derive) return isHidden({ read }, field) ? EMPTY : readTyped(place);
    if (row !== undefined && !isUsed(section, row)) return EMPTY;
    return derive(field.derive, field, {
      lookUp: (reference) => lookUp(reference, place),
      above() {
        const previous = usedRows(section)[usedRows(section).indexOf(row ?? 0) - 1];
        return previous === undefined ? undefined : read(placeOf(section, field, previous).key);
      },
    });
  });

  let priced: Pricing | undefined;
  function pricing(): Pricing {
    const discount = read(fieldMeaning(template, 'discount')?.key ?? '');
    return (priced ??= priceItems(lookUp(`${ITEMS}.amount`), discount, draft.vatMode));
  }

  function readTotal(name: string): Reading {
    const { state, totals } = pricing();
    if (!totals) return state === 'empty' ? EMPTY : UNKNOWN;
    return numberReading((name === 'supply' || name === 'vat' ? totals[name] : totals.total) * 100n);
  }

  function lookUp(reference: string, scope?: Scope): Reading[] {
    const [head = '', column] = reference.split('.');
    if (column !== undefined) {
      if (head === 'totals') return [readTotal(column)];
      const section = repeatingSection(template, head);
      return section ? usedRows(section).map((row) => read(cellKey(head, row, column))) : [];
    }
    const sibling = scope?.row !== undefined && scope.section.fields.find(({ key }) => key === head);
    return [read(sibling ? placeOf(scope.section, sibling, scope.row).key : head)];
  }

  return { template, draft, read, lookUp, usedRows, pricing };
}

/** Every place that counts: single fields, and the cells of used rows, in the editor's order. */
export const placesIn = (form: FilledForm, sections = form.template.sections): Place[] =>
  sections.flatMap((section) =>
    (section.repeat ? form.usedRows(section) : [undefined]).flatMap((row) =>
      section.fields.map((field) => placeOf(section, field, row)),
    ),
  );

/** The figure in a table's last row; unknown if a cell is unreadable. */
export function columnSum(form: FilledForm, { key }: Repeat, field: FieldDef): Reading {
  const rule: Derivation = { op: 'sum', of: [`${key}.${field.key}`] };
  return derive(rule, field, { lookUp: form.lookUp, above: () => undefined });
}
