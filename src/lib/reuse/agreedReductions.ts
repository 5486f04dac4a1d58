import { type FilledForm, fillForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { divideHalfUp } from '@/lib/money/rounding';
import type { Draft, Values } from '@/types/document';

/** By reduction, the key that holds its amount and the items' sum that it was agreed for. */
const AGREED_KEYS = { discount: 'agreedDiscount', fixedTotal: 'agreedTotal' } as const;

type Reduction = keyof typeof AGREED_KEYS;

const IN_WON = Object.keys(AGREED_KEYS) as Reduction[];

function agreementOn(form: FilledForm, reduction: Reduction): Values {
  const { hundredths } = readMeaning(form, reduction);
  const itemsSum = hundredths && form.pricing().itemsSum;
  return hundredths && itemsSum ? { [AGREED_KEYS[reduction]]: `${hundredths / 100n} ${itemsSum}` } : {};
}

/** An amount in won was agreed for certain rows, and does not follow when they change. */
export const agreedReductionsOf = (source: FilledForm): Values => ({
  ...agreementOn(source, 'discount'),
  ...agreementOn(source, 'fixedTotal'),
});

/** An edited draft, in which an amount holds for the rows that it was typed for, or else that it was opened with. */
export function withAgreedReductions(edited: Draft, before: FilledForm, isFirstEdit: boolean): Draft {
  const { template } = before;
  let { values } = edited;
  for (const reduction of IN_WON) {
    const key = fieldMeaning(template, reduction)?.key;
    if (!key) continue;
    if (typedAt(values, key) !== typedAt(before.draft.values, key))
      values = { ...values, ...agreementOn(fillForm(template, edited), reduction) };
    else if (isFirstEdit && !outgrownReduction(before, reduction))
      values = { ...values, ...agreementOn(before, reduction) };
  }
  return { ...edited, values };
}

/** Until the amount is retyped or confirmed. More rows leave a discount as it was meant, but not a total. */
export function outgrownReduction(form: FilledForm, reduction: Reduction): Problem | undefined {
  const stored = /^(\d+) (\d+)$/.exec(typedAt(form.draft.values, AGREED_KEYS[reduction]));
  if (!stored) return undefined;
  const [agreed = 0n, then = 0n] = stored.slice(1).map((digits) => BigInt(digits));
  const { itemsSum: now } = form.pricing();
  const { text, hundredths } = readMeaning(form, reduction);
  if (now === undefined || hundredths !== agreed * 100n) return undefined;
  if (reduction === 'discount' ? now >= then : now === then) return undefined;

  const scaled = divideHalfUp(agreed * now, then);
  return {
    ...cautionOf(`품목 합계가 ${formatWon(then)}일 때 정한 금액입니다. 지금은 ${formatWon(now)}입니다.`),
    answers: [
      { label: `비율대로 ${formatWon(scaled)}`, text: groupDigits(scaled) },
      { label: '지우기', text: '' },
      { label: '그대로 두기', text, alsoSets: agreementOn(form, reduction) },
    ],
  };
}
