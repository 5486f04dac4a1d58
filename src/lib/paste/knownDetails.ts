// An order names the goods and how many. What they cost, and whether they are taxed, the seller knows.
import { foldForSearch } from '@/lib/search/foldForSearch';
import { convertedPriceOf, type ItemSuggestion } from '@/lib/suggestions/suggestions';
import type { FieldDef, VatMode } from '@/types/template';

import type { RowText } from './readRow';
import { isBlank, pricedFieldsOf, splitCount } from './tableFields';

/** Each item under its name, and under its name with its 규격. */
function byName(items: ItemSuggestion[]): Map<string, ItemSuggestion[]> {
  const named = new Map<string, ItemSuggestion[]>();
  for (const item of items) {
    for (const key of new Set([item.name, item.name + item.details.spec].map(foldForSearch))) {
      named.set(key, [...(named.get(key) ?? []), item]);
    }
  }
  return named;
}

/** Returns how to give a line what it leaves out, from the known item of exactly its name. `known` is latest first. */
export function knownDetailsFiller(known: ItemSuggestion[], fields: FieldDef[], vatMode: VatMode) {
  const named = byName(known);
  const priced = pricedFieldsOf(fields);

  return (line: RowText): RowText => {
    if (!priced) return line;
    const texts = new Map(line.texts);
    const textAt = (key: string) => [...texts].find(([field]) => field.key === key)?.[1] ?? '';
    const fullName = foldForSearch(textAt('name') + textAt('spec'));
    const matches = named.get(fullName) ?? [];
    const exact = matches.find(({ name, details }) => foldForSearch(name + details.spec) === fullName);
    const item = matches.length === 1 ? matches[0] : exact;

    const filled: string[] = [];
    function fill(key: string, text: string) {
      const field = fields.find((each) => each.key === key);
      if (!field || !text || !isBlank(texts.get(field))) return;
      texts.set(field, text);
      filled.push(field.label);
    }

    const unit = textAt('unit') || splitCount(textAt(priced.quantity.key)).unit;
    const lacksPrice = isBlank(texts.get(priced.price)) && isBlank(texts.get(priced.amount));
    // The price of a box is not that of a kilogram.
    if (item && lacksPrice && (!unit || !item.details.unit || unit === item.details.unit)) {
      if (item !== exact) fill('spec', item.details.spec);
      if (!unit) fill('unit', item.details.unit);
      fill(priced.price.key, convertedPriceOf(item, vatMode) ?? item.details.unitPrice);
    }
    const alike = item ? [item] : matches;
    if (alike.length > 0 && alike.every(({ details }) => details.taxFree)) fill('taxFree', '면세');
    return filled.length > 0
      ? { texts, notes: [...line.notes, `전에 쓴 대로 채운 칸: ${filled.join(', ')}`] }
      : line;
  };
}
