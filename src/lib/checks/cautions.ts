import { addDays } from 'date-fns/addDays';
import { differenceInBusinessDays } from 'date-fns/differenceInBusinessDays';
import { isWeekend } from 'date-fns/isWeekend';
import { subMonths } from 'date-fns/subMonths';

import type { FilledForm } from '@/lib/document/fillForm';
import { daysCountingBothEnds } from '@/lib/document/periods';
import { type Place, placeOf } from '@/lib/document/places';
import { dottedDate } from '@/lib/fields/dateText';
import { cautionOf, EMPTY, type Problem, type ParsedValue } from '@/lib/fields/parsedValue';
import { parsedNumber } from '@/lib/fields/readNumber';
import { hasEndMark } from '@/lib/page/wording/outline';
import { foldForSearch } from '@/lib/search/foldForSearch';
import type { FieldDef } from '@/types/template';

import { overnightCaution } from './overnightCaution';

type Rule = NonNullable<FieldDef['caution']>;

export const UNANSWERED = cautionOf('답변이 비어 있습니다. 쓰지 않을 문항은 삭제할 수 있습니다.');

const inHundredths = (value: number) => BigInt(value * 100);

/** 이자제한법 제2조, which leaves out loans under 100,000원. */
function interestCap({ hundredths: rate = 0n }: ParsedValue, { hundredths: principal }: ParsedValue) {
  const exempt = principal !== undefined && principal < inHundredths(100_000);
  return rate > inHundredths(20) && !exempt
    ? cautionOf('법정 최고이자율인 연 20%를 넘습니다. 넘는 부분은 효력이 없을 수 있습니다.')
    : undefined;
}

function leaveDays(
  { hundredths: typed = 0n }: ParsedValue,
  start: ParsedValue,
  end: ParsedValue,
  kind: ParsedValue,
) {
  const from = start.day;
  const to = end.text === '' ? start.day : end.day;
  if (!from || !to || from > to) return undefined;
  const days = daysCountingBothEnds(from, to);
  const weekdays = differenceInBusinessDays(addDays(to, 1), from);
  const share = kind.text.includes('반차') ? 50n : 100n;
  // Someone who asks for a Saturday or a Sunday off works at weekends.
  const mostDays = isWeekend(from) || isWeekend(to) ? days : weekdays;
  if (typed <= BigInt(mostDays) * share) return undefined;

  const period = weekdays === days ? `기간은 ${days}일` : `기간 ${days}일 가운데 평일은 ${weekdays}일`;
  const halfDays = share < 100n ? '이고, 반차는 하루에 0.5일' : '';
  const { text } = parsedNumber(BigInt(weekdays || days) * share);
  return {
    ...cautionOf(`${period}${halfDays}입니다. 일수가 맞는지 확인해 주십시오.`),
    answers: [{ label: `${text}일로 바꾸기`, text }],
  };
}

/** 근로기준법 제54조, the longer day first. */
const BREAKS = [
  { hours: 8, minutes: 60 },
  { hours: 4, minutes: 30 },
];

function breakLength({ hundredths: rest = 0n }: ParsedValue, { hundredths: worked = 0n }: ParsedValue) {
  const due = BREAKS.find(({ hours }) => worked >= inHundredths(hours));
  return due && rest < inHundredths(due.minutes)
    ? cautionOf(`${due.hours}시간 이상 일하는 날의 법정 휴게시간은 ${due.minutes}분 이상입니다.`)
    : undefined;
}

/** 근로기준법 제61조: so many days, from so many months before the leave expires. */
const USUAL_NOTICE = { months: 6, days: 10 };
const FIRST_YEAR_NOTICE = { months: 3, days: 10 };
const LAST_DAYS_NOTICE = { months: 1, days: 5 };
const MOST_DAYS_IN_FIRST_YEAR = inHundredths(11);

function leaveNoticeDay(
  { day }: ParsedValue,
  { day: expires }: ParsedValue,
  { hundredths: granted }: ParsedValue,
) {
  if (!day || !expires || granted === undefined) return undefined;
  const windowOf = ({ months, days }: typeof USUAL_NOTICE) => {
    const opens = subMonths(addDays(expires, 1), months);
    const closes = addDays(opens, days - 1);
    return { holds: opens <= day && day <= closes, text: `${dottedDate(opens)} ~ ${dottedDate(closes)}` };
  };
  // A part-timer or a first calendar year may have as few days, and then goes by the usual dates.
  const firstYear = granted <= MOST_DAYS_IN_FIRST_YEAR;
  const notices = firstYear ? [USUAL_NOTICE, FIRST_YEAR_NOTICE, LAST_DAYS_NOTICE] : [USUAL_NOTICE];
  if (notices.some((notice) => windowOf(notice).holds)) return undefined;

  const otherwise = firstYear ? `, 입사 1년 미만이면 ${windowOf(FIRST_YEAR_NOTICE).text}` : '';
  return cautionOf(
    `법이 정한 통지 기간(${windowOf(USUAL_NOTICE).text}${otherwise})을 벗어나 사용 촉진으로 인정되지 않을 수 있습니다.`,
  );
}

