import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning, type Place, repeatingSection } from '@/lib/document/places';
import { settledIn } from '@/lib/document/settled';
import { cellKey, ITEMS } from '@/lib/document/values';
import { convertPrice } from '@/lib/money/convertPrice';
import { groupDigits } from '@/lib/money/digits';
import { peopleIn, personTexts } from '@/lib/people/people';
import { personAt } from '@/lib/people/personFields';
import { isBuying } from '@/lib/reuse/carryOver';
import { partnerDetailsOf, withoutLeftDetails } from '@/lib/reuse/owners';
import { personSuggestion } from '@/lib/storage/suggestionUses';
import type { StoredValue, Suggestion, Values } from '@/types/document';
import type { FormTemplate, VatMode } from '@/types/template';

import { listedItemsOf } from './priceList';

export type ItemSuggestion = Extract<Suggestion, { kind: 'item' }>;

/** What a detail in the form is to a name that is picked: just typed for it, its own from before, or neither. */
export type DetailOrigin = 'typed' | 'own' | 'foreign';

export const ITEM_DETAILS = ['spec', 'unit', 'unitPrice', 'taxFree'] as const;

export function suggestionKindAt(template: FormTemplate, place: Place): Suggestion['kind'] | undefined {
  const { key, field, section } = place;
  // A field that offers this paper's own people needs no others.
  if (personAt(template, place)?.name === key) return field.pickFrom ? undefined : 'person';
  if (section.repeat?.key === ITEMS) return field.key === 'name' ? 'item' : undefined;
  return field.meaning === 'partner.name' ? 'partner' : undefined;
}

/** What a document offers to later ones. An unreadable value is not passed on. */
export function suggestionsFrom(written: FilledForm): Suggestion[] {
  const form = withoutLeftDetails(written);
  const { template, draft } = form;
  const clean = (key = '') => (form.read(key).unreadable ? '' : form.read(key).text);

  // An emptied field holds text, unlike one that was never filled, and says that the detail no longer holds.
  const details = partnerDetailsOf(template)
    .filter(({ key }) => typeof draft.values[key] === 'string' && !form.read(key).unreadable)
    .map(({ key, meaning }) => [meaning, clean(key)]);
  const partner: Suggestion = {
    kind: 'partner',
    name: clean(fieldMeaning(template, 'partner.name')?.key),
    details: Object.fromEntries(details),
  };

  const section = repeatingSection(template, ITEMS);
  // A row that stands for another paper is no item to sell again.
  const rows = (section ? form.usedRows(section) : []).filter((row) => !settledIn(draft.values, row));
  const items = rows.map((row): Suggestion => {
    const cell = (column: string) => clean(cellKey(ITEMS, row, column));
    return {
      kind: 'item',
      name: cell('name'),
      details: {
        spec: cell('spec'),
        unit: cell('unit'),
        unitPrice: cell('unitPrice'),
        vatMode: draft.vatMode,
        ...(cell('taxFree') !== '' && { taxFree: true }),
        ...(isBuying(form) && { bought: true }),
      },
    };
  });
  return [partner, ...items, ...listedItemsOf(form), ...peopleIn(form).map(personSuggestion)].filter(
    ({ name }) => name !== '',
  );
}

/** A remembered price on the paper's VAT basis, if that is another figure. */
export function convertedPriceOf({ details }: ItemSuggestion, vatMode: VatMode): string | undefined {
  if (details.taxFree) return undefined;
  const digits = details.unitPrice.replaceAll(',', '');
  const price = /^\d+$/.test(digits) ? convertPrice(BigInt(digits), details.vatMode, vatMode) : undefined;
  return price === undefined ? undefined : groupDigits(price);
}

/**
 * What tapping a suggestion fills in. Its details replace those of the customer, person or item before it whole, so that
 * two never mix; those that are its own already are not blanked. What was just typed for someone is newer
 * than anything remembered, whereas an item is picked for its price.
 */
export function valuesFromSuggestion(
  { template, draft }: FilledForm,
  { key, row = 0 }: Place,
  suggestion: Suggestion,
  originOf: (key: string) => DetailOrigin,
): Values {
  const filling = (
    at: string,
    known: string | true | undefined,
    blank: StoredValue = null,
  ): [string, StoredValue][] => (known || originOf(at) === 'foreign' ? [[at, known || blank]] : []);

  if (suggestion.kind === 'item') {
    const unitPrice = convertedPriceOf(suggestion, draft.vatMode) ?? suggestion.details.unitPrice;
    const known = { ...suggestion.details, unitPrice };
    const cells = ITEM_DETAILS.flatMap((column) => filling(cellKey(ITEMS, row, column), known[column]));
    return { ...Object.fromEntries(cells), [key]: suggestion.name };
  }
  if (suggestion.kind === 'person') {
    const person = personAt(template, { key, row });
    const texts = person ? personTexts(person, suggestion.details) : {};
    const others = Object.entries(texts).filter(([at]) => at !== key && originOf(at) !== 'typed');
    return {
      ...Object.fromEntries(others.flatMap(([at, text]) => filling(at, text))),
      [key]: texts[key] ?? suggestion.name,
    };
  }
  const details = partnerDetailsOf(template)
    .filter((field) => originOf(field.key) !== 'typed')
    .flatMap((field) =>
      filling(field.key, field.meaning && suggestion.details[field.meaning], field.initial),
    );
  return { ...Object.fromEntries(details), [key]: suggestion.name };
}
