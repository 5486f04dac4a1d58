import { isSameDay } from 'date-fns/isSameDay';

import { holdsQuantity, readField } from '@/lib/fields/fieldTypes';
import { EMPTY, type ParsedValue } from '@/lib/fields/parsedValue';
import { parsedNumber } from '@/lib/fields/readNumber';
import { amountOn } from '@/lib/money/price';
import { isReplacedByList } from '@/lib/people/recipients';
import { priceItems, type Pricing, readFigure } from '@/lib/pricing/priceItems';
import type { Draft } from '@/types/document';
import type { Derivation, FieldDef, FormTemplate, Meaning, Repeat, Section } from '@/types/template';

import { derive } from './derive';
import { fieldMeaning, locate, type Place, placeOf, repeatingSection } from './places';
import { isSettledCell, settledAt, settledIn } from './settled';
import { cellKey, ITEMS, rowCountOf, typedAt } from './values';

type Scope = Pick<Place, 'section' | 'row'>;

/** The key of the text that says what a quantity counts. */
const UNIT = 'unit';

/** A template with a draft's values read into it. Everything is computed on demand, once. */
export type FilledForm = {
  template: FormTemplate;
  draft: Draft;
  /** A field's key or a cell's key, typed or derived. A key that the template lacks is empty. */
  read(key: string): ParsedValue;
  /** A template's reference, seen from a row or from outside: one value, or one per used row. */
  lookUp(reference: string, scope?: Scope): ParsedValue[];
  /** The rows that hold more than their initial values. The others are neither checked nor printed. */
  usedRows(section: Section): number[];
  pricing(): Pricing;
  /** The texts of a field that have been parsed so far. */
  parsedTextsOf(field: FieldDef): Map<string, ParsedValue>;
};

function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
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

export const isHidden = (
  { template, draft, read }: Pick<FilledForm, 'template' | 'draft' | 'read'>,
  field: FieldDef,
): boolean =>
  (field.showWhen !== undefined && read(field.showWhen).text === '') ||
  (field.hideWhen !== undefined && read(field.hideWhen).text !== '') ||
  isReplacedByList(template, draft.values, field);

/** Empty in a form that has no field of that meaning. */
export const readMeaning = ({ template, read }: Pick<FilledForm, 'template' | 'read'>, meaning: Meaning) =>
  read(fieldMeaning(template, meaning)?.key ?? '');

const noParsedTexts = () => memoize((_: FieldDef) => new Map<string, ParsedValue>());

export const fillForm = (template: FormTemplate, draft: Draft) =>
  createForm(template, draft, noParsedTexts());

/** The form after an edit. Only the texts that changed are parsed, unless the day has too, which dates depend on. */
export function refillForm(before: FilledForm, draft: Draft): FilledForm {
  const sameDay = isSameDay(before.draft.updatedAt, draft.updatedAt);
  return createForm(before.template, draft, sameDay ? before.parsedTextsOf : noParsedTexts());
}