function disagreement({ text }: ParsedValue, { text: expected }: ParsedValue, words: string[]) {
  const stray = words.find((word) => word !== expected && text.includes(`${word}합니다`));
  if (!stray || expected === '') return undefined;
  return {
    ...cautionOf(`표제와 달리 문구에는 ‘${stray}합니다’라고 적혀 있습니다.`),
    answers: [
      { label: `‘${expected}합니다’로 바꾸기`, text: text.replace(`${stray}합니다`, `${expected}합니다`) },
    ],
  };
}

const EARLY_END_MARK = cautionOf('‘끝.’은 붙임 뒤에 옵니다. 본문에서 지우면 붙임 뒤에 붙여 인쇄합니다.');

/** Each share may have been rounded by half a hundredth, as three of 33.33% were. */
function wholeShares({ hundredths: sum }: ParsedValue, shares: ParsedValue[]) {
  const gap = sum === undefined ? 0 : Math.abs(Number(sum - inHundredths(100)));
  return gap > 0 && gap >= shares.length / 2 ? cautionOf('지분율의 합계가 100%가 아닙니다.') : undefined;
}

const isNegative = ({ hundredths = 0n }: ParsedValue) => hundredths < 0n;

/** One slip leaves every balance under it negative, so only the first of them is pointed out. */
function fallsBelowZero(form: FilledForm, { key, field, section, row }: Place): boolean {
  if (!isNegative(form.read(key))) return false;
  if (field.derive?.op !== 'balance' || row === undefined) return true;
  const above = form.usedRows(section).findLast((used) => used < row);
  return above === undefined || !isNegative(form.read(placeOf(section, field, above).key));
}

const callsFor = ({ text, hundredths }: ParsedValue, words?: string[]) =>
  words
    ? words.some((word) => foldForSearch(text).includes(foldForSearch(word)))
    : text !== '' && hundredths !== 0n;

/** The fields that a rule reads besides its own. */
export function referencesOfRule(rule: Rule): string[] {
  const wording = ['rule', 'message', 'words', 'answers'];
  const operands = Object.entries(rule).flatMap(([name, value]) => (wording.includes(name) ? [] : value));
  return operands.filter((operand) => typeof operand === 'string');
}

/** What the field's rule has to say. A rule is silent about what it cannot read. */
export function cautionAt(form: FilledForm, place: Place): Problem | undefined {
  const rule = place.field.caution;
  if (!rule || (place.row !== undefined && !form.usedRows(place.section).includes(place.row)))
    return undefined;
  const own = form.read(place.key);
  const other = (reference?: string) => (reference && form.lookUp(reference, place)[0]) || EMPTY;

  switch (rule.rule) {
    case 'interestCap':
      return interestCap(own, other(rule.principal));
    case 'leaveDays':
      return leaveDays(own, other(rule.from), other(rule.to), other(rule.kind));
    case 'breakLength':
      return breakLength(own, other(rule.hours));
    case 'leaveNoticeDay':
      return leaveNoticeDay(own, other(rule.expires), other(rule.granted));
    case 'noticePeriod': {
      const from = other(rule.from).day;
      const short = own.day && from && own.day < addDays(from, rule.days);
      return short && other(rule.unless).text === '' ? cautionOf(rule.message) : undefined;
    }
    case 'endTime': {
      const first = other(rule.firstDay).day;
      const last = other(rule.lastDay).day;
      return first && last && first < last ? undefined : overnightCaution(other(rule.start), own, rule.hours);
    }
    case 'wholeShares':
      return wholeShares(own, form.lookUp(rule.of));
    case 'notNegative':
      return fallsBelowZero(form, place) ? cautionOf(rule.message) : undefined;
    case 'neededWith': {
      const isEmpty = own.text === '' && other(rule.unless).text === '';
      const needed = isEmpty && rule.of.some((reference) => callsFor(other(reference), rule.words));
      const answers = rule.answers?.map((text) => ({ label: text, text }));
      return needed ? { ...cautionOf(rule.message), answers } : undefined;
    }
    case 'agreesWith':
      return disagreement(own, other(rule.of), rule.words);
    case 'earlyEndMark':
      return hasEndMark(own.text) && other(rule.rows).text !== '' ? EARLY_END_MARK : undefined;
    case 'unanswered':
      return own.text === '' ? UNANSWERED : undefined;
  }
}
