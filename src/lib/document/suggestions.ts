import type { Suggestion, Values } from '@/types/document';
import type { FieldDef, FormTemplate } from '@/types/template';

import type { FilledForm } from './fillForm';
import { fieldMeaning, type Place, repeatingSection, singleFieldsOf } from './places';
import { cellKey, ITEMS } from './values';

const isPartnerDetail = ({ meaning }: FieldDef) =>
  meaning?.startsWith('partner.') && meaning !== 'partner.name';

export function suggestionKindAt({ field, section }: Place): Suggestion['kind'] | undefined {
  if (section.repeat?.key === ITEMS) return field.key === 'name' ? 'item' : undefined;
  return field.meaning === 'partner.name' ? 'partner' : undefined;
}

/** What a document offers to later ones. An unreadable value is not passed on. */
export function suggestionsFrom(form: FilledForm): Suggestion[] {
  const { template, draft } = form;
  const clean = (key = '') => (form.read(key).unreadable ? '' : form.read(key).text);

  const details = singleFieldsOf(template)
    .filter((field) => isPartnerDetail(field) && clean(field.key))
    .map(({ key, meaning }) => [meaning, clean(key)]);
  const partner: Suggestion = {
    kind: 'partner',
    name: clean(fieldMeaning(template, 'partner.name')?.key),
    details: Object.fromEntries(details),
  };

  const section = repeatingSection(template, ITEMS);
  const items = (section ? form.usedRows(section) : []).map((row): Suggestion => {
    const cell = (column: string) => clean(cellKey(ITEMS, row, column));
    return {
      kind: 'item',
      name: cell('name'),
      details: {
        spec: cell('spec'),
        unit: cell('unit'),
        unitPrice: cell('unitPrice'),
        vatMode: draft.vatMode,
      },
    };
  });
  return [partner, ...items].filter(({ name }) => name !== '');
}

/** What tapping a suggestion fills in. A customer's details are replaced whole, so that two never mix. */
export function valuesFromSuggestion(
  template: FormTemplate,
  { key, row = 0 }: Place,
  suggestion: Suggestion,
): Values {
  const { name } = suggestion;
  if (suggestion.kind === 'item') {
    const { spec, unit, unitPrice } = suggestion.details;
    const cells = Object.entries({ name, spec, unit, unitPrice }).filter(([, text]) => text !== '');
    return Object.fromEntries(cells.map(([column, text]) => [cellKey(ITEMS, row, column), text]));
  }
  const details = singleFieldsOf(template)
    .filter(isPartnerDetail)
    .map((field) => [field.key, (field.meaning && suggestion.details[field.meaning]) ?? field.initial ?? '']);
  return { ...Object.fromEntries(details), [key]: name };
}
