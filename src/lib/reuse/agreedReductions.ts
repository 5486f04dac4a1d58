import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { typedAt } from '@/lib/document/values';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { divideHalfUp } from '@/lib/money/rounding';
import type { Values } from '@/types/document';
import type { Meaning } from '@/types/template';

/** By reduction, the key that holds its amount and the items' sum as the earlier paper had them. */
const AGREED_KEYS: Partial<Record<Meaning, string>> = {
  discount: 'agreedDiscount',
  fixedTotal: 'agreedTotal',
};

/** An amount in won was agreed for certain rows, and does not follow when a later paper changes them. */
export function agreedReductionsOf(source: FilledForm): Values {
  const { itemsSum } = source.pricing();
  const entries = (['discount', 'fixedTotal'] as const).flatMap((meaning) => {
    const { hundredths } = readMeaning(source, meaning);
    return hundredths && itemsSum ? [[AGREED_KEYS[meaning], `${hundredths / 100n} ${itemsSum}`]] : [];
  });
  return Object.fromEntries(entries);
}

/** Until the amount is retyped or confirmed. More rows leave a discount as it was meant, but not a total. */
export function outgrownReduction(form: FilledForm, meaning: Meaning): Problem | undefined {
  const key = AGREED_KEYS[meaning];
  const stored = key && /^(\d+) (\d+)$/.exec(typedAt(form.draft.values, key));
  if (!key || !stored) return undefined;
  const [agreed = 0n, then = 0n] = stored.slice(1).map((digits) => BigInt(digits));
  const { itemsSum: now } = form.pricing();
  const { text, hundredths } = readMeaning(form, meaning);
  if (now === undefined || hundredths !== agreed * 100n) return undefined;
  if (meaning === 'discount' ? now >= then : now === then) return undefined;

  const scaled = divideHalfUp(agreed * now, then);
  return {
    ...cautionOf(`품목 합계가 ${formatWon(then)}일 때 정한 금액입니다. 지금은 ${formatWon(now)}입니다.`),
    answers: [
      { label: `비율대로 ${formatWon(scaled)}`, text: groupDigits(scaled), alsoSets: { [key]: null } },
      { label: '지우기', text: '' },
      { label: '그대로 두기', text, alsoSets: { [key]: null } },
    ],
  };
}
