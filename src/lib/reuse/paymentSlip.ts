import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning, type Place, singleFieldsOf } from '@/lib/document/places';
import { SETTLED, settledIn, splitOf, writeSplit } from '@/lib/document/settled';
import { ITEMS, typedAt } from '@/lib/document/values';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { MAX_TOTAL } from '@/lib/money/totals';
import { headlineOf } from '@/lib/pricing/headline';
import type { Values } from '@/types/document';
import type { FormTemplate, Meaning } from '@/types/template';

const SOURCE_DUE = 'sourceDue';

/** What stands between a slip's total and the money that came in. */
const ADDED_OR_TAKEN: Meaning[] = ['withheld', 'owedBefore', 'received'];

const valuesByMeaning = (template: FormTemplate, meanings: Meaning[], text: string): Values =>
  Object.fromEntries(
    meanings.flatMap((meaning) => fieldMeaning(template, meaning) ?? []).map(({ key }) => [key, text]),
  );

/** A form of one amount names the fields that hold it in the rule for its VAT. */
const vatRuleOf = (template: FormTemplate) =>
  singleFieldsOf(template).flatMap(({ derive }) => (derive?.op === 'vat' ? derive : []))[0];

/** A bundle's line is a brief itself. */
const AND_OTHERS = / 외 (\d+)건$/;

/** 복사용지 외 2건 */
export function itemsInBrief(form: FilledForm): string {
  const names = form.lookUp(`${ITEMS}.name`).flatMap(({ text }) => text || []);
  const count = names.reduce((sum, name) => sum + 1 + Number(AND_OTHERS.exec(name)?.[1] ?? 0), 0);
  const first = names[0]?.replace(AND_OTHERS, '') ?? '';
  return count > 1 ? `${first} 외 ${count - 1}건` : first;
}

/** The source's figures on a form of one amount, such as 입금표. Undefined if it cannot show them. */
export function slipValuesFor(source: FilledForm, target: FormTemplate): Values | undefined {
  const { of: [amount] = [], exempt, includedIf, unless } = vatRuleOf(target) ?? {};
  const split = splitOf(source);
  if (!split || !amount || !exempt || !includedIf || !unless) return undefined;
  if (split.total <= 0n || split.total > MAX_TOTAL || split.exempt < 0n || split.exempt > split.total)
    return undefined;

  const noVat = source.draft.vatMode === 'none';
  const { due = split.total, withholding } = source.pricing();
  const netPay = withholding?.netPay ?? split.total;
  // A 청구서 asks for its amount due. The balance of another paper is only offered.
  const paysDue = due > 0n && headlineOf(source).won === due;
  const setMeaning = (meaning: Meaning, text: string) => valuesByMeaning(target, [meaning], text);
  return {
    [amount]: groupDigits(split.total),
    [includedIf]: true,
    [unless]: noVat,
    [exempt]: noVat || split.exempt === 0n ? '' : groupDigits(split.exempt),
    [SETTLED]: writeSplit(split),
    ...(!readMeaning(source, 'subject').text && setMeaning('subject', itemsInBrief(source))),
    ...(netPay < split.total && setMeaning('withheld', groupDigits(split.total - netPay))),
    ...(!paysDue && valuesByMeaning(target, ['owedBefore', 'received'], '')),
    ...(!paysDue && due > 0n && due !== netPay && { [SOURCE_DUE]: String(due) }),
  };
}

/** Where the amount of a slip that was made from another paper may not be the money that came in. */
export function doubtAboutSlip(form: FilledForm, { key }: Place): Problem | undefined {
  const { template, draft, read } = form;
  const settled = settledIn(draft.values);
  const { text, hundredths } = read(key);
  if (!settled || !text || key !== vatRuleOf(template)?.of[0]) return undefined;

  if (hundredths === settled.total * 100n) {
    const due = typedAt(draft.values, SOURCE_DUE);
    if (!due) return undefined;
    return {
      ...cautionOf(`앞 서류의 합계입니다. 그 서류에서 받을 금액은 ${formatWon(due)}이었습니다.`),
      answers: [{ label: formatWon(due), text: groupDigits(due) }],
    };
  }

  const filled = ADDED_OR_TAKEN.filter((meaning) => readMeaning(form, meaning).hundredths);
  if (filled.length === 0) return undefined;
  const labels = filled.map((meaning) => fieldMeaning(template, meaning)?.label).join(', ');
  return {
    ...cautionOf(`${labels} 칸이 채워져 있어 입금액은 이 금액과 다르게 나옵니다.`),
    answers: [{ label: '이 금액을 그대로 받음', text, alsoSets: valuesByMeaning(template, filled, '') }],
  };
}
