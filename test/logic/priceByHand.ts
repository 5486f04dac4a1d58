// The rules of docs/money.md in plain numbers, sharing no code with the app. Exact for the small figures of a test.
import type { VatMode } from '@/types/template';

type Row = { hundredths: number; unitPrice: number; taxFree: boolean; returned: boolean };
/** Another paper's taxed supply, its VAT and its tax-free supply. */
type Statement = [taxed: number, vat: number, exempt: number];

export type Deal = {
  mode: VatMode;
  rows: Row[];
  statements: Statement[];
  discount?: { won: number } | { percent: number };
  total?: { cutBelow: number } | { fixedAt: number };
  withholdingPercent?: number;
  owedBefore: number;
  received: number;
};

const mirrored = (round: (value: number) => number) => (value: number) =>
  value < 0 ? 0 - round(-value) : round(value) + 0;
const halfUp = mirrored(Math.round);
const down = mirrored(Math.floor);
const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);

function taxOn(amount: number, mode: VatMode): [supply: number, vat: number] {
  if (mode === 'included') return [halfUp((amount * 10) / 11), amount - halfUp((amount * 10) / 11)];
  return [amount, mode === 'separate' ? down(amount / 10) : 0];
}

/** Undefined where there is to be no total. */
export function priceByHand({ mode, rows, statements, discount, total: target, ...payment }: Deal) {
  const amountOf = (row: Row) => halfUp((row.hundredths * row.unitPrice) / 100) * (row.returned ? -1 : 1);
  const isExempt = (row: Row) => row.taxFree && mode !== 'none';
  let exempt = sum([...rows.filter(isExempt).map(amountOf), ...statements.map((figures) => figures[2])]);
  let [taxed, vat] = taxOn(sum(rows.filter((row) => !isExempt(row)).map(amountOf)), mode);
  taxed += sum(statements.map((figures) => figures[0]));
  vat += sum(statements.map((figures) => figures[1]));

  function takeOff(off: number, basis: VatMode) {
    if (off === 0) return;
    const before = basis === 'separate' ? taxed : taxed + vat;
    const exemptOff = halfUp((off * exempt) / (before + exempt));
    exempt -= exemptOff;
    [taxed, vat] = taxOn(before - off + exemptOff, basis);
  }

  const items = taxed + exempt + (mode === 'separate' ? 0 : vat);
  if (discount && 'won' in discount && discount.won > Math.max(items, 0)) return undefined;
  if (discount) takeOff('won' in discount ? discount.won : halfUp((items * discount.percent) / 100), mode);
  const reached = taxed + exempt + vat;
  if (target) {
    const goal = 'fixedAt' in target ? target.fixedAt : down(reached / target.cutBelow) * target.cutBelow;
    if ('fixedAt' in target && goal > reached) return undefined;
    takeOff(reached - goal, mode === 'none' ? 'none' : 'included');
  }

  const total = taxed + exempt + vat;
  const incomeTax = down((total * (payment.withholdingPercent ?? 0)) / 1000) * 10;
  const netPay = total - incomeTax - down(incomeTax / 100) * 10;
  return {
    supply: taxed + exempt,
    exempt,
    vat,
    total,
    netPay,
    due: netPay + payment.owedBefore - payment.received,
  };
}