function createForm(
  template: FormTemplate,
  draft: Draft,
  parsedBefore: FilledForm['parsedTextsOf'],
): FilledForm {
  // Only for messages and their answers: typing has already fixed whatever the day decides.
  const today = new Date(draft.updatedAt);
  /** By field, and then by row. */
  const parsedValuesOf = memoize((_: FieldDef): (ParsedValue | undefined)[] => []);

  const isUsed = (section: Section, row: number) =>
    section.fields.some((field) => {
      const text = field.derive ? '' : readAt(section, field, row).text;
      return text !== '' && !isInitial(field, text, today);
    }) || settledAt(draft.values, { section, row }) !== undefined;

  const usedRows = memoize((section: Section): number[] => {
    const count = section.repeat ? rowCountOf(draft.values, section.repeat.key) : 0;
    return Array.from({ length: count }, (_, row) => row).filter((row) => isUsed(section, row));
  });

  const parsedTextsOf = noParsedTexts();

  function parse(field: FieldDef, typed: string): ParsedValue {
    const parsed = parsedBefore(field).get(typed) ?? readField(field, typed, today);
    parsedTextsOf(field).set(typed, parsed);
    return parsed;
  }

  function readTyped(place: Place): ParsedValue {
    const { key, field } = place;
    const typed = typedAt(draft.values, key);
    // What was typed before its field was hidden is kept, but must not be printed or added in.
    const parsed =
      isHidden({ template, draft, read }, field) || isSettledCell(draft.values, place)
        ? EMPTY
        : parse(field, typed);
    if (!parsed.unreadable || !holdsQuantity(field) || field.unit) return parsed;
    // 3포 is 3 where the row, or a ledger of one item, counts in 포.
    return readField({ ...field, unit: lookUp(UNIT, place)[0]?.text }, typed, today);
  }

  function compute(place: Place): ParsedValue {
    const { field, section, row } = place;
    if (!field.derive) return readTyped(place);
    if (row !== undefined && !isUsed(section, row)) return EMPTY;
    const parsed = derive(field.derive, field, {
      lookUp: (reference) => lookUp(reference, place),
      above() {
        const previous = usedRows(section)[usedRows(section).indexOf(row ?? 0) - 1];
        return previous === undefined ? undefined : readAt(section, field, previous);
      },
      settled: () => settledIn(draft.values),
    });
    const isLine = section.repeat?.key === ITEMS && field.key === 'amount';
    return isLine ? lineAmount(place, parsed) : parsed;
  }

  /** A return counts negative, and a row made from another paper holds that paper's figure. */
  function lineAmount(place: Place, product: ParsedValue): ParsedValue {
    const settled = settledAt(draft.values, place);
    if (settled) return parsedNumber(amountOn(settled, draft.vatMode) * 100n);
    const returned = read(cellKey(ITEMS, place.row ?? 0, 'returned')).text !== '';
    return returned && product.hundredths ? parsedNumber(-product.hundredths) : product;
  }

  function readAt(section: Section, field: FieldDef, row?: number): ParsedValue {
    return (parsedValuesOf(field)[row ?? 0] ??= compute(placeOf(section, field, row)));
  }

  function read(key: string): ParsedValue {
    const place = locate(template, key);
    return place ? readAt(place.section, place.field, place.row) : EMPTY;
  }

  let priced: Pricing | undefined;
  const pricing = () => (priced ??= priceItems({ template, draft, read, usedRows }));

  function lookUp(reference: string, scope?: Scope): ParsedValue[] {
    const [head = '', column] = reference.split('.');
    if (column !== undefined) {
      if (head === 'totals') return [readFigure(pricing(), column)];
      const section = repeatingSection(template, head);
      const field = section?.fields.find(({ key }) => key === column);
      return section ? usedRows(section).map((row) => (field ? readAt(section, field, row) : EMPTY)) : [];
    }
    const sibling = scope?.row !== undefined && scope.section.fields.find(({ key }) => key === head);
    return [sibling ? readAt(scope.section, sibling, scope.row) : read(head)];
  }

  return { template, draft, read, lookUp, usedRows, pricing, parsedTextsOf };
}

/** Every place that counts: single fields, and the cells of used rows, in the editor's order. */
export const placesIn = (form: FilledForm, sections = form.template.sections): Place[] =>
  sections.flatMap((section) =>
    (section.repeat ? form.usedRows(section) : [undefined]).flatMap((row) =>
      section.fields.map((field) => placeOf(section, field, row)),
    ),
  );

/** The figure in a table's last row; unknown if a cell is unreadable. */
export function columnSum(form: FilledForm, { key }: Repeat, field: FieldDef): ParsedValue {
  const column = `${key}.${field.key}`;
  // A running balance already holds the rows above it.
  if (field.derive?.op === 'balance') return form.lookUp(column).at(-1) ?? EMPTY;
  const rule: Derivation = { op: 'sum', of: [column] };
  return derive(rule, field, { lookUp: form.lookUp, above: () => undefined });
}
