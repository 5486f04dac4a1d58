// Rows that are valid by themselves, but may not belong in their table.
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import type { FilledForm } from '@/lib/document/fillForm';
import { type Place, placeOf } from '@/lib/document/places';
import { dottedDate } from '@/lib/fields/dateText';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { recipientsSection } from '@/lib/people/recipients';

/** January's entry in December's book, which would count in December's sums. */
export function outsidePeriod({ template, read }: FilledForm, { key, field }: Place): Problem | undefined {
  const period = template.renewal?.period;
  if (!period || !field.fromAbove) return undefined;
  const { day } = read(key);
  const first = read(period.from).day;
  const last = period.to ? read(period.to).day : first && lastDayOfMonth(first);
  if (!day || !first || !last || last < first || (first <= day && day <= last)) return undefined;
  return cautionOf(`이 서류의 기간(${dottedDate(first)} ~ ${dottedDate(last)})을 벗어난 날짜입니다.`);
}

/** Someone who would get two certificates. A namesake differs in a detail that both rows give. */
export function repeatedRecipient(
  form: FilledForm,
  { key, field, section, row = 0 }: Place,
): Problem | undefined {
  if (field.key !== 'name' || section !== recipientsSection(form.template)) return undefined;
  const textAt = (at: number, column = field) => form.read(placeOf(section, column, at).key).text;
  const agrees = (other: number) =>
    section.fields.every((column) => {
      const texts = [textAt(row, column), textAt(other, column)];
      return texts.includes('') || texts[0] === texts[1];
    });
  const earlier = form
    .usedRows(section)
    .find((other) => other < row && textAt(other) === form.read(key).text && agrees(other));
  return earlier === undefined
    ? undefined
    : cautionOf(`명단의 ${earlier + 1}번과 이름이 같습니다. 같은 사람이면 한 줄을 삭제해 주십시오.`);
}
