import type { FilledForm } from '@/lib/document/fillForm';
import { addUp } from '@/lib/money/totals';

/**
 * The amount at the head of the page, which the list and the editor show too: what a 청구서 asks for, and any
 * other paper's total. It has a name of its own only where it is not the total.
 */
export function headlineOf(form: FilledForm): { label: string; won?: bigint } {
  const [band] = form.template.sections.flatMap((section) => ('band' in section && section.band) || []);
  // A band may name a column, and then shows its sum.
  const figures = form.lookUp(band?.of ?? 'totals.total');
  const amounts = figures.flatMap(({ hundredths }) => hundredths ?? []);
  const isKnown = amounts.length > 0 && !figures.some(({ unreadable }) => unreadable);
  const won = isKnown ? addUp(amounts) / 100n : undefined;
  const isTotal = won === form.pricing().totals?.total;
  return { label: !isTotal && typeof band?.label === 'string' ? band.label : '합계', won };
}
