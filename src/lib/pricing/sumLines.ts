import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning, singleFieldsOf } from '@/lib/document/places';
import { formatWon } from '@/lib/money/digits';
import type { Meaning } from '@/types/template';

type SumLine = {
  label: string;
  text: string;
  /** What the lines above come to, which is set large and spelled out. */
  result?: { won?: bigint };
  /** The lines below start again from what those down to here come to. */
  endsSum?: boolean;
};

const line = (label: string, won?: bigint): SumLine => ({
  label,
  text: won === undefined ? '—' : formatWon(won),
});
const result = (label: string, won?: bigint): SumLine => ({ ...line(label, won), result: { won } });

function adjustmentLines(form: FilledForm): SumLine[] {
  const { itemsSum, adjustments } = form.pricing();
  if (itemsSum === undefined || adjustments.length === 0) return [];
  const { text, hundredths } = readMeaning(form, 'discountRate');
  const discount = hundredths ? `할인 ${text}%` : '할인';
  return [
    line('품목 합계', itemsSum),
    ...adjustments.map(({ kind, amount }, at) => ({
      ...line(kind === 'discount' ? discount : '단수 조정', amount),
      endsSum: at === adjustments.length - 1,
    })),
  ];
}

function vatLines({ draft, pricing }: FilledForm): SumLine[] {
  if (draft.vatMode === 'none') return [];
  const { subtotals, totals } = pricing();
  const supply = subtotals?.exempt
    ? [line('과세 공급가액', subtotals.taxed.supply), line('면세 공급가액', subtotals.exempt)]
    : [line('공급가액', totals?.supply)];
  return [...supply, line('부가세', totals?.vat)];
}

function withholdingLines(form: FilledForm, isLast: boolean): SumLine[] {
  const { withholding } = form.pricing();
  if (!withholding) return [];
  return [
    line(`소득세 ${readMeaning(form, 'withholdingRate').text}%`, -withholding.incomeTax),
    line('지방소득세', -withholding.localTax),
    (isLast ? result : line)('실지급액', withholding.netPay),
  ];
}

/** Under the names that the form has for them: 전월 미수금 or 전잔금, 청구금액 or 잔액. */
function settlementLines(form: FilledForm): SumLine[] {
  const { template } = form;
  const signed = (meaning: Meaning, sign: bigint) => {
    const { hundredths, unreadable } = readMeaning(form, meaning);
    const label = fieldMeaning(template, meaning)?.label ?? '';
    return hundredths || unreadable ? [line(label, hundredths && (sign * hundredths) / 100n)] : [];
  };
  const lines = [...signed('owedBefore', 1n), ...signed('received', -1n)];
  if (lines.length === 0) return [];
  const due = singleFieldsOf(template).find(
    ({ derive }) => derive?.op === 'sum' && derive.of.includes('totals.due'),
  );
  return [...lines, result(due?.label ?? '받을 금액', form.pricing().due)];
}

const known = new WeakMap<FilledForm, SumLine[]>();

/** A paper's figures as they read down, from the items' sum to the amount due. Only those that it uses. */
export function sumLinesOf(form: FilledForm): SumLine[] {
  const remembered = known.get(form);
  if (remembered) return remembered;
  const settlement = settlementLines(form);
  const lines = [
    ...adjustmentLines(form),
    ...vatLines(form),
    result('합계금액', form.pricing().totals?.total),
    ...withholdingLines(form, settlement.length === 0),
    ...settlement,
  ];
  known.set(form, lines);
  return lines;
}
