import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning, type Place, singleFieldsOf } from '@/lib/document/places';
import { SETTLED, settledIn, splitOf, writeSplit } from '@/lib/document/settled';
import { ITEMS, typedAt } from '@/lib/document/values';
import { type Problem, warningOf } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { MAX_TOTAL } from '@/lib/money/totals';
import type { Values } from '@/types/document';
import type { FormTemplate } from '@/types/template';

const SOURCE_DUE = 'sourceDue';

/** A form of one amount names the fields that hold it in the rule for its VAT. */
const vatRuleOf = (template: FormTemplate) =>
  singleFieldsOf(template).flatMap(({ derive }) => (derive?.op === 'vat' ? derive : []))[0];

/** 복사용지 외 2건 */
export function itemsInBrief(form: FilledForm): string {
  const [first = '', ...others] = form.lookUp(`${ITEMS}.name`).flatMap(({ text }) => text || []);
  return others.length > 0 ? `${first} 외 ${others.length}건` : first;
}

/** The source's figures on a form of one amount, such as 입금표. Undefined if it cannot show them. */
export function slipValuesFor(source: FilledForm, target: FormTemplate): Values | undefined {
  const { of: [amount] = [], exempt, includedIf, unless } = vatRuleOf(target) ?? {};
  const split = splitOf(source);
  if (!split || !amount || !exempt || !includedIf || !unless) return undefined;
  if (split.total <= 0n || split.total > MAX_TOTAL || split.exempt < 0n || split.exempt > split.total)
    return undefined;

  const noVat = source.draft.vatMode === 'none';
  const subject = fieldMeaning(target, 'subject');
  const { due = split.total } = source.pricing();
  return {
    [amount]: groupDigits(split.total),
    [includedIf]: true,
    [unless]: noVat,
    [exempt]: noVat || split.exempt === 0n ? '' : groupDigits(split.exempt),
    [SETTLED]: writeSplit(split),
    ...(subject && !readMeaning(source, 'subject').text && { [subject.key]: itemsInBrief(source) }),
    ...(due > 0n && due !== split.total && { [SOURCE_DUE]: String(due) }),
  };
}

/** The slip starts as its source's total, which is not what was paid if that paper asked for another sum. */
export function dueOfSource(
  { template, draft: { values }, read }: FilledForm,
  { key }: Place,
): Problem | undefined {
  const due = typedAt(values, SOURCE_DUE);
  if (!due || key !== vatRuleOf(template)?.of[0]) return undefined;
  if (read(key).hundredths !== (settledIn(values)?.total ?? 0n) * 100n) return undefined;
  return {
    ...warningOf(`앞 서류의 합계입니다. 그 서류에서 받을 금액은 ${formatWon(due)}이었습니다.`),
    answers: [{ label: formatWon(due), text: groupDigits(due) }],
  };
}
