import type { Section } from '@/types/template';

import { type FilledForm, placesIn } from './fillForm';
import { problemAt, TOTAL_KEY, waitsForExport } from './problems';
import { ITEMS } from './values';

/** The items, and what is taken off them. */
export const isPriced = ({ repeat, fields }: Section) =>
  repeat?.key === ITEMS || fields.some(({ meaning }) => meaning === 'discount');

/** The first field that keeps a paper from having a total, or else the totals, which say why. */
export function keyAtFault(form: FilledForm): string {
  const found = placesIn(form, form.template.sections.filter(isPriced)).find((place) => {
    const { type, derive } = place.field;
    const problem = derive || type === 'text' || type === 'date' ? undefined : problemAt(form, place);
    return problem?.severity === 'error' && !waitsForExport(problem);
  });
  return found?.key ?? TOTAL_KEY;
}
