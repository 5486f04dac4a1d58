import { minutesFromTo } from '@/lib/document/periods';
import { cautionOf, type Problem, type ParsedValue } from '@/lib/fields/parsedValue';
import { HALF_A_DAY, timeAnswer } from '@/lib/fields/readTime';

/** An end before its start is on the next day. After that many hours, 700 is likelier to have meant 19:00. */
export function overnightCaution(
  { minutes: start }: ParsedValue,
  { minutes: end }: ParsedValue,
  hours: number,
): Problem | undefined {
  if (start === undefined || end === undefined || end >= start) return undefined;
  const span = minutesFromTo(start, end);
  if (span < hours * 60) return undefined;

  const length = `${Math.floor(span / 60)}시간${span % 60 ? ` ${span % 60}분` : ''}`;
  const caution = cautionOf(`시작보다 빠른 시각입니다. 다음 날까지 ${length}이 맞는지 확인해 주십시오.`);
  const afternoon = end + HALF_A_DAY;
  return end < HALF_A_DAY && afternoon > start ? { ...caution, answers: [timeAnswer(afternoon)] } : caution;
}
