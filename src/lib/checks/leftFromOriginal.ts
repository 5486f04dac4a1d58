// What a copy's own words still say of its original: whom that went to, and which month it was for.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { customerKeyOf } from '@/lib/billing/papers';
import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { holdsText } from '@/lib/fields/fieldTypes';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { readDate } from '@/lib/fields/readDate';
import { particleAfter } from '@/lib/page/wording/particles';
import type { CopiedFrom } from '@/types/document';

/** 12월 or 2026년 12월, but no day and no range of months. */
const MONTH = /(?:(\d{4}|\d{2})(년\s*))?(?<![\d~-])(1[0-2]|0?[1-9])월(?!\s*(?:\d+일|[~-]\s*\d))/;

/** The customer, or the company that is applied to. */
const addresseeOf = (form: FilledForm): string =>
  readMeaning(form, 'partner.name').text || readMeaning(form, 'appliedTo').text;

export const copiedFrom = (original: FilledForm): CopiedFrom => ({
  addressee: addresseeOf(original),
  subject: readMeaning(original, 'subject').text,
  date: readMeaning(original, 'documentDate').text,
});

function formerAddressee(form: FilledForm, text: string, { addressee }: CopiedFrom): Problem | undefined {
  const former = customerKeyOf(addressee);
  const current = customerKeyOf(addresseeOf(form));
  const isAnother = former.length > 1 && !current.includes(former) && !former.includes(current);
  return isAnother && customerKeyOf(text).includes(former)
    ? cautionOf(`원래 서류의 ‘${addressee}’${particleAfter(addressee, '이/가')} 아직 적혀 있습니다.`)
    : undefined;
}

function formerMonth(form: FilledForm, { subject, date }: CopiedFrom): Problem | undefined {
  const [named, year, yearUnit = '', month] = MONTH.exec(subject) ?? [];
  const dated = readMeaning(form, 'documentDate').day;
  const datedBefore = dated && readDate(date, dated).day;
  const monthsLater = datedBefore ? differenceInCalendarMonths(dated, datedBefore) : 0;
  if (!named || monthsLater <= 0) return undefined;

  const next = addMonths(new Date(Number(year ?? 2000), Number(month) - 1), monthsLater);
  const nextYear = year ? String(next.getFullYear()).slice(-year.length) : '';
  const moved = `${nextYear}${yearUnit}${next.getMonth() + 1}월`;
  return {
    ...cautionOf(`원래 서류의 ‘${named}’이 아직 적혀 있습니다.`),
    answers: [{ label: `${moved}로 바꾸기`, text: subject.replace(MONTH, moved) }],
  };
}

export function leftFromOriginal(form: FilledForm, { key, field }: Place): Problem | undefined {
  const original = form.draft.copiedFrom;
  if (!original || !holdsText(field) || field.prefillFrom || field.derive) return undefined;
  const { text } = form.read(key);
  const isSameSubject = field.meaning === 'subject' && text === original.subject;
  return formerAddressee(form, text, original) ?? (isSameSubject ? formerMonth(form, original) : undefined);
}
