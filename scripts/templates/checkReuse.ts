import { fieldMeaning, repeatingSection } from '@/lib/document/places';
import { fieldReferredTo } from '@/lib/page/wording/slots';
import { SIDE_NAMES } from '@/lib/reuse/carryOver';
import type { FieldType, FormTemplate } from '@/types/template';

function renewalFaults(template: FormTemplate): string[] {
  const { keeps = [], clears = [], deadlines = [], period, bringsForward = {} } = template.renewal ?? {};
  const isTyped = (name: string, types?: FieldType[]) => {
    const field = fieldReferredTo(template, name);
    return field !== undefined && !field.derive && (!types || types.includes(field.type));
  };
  const isFigureFor = (name: string, reference: string) =>
    isTyped(name) &&
    fieldReferredTo(template, reference, repeatingSection(template, name.split('.')[0] ?? ''));
  return [
    ...[...keeps, ...deadlines, period?.to ?? []].flat().filter((name) => !isTyped(name, ['date'])),
    ...(period && !isTyped(period.from, ['date', 'yearMonth']) ? [period.from] : []),
    ...clears.filter((name) => !isTyped(name) && !repeatingSection(template, name)),
    ...Object.entries(bringsForward).flatMap(([name, from]) => (isFigureFor(name, from) ? [] : name)),
  ].map((name) => `renewal: ${name} names no field of the kind that is needed`);
}

/** What the schema cannot see of a form's `renewal` and `deal`. */
export function checkReuse(template: FormTemplate): string[] {
  const { deal, hasLineItems, renewal } = template;
  const asksSide = fieldMeaning(template, 'ownSide')?.options?.join() === Object.values(SIDE_NAMES).join();
  const payments = [fieldMeaning(template, 'owedBefore'), fieldMeaning(template, 'received')];
  const faults = [
    hasLineItems && !deal && 'a form with line items needs "deal"',
    deal !== undefined &&
      !deal.side &&
      !asksSide &&
      '"deal" needs a side, or an ownSide choice of 공급자, 구매자',
    payments.some((field) => field && !renewal?.clears?.includes(field.key)) &&
      'renewal must clear what was owed and received, or it counts twice',
  ];
  return [...faults.filter((fault) => fault !== false), ...renewalFaults(template)];
}
