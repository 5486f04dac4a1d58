import { fieldTypes, unitOf } from '@/lib/fields/fieldTypes';
import { formatWon } from '@/lib/money/digits';
import { foldForSearch } from '@/lib/search/foldForSearch';
import type { DocumentIndex, Values } from '@/types/document';

import { type FilledForm, placesIn } from './fillForm';
import { suggestionsFrom } from './suggestions';

const IMAGE_NAME = /^[\w-]+\.(png|jpeg)$/;

/** Goes by the value, not the field, so that an image under a key that the template dropped is kept too. */
export const imageNamesIn = (values: Values): string[] => [
  ...new Set(Object.values(values).filter((value): value is string => IMAGE_NAME.test(String(value)))),
];

export function totalOf(form: FilledForm): string | null {
  const { totals } = form.pricing();
  return totals ? String(totals.total) : null;
}

export function indexDocument(form: FilledForm): DocumentIndex {
  const { draft, template } = form;
  const total = totalOf(form);
  // With their units, because people search for an amount as they see it: 52,250원.
  const texts = placesIn(form)
    .filter(({ field }) => !['image', 'checkbox'].includes(fieldTypes[field.type].control))
    .map(({ key, field }) => form.read(key).text && form.read(key).text + unitOf(field));
  const lines = new Set([draft.title, template.name, total ? formatWon(total) : '', ...texts]);
  return {
    searchText: [...lines].map(foldForSearch).filter(Boolean).join('\n'),
    total,
    imageNames: imageNamesIn(draft.values),
    suggestions: suggestionsFrom(form),
  };
}
