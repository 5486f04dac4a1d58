import { holdsWords, unitOf } from '@/lib/fields/fieldTypes';
import { formatWon } from '@/lib/money/digits';
import { foldForSearch } from '@/lib/search/foldForSearch';
import type { DocumentIndex } from '@/types/document';

import { type FilledForm, placesIn } from './fillForm';
import { headlineOf } from './headline';
import { imageNamesHeldBy } from './imageNames';
import { suggestionsFrom } from './suggestions';

/** What the list shows of a paper's money. */
export const listedAmountOf = (form: FilledForm): string | null => headlineOf(form).won?.toString() ?? null;

export function indexDocument(form: FilledForm): DocumentIndex {
  const { draft, template } = form;
  const { totals } = form.pricing();
  // With their units, because people search for an amount as they see it: 52,250원.
  const texts = placesIn(form)
    .filter(({ field }) => holdsWords(field))
    .map(({ key, field }) => form.read(key).text && form.read(key).text + unitOf(field));
  const lines = new Set([draft.title, template.name, totals ? formatWon(totals.total) : '', ...texts]);
  return {
    searchText: [...lines].map(foldForSearch).filter(Boolean).join('\n'),
    total: listedAmountOf(form),
    imageNames: imageNamesHeldBy(draft),
    suggestions: suggestionsFrom(form),
  };
}
