import { type FilledForm, fillForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { cellKey, ITEMS, rowsOf } from '@/lib/document/values';
import { type Answer, cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { formatWon, groupDigits } from '@/lib/money/digits';
import { totalBeforeWithholding } from '@/lib/money/withholding';

type Change = Omit<Answer, 'text'>;

/** Puts the difference on the largest row whose unit price can take it in whole won. */
function changeOfPrice({ draft, read }: FilledForm, difference: bigint): Change | undefined {
  const amountOf = (row: number) => Number(read(cellKey(ITEMS, row, 'amount')).hundredths ?? 0n);
  const largestFirst = [...rowsOf(draft.values, ITEMS).keys()].sort((a, b) => amountOf(b) - amountOf(a));
  for (const row of largestFirst) {
    const key = cellKey(ITEMS, row, 'unitPrice');
    const price = read(key).hundredths;
    const quantity = read(cellKey(ITEMS, row, 'quantity')).hundredths;
    if (!price || !quantity || (difference * 100n) % quantity !== 0n) continue;
    const won = price / 100n + (difference * 100n) / quantity;
    if (won > 0n)
      return { label: `품목 ${row + 1} 단가를 ${formatWon(won)}으로`, alsoSets: { [key]: groupDigits(won) } };
  }
  return undefined;
}

/** The agreed take-home amount changes no figure by itself: it says which total gives it, and offers that. */
export function missedNetPay(form: FilledForm): Problem | undefined {
  const { template, draft } = form;
  const { totals, withholding } = form.pricing();
  const { text, hundredths } = readMeaning(form, 'agreedNetPay');
  const rate = readMeaning(form, 'withholdingRate').hundredths ?? 0n;
  if (!withholding || !hundredths || withholding.netPay * 100n === hundredths) return undefined;

  const total = totalBeforeWithholding(hundredths / 100n, rate);
  const fixedTotal = fieldMeaning(template, 'fixedTotal');
  const changes = [
    changeOfPrice(form, total - totals.total),
    fixedTotal && {
      label: `합계를 ${formatWon(total)}으로`,
      alsoSets: { [fixedTotal.key]: groupDigits(total) },
    },
  ];
  const reachesTotal = ({ alsoSets }: Change) =>
    fillForm(template, { ...draft, values: { ...draft.values, ...alsoSets } }).pricing().totals?.total ===
    total;
  return {
    ...cautionOf(`세금을 떼고 ${text}원을 받으려면 합계가 ${formatWon(total)}이어야 합니다.`),
    answers: [
      ...changes.flatMap((change) => (change && reachesTotal(change) ? { ...change, text } : [])),
      { label: '지우기', text: '' },
    ],
  };
}
