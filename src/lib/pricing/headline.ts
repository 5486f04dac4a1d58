import type { FilledForm } from '@/lib/document/fillForm';

/**
 * The amount at the head of the page, which the list and the editor show too: what a 청구서 asks for, and any
 * other paper's total. It has a name of its own only where it is not the total.
 */
export function headlineOf(form: FilledForm): { label: string; won?: bigint } {
  const band = form.template.sections.find((section) => section.print === 'items')?.band;
  const hundredths = form.lookUp(band?.of ?? 'totals.total')[0]?.hundredths;
  const won = hundredths === undefined ? undefined : hundredths / 100n;
  return { label: band && won !== form.pricing().totals?.total ? band.label : '합계', won };
}
