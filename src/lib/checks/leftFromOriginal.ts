// What a reused paper still says of its last use: whom that was for, and which month.
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';

import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { type Place, singleFieldsOf } from '@/lib/document/places';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { readDate } from '@/lib/fields/readDate';
import { particleAfter } from '@/lib/page/wording/particles';
import { holdsName, leftUnder, mentions, ownedBy, ownerOf } from '@/lib/reuse/owners';
import type { CopiedFrom } from '@/types/document';

/** 12월 or 2026년 12월, but no day and no range of months. */
const MONTH = /(?:(\d{4}|\d{2})(년\s*))?(?<![\d~-])(1[0-2]|0?[1-9])월(?!\s*(?:\d+일|[~-]\s*\d))/;

export const copiedFrom = (original: FilledForm): CopiedFrom => ({
  subject: readMeaning(original, 'subject').text,
  date: readMeaning(original, 'documentDate').text,
});

/** The name may be someone new or a mended spelling, which only the user knows. */
function formerDetails(form: FilledForm, place: Place): Problem | undefined {
  const left = leftUnder(form, place);
  if (left.length === 0) return undefined;

  const { text } = form.read(place.key);
  const listed = (wordFor: (detail: Place) => string) => [...new Set(left.map(wordFor))].join(', ');
  const owners = listed(({ key }) => `‘${ownerOf(form, key)}’`);
  const labels = listed(({ field, section, row }) => (row === place.row ? field.label : section.title));
  const cleared = {
    ...Object.fromEntries(left.map(({ key, field }) => [key, field.initial ?? null])),
    ...ownedBy(null, left),
  };
  return {
    ...cautionOf(`${owners}의 정보가 남아 있습니다: ${labels}`),
    answers: [
      { label: '남은 정보 지우기', text, alsoSets: cleared, undoNotice: '남은 정보를 지웠습니다.' },
      { label: '그대로 쓰기', text, alsoSets: ownedBy(text, left) },
    ],
  };
}

function formerName(form: FilledForm, { key }: Place): Problem | undefined {
  const { template } = form;
  const former = ownerOf(form, key);
  if (!mentions(form.read(key).text, former)) return undefined;
  // 가나전자 서비스 may well speak of 가나전자.
  const isStillParty = singleFieldsOf(template).some(
    (field) => holdsName(template, { key: field.key, field }) && mentions(form.read(field.key).text, former),
  );
  return isStillParty
    ? undefined
    : cautionOf(`바꾸기 전 이름 ‘${former}’${particleAfter(former, '이/가')} 아직 적혀 있습니다.`);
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

export function leftFromOriginal(form: FilledForm, place: Place): Problem | undefined {
  const original = form.draft.copiedFrom;
  const isSameSubject = place.field.meaning === 'subject' && form.read(place.key).text === original?.subject;
  return (
    formerDetails(form, place) ??
    formerName(form, place) ??
    (isSameSubject ? formerMonth(form, original) : undefined)
  );
}
