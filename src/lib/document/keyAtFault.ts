import type { Section } from '@/types/template';

import { isSettlement } from './carryOver';
import { type FilledForm, placesIn } from './fillForm';
import { isAdjustment } from './priceItems';
import { problemAt, TOTAL_KEY, waitsForExport } from './problems';
import { ITEMS } from './values';

/** The items, and what is taken off them. */
export const isPriced = ({ repeat, fields }: Section) => repeat?.key === ITEMS || fields.some(isAdjustment);

/** The first field that keeps a paper from having a total or an amount due, or else the totals, which say why. */
export function keyAtFault(form: FilledForm): string {
  const sections = form.template.sections.filter(
    (section) => isPriced(section) || section.fields.some(({ meaning }) => isSettlement(meaning)),
  );
  const found = placesIn(form, sections).find((place) => {
    const { type, derive } = place.field;
    const problem = derive || type === 'text' || type === 'date' ? undefined : problemAt(form, place);
    return problem?.severity === 'error' && !waitsForExport(problem);
  });
  return found?.key ?? TOTAL_KEY;
}
