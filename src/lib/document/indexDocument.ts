import { billingFiguresOf } from '@/lib/billing/billingFigures';
import { numberOf } from '@/lib/checks/duplicateNumber';
import { isoDate } from '@/lib/fields/dateText';
import { numbersOf } from '@/lib/people/sheetForms';
import { headlineOf } from '@/lib/pricing/headline';
import { suggestionsFrom } from '@/lib/suggestions/suggestions';
import type { DocumentIndex } from '@/types/document';

import { type FilledForm, readMeaning } from './fillForm';
import { imageNamesHeldBy } from './imageNames';
import { searchTextOf } from './searchText';

/** What is added here reaches older documents through a migration that marks them stale (docs/storage.md). */
export function indexDocument(form: FilledForm): DocumentIndex {
  const total = headlineOf(form).won;
  const ownTotal = form.template.hasLineItems ? form.pricing().totals?.total : total;
  const { day } = readMeaning(form, 'documentDate');
  return {
    searchText: searchTextOf(form, [total, ownTotal]),
    total: total?.toString() ?? null,
    ownTotal: ownTotal?.toString() ?? null,
    customer: readMeaning(form, 'partner.name').text,
    number: numberOf(form),
    laterNumbers: numbersOf(form).slice(1),
    documentDate: day ? isoDate(day) : null,
    billing: billingFiguresOf(form),
    imageNames: imageNamesHeldBy(form.draft),
    suggestions: suggestionsFrom(form),
  };
}
