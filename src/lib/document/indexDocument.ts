import { billingFiguresOf } from '@/lib/billing/billingFigures';
import { isoDate } from '@/lib/fields/dateText';
import type { DocumentIndex } from '@/types/document';

import { type FilledForm, readMeaning } from './fillForm';
import { headlineOf } from './headline';
import { imageNamesHeldBy } from './imageNames';
import { numberOf } from './numberTwin';
import { searchTextOf } from './searchText';
import { numbersOf } from './sheetForms';
import { suggestionsFrom } from './suggestions';

/** What is added here reaches older documents through a migration that marks them stale (docs/storage.md). */
export function indexDocument(form: FilledForm): DocumentIndex {
  const [total, ownTotal] = [headlineOf(form).won, form.pricing().totals?.total];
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
