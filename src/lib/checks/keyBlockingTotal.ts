import { type FilledForm, placesIn } from '@/lib/document/fillForm';
import { ITEMS } from '@/lib/document/values';
import { holdsDate, holdsText } from '@/lib/fields/fieldTypes';
import { isAdjustment } from '@/lib/pricing/priceItems';
import { isSettlement } from '@/lib/reuse/carryOver';
import type { Section } from '@/types/template';

import { problemAt, TOTAL_KEY, waitsForExport } from './problems';

/** The items, and what is taken off them. */
export const isPriced = ({ repeat, fields }: Section) => repeat?.key === ITEMS || fields.some(isAdjustment);

/** The first field that keeps a paper from having a total or an amount due, or else the totals, which say why. */
export function keyBlockingTotal(form: FilledForm): string {
  const sections = form.template.sections.filter(
    (section) => isPriced(section) || section.fields.some(({ meaning }) => isSettlement(meaning)),
  );
  const found = placesIn(form, sections).find((place) => {
    const { field } = place;
    if (field.derive || holdsText(field) || holdsDate(field)) return false;
    const problem = problemAt(form, place);
    return problem?.severity === 'error' && !waitsForExport(problem);
  });
  return found?.key ?? TOTAL_KEY;
}
