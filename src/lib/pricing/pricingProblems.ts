import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning, locate, type Place } from '@/lib/document/places';
import { cellKey, ITEMS, typedAt } from '@/lib/document/values';
import { type Answer, cautionOf, errorOf, type Problem, warningOf } from '@/lib/fields/parsedValue';
import { readNumber } from '@/lib/fields/readNumber';
import { formatHundredths } from '@/lib/money/digits';
import { taxUnlikeIssuer } from '@/lib/profile/ownName';
import { outgrownReduction } from '@/lib/reuse/agreedReductions';
import { doubtAboutSlip } from '@/lib/reuse/paymentSlip';
import type { Meaning } from '@/types/template';

import { missedNetPay } from './agreedNetPay';
import { fixedTotalProblem } from './fixedTotalProblem';
import type { Refusal } from './priceItems';

/** The refusals that are said in fixed words, and the field that each is said beside. */
const REFUSALS: Partial<Record<Refusal | 'priced' | 'empty', { beside: Meaning; message: string }>> = {
  discountTooLarge: { beside: 'discount', message: '할인이 품목 금액의 합보다 큽니다.' },
  twoDiscounts: { beside: 'discountRate', message: '할인 금액과 할인율 가운데 하나만 쓸 수 있습니다.' },
  withholdsWithVat: { beside: 'withholds', message: '원천징수는 부가세가 없는 서류에만 쓸 수 있습니다.' },
  noWithholdingRate: { beside: 'withholdingRate', message: '소득세율을 입력해 주십시오.' },
};

const keyOf = ({ template }: FilledForm, meaning: Meaning) => fieldMeaning(template, meaning)?.key ?? '';

function returnOffer(form: FilledForm, { key, field, section, row }: Place): Problem | undefined {
  if (section.repeat?.key !== ITEMS || row === undefined) return undefined;
  const returned = cellKey(ITEMS, row, 'returned');
  if (!['quantity', 'unitPrice'].includes(field.key) || !locate(form.template, returned)) return undefined;
  const unit = form.read(cellKey(ITEMS, row, 'unit')).text;
  const { hundredths = 0n } = readNumber(typedAt(form.draft.values, key), { ...field, unit, signed: true });
  if (hundredths >= 0n) return undefined;
  return {
    ...errorOf('돌려받은 품목은 반품으로, 깎아 준 금액은 금액 조정에 입력해 주십시오.'),
    answers: [
      { label: '반품으로 입력', text: formatHundredths(-hundredths), alsoSets: { [returned]: true } },
    ],
  };
}

function rateOffer(form: FilledForm, { key, field }: Place): Problem | undefined {
  const rateField = field.meaning === 'discount' && fieldMeaning(form.template, 'discountRate');
  const typed = typedAt(form.draft.values, key);
  if (!rateField || !/[%％]/.test(typed)) return undefined;
  const { text, unreadable } = readNumber(typed, rateField);
  const { problem } = form.read(key);
  const answer = { label: `할인율 ${text}%로 입력`, text: '', alsoSets: { [rateField.key]: text } };
  return unreadable || !problem ? undefined : { ...problem, answers: [answer] };
}

/** For an unreadable text that belongs in another field: a minus is a return, and 10% a rate. */
export const misplacedFigure = (form: FilledForm, place: Place): Problem | undefined =>
  returnOffer(form, place) ?? rateOffer(form, place);

function eitherDiscount(form: FilledForm): Answer[] {
  const won = readMeaning(form, 'discount').text;
  const rate = readMeaning(form, 'discountRate').text;
  return [
    { label: `${rate}%만 할인`, text: rate, alsoSets: { [keyOf(form, 'discount')]: '' } },
    { label: `${won}원만 할인`, text: '' },
  ];
}

/** 3.3 and 8.8 are what people call the two taxes together. */
function combinedRate(form: FilledForm): Problem | undefined {
  const { text, hundredths } = readMeaning(form, 'withholdingRate');
  if (!hundredths || hundredths % 110n !== 0n) return undefined;
  const own = formatHundredths((hundredths * 10n) / 11n);
  return {
    ...cautionOf(`지방소득세는 따로 더합니다. 모두 ${text}%를 떼려면 ${own}%로 입력해 주십시오.`),
    answers: [{ label: `${own}%`, text: own }],
  };
}

/** What is wrong with a readable value in the light of the paper's figures. */
export function pricingProblemAt(form: FilledForm, place: Place): Problem | undefined {
  const { meaning } = place.field;
  if (!meaning) return doubtAboutSlip(form, place) ?? taxUnlikeIssuer(form, place);
  const { state } = form.pricing();
  const refusal = REFUSALS[state];
  if (refusal?.beside === meaning)
    return {
      ...errorOf(refusal.message),
      ...(state === 'twoDiscounts' && { answers: eitherDiscount(form) }),
    };
  if (meaning === 'withholds') return taxUnlikeIssuer(form, place);
  if (meaning === 'agreedNetPay') return missedNetPay(form);
  if (meaning === 'cutBelow' && form.read(place.key).text && readMeaning(form, 'fixedTotal').text)
    return warningOf('맞출 합계가 있어 절사는 하지 않습니다.');
  if (meaning === 'fixedTotal') return fixedTotalProblem(form);
  if (meaning === 'discount') return outgrownReduction(form, meaning);
  return meaning === 'withholdingRate' ? combinedRate(form) : undefined;
}

const WHY_NO_TOTAL: Record<Refusal, string> = {
  unreadable: '읽을 수 없는 수량, 단가나 조정 금액이 있어',
  discountTooLarge: '할인이 품목 금액의 합보다 커서',
  twoDiscounts: '할인 금액과 할인율이 모두 적혀 있어',
  fixedTotalTooLarge: '맞출 합계가 조정하기 전의 합계보다 커서',
  withholdsWithVat: '부가세가 있는 서류에 원천징수가 켜져 있어',
  noWithholdingRate: '소득세율이 비어 있어',
  settledWithVat: '부가세가 있는 서류를 묶었는데 부가세 없음으로 되어 있어',
};

/** Empty for a paper that has a total, or no prices yet. */
export function whyNoTotal(form: FilledForm): string {
  const { state } = form.pricing();
  return state === 'priced' || state === 'empty' ? '' : `${WHY_NO_TOTAL[state]} 합계를 계산하지 않았습니다.`;
}
