import type { FilledForm } from '@/lib/document/fillForm';
import { repeatingSection } from '@/lib/document/places';
import { cellKey } from '@/lib/document/values';
import type { VatMode } from '@/types/template';

import type { ItemSuggestion } from './suggestions';

const PRICES = 'prices';

// A list that does not say is taken as having no VAT, whose prices are never converted.
const BASES: Record<string, VatMode> = { '부가세 별도': 'separate', '부가세 포함': 'included' };

/** The items of a 단가표, on the VAT basis that it states. Any other paper has none. */
export function listedItemsOf(form: FilledForm): ItemSuggestion[] {
  const section = repeatingSection(form.template, PRICES);
  const vatMode = BASES[form.read('vatTerms').text] ?? 'none';
  return (section ? form.usedRows(section) : []).map((row) => {
    const cell = (column: string) => {
      const { text, unreadable } = form.read(cellKey(PRICES, row, column));
      return unreadable ? '' : text;
    };
    const details = { spec: cell('spec'), unit: cell('unit'), unitPrice: cell('price'), vatMode };
    return { kind: 'item', name: cell('name'), details };
  });
}
