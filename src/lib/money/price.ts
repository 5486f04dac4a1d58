import type { VatMode } from '@/types/template';

import { divideHalfUp, percentOf } from './rounding';
import { addTotals, addUp, stepBetween, type Totals, totalsOf } from './totals';

/** Totals with the part of the supply that bears no VAT. */
export type Split = Totals & { exempt: bigint };

/**
 * An amount on the paper's VAT basis, negative for a return; or the figures of another paper, which are
 * added in and never worked out again.
 */
export type Line = { amount: bigint; taxFree?: boolean } | { settled: Split };

/** A rate is in hundredths of a percent. */
export type Reductions = {
  discount?: { won: bigint } | { rate: bigint };
  total?: { cutBelow: bigint } | { fixedAt: bigint };
};

/** `amount` is on the paper's VAT basis, as a unit price is, and `share` is the row's part of the totals. */
export type PricedRow = { amount: bigint; share: Split };

export type Adjustment = PricedRow & { kind: 'discount' | 'rounding' };

/** The taxed and the tax-free side of a paper. */
type Parts = { taxed: Totals; exempt: bigint };

export type Priced = {
  lines: PricedRow[];
  /** The lines' amounts added up, before any adjustment. */
  itemsSum: bigint;
  /** The grand total after the discount, before 절사 or a fixed total. */
  totalBeforeRounding: bigint;
  adjustments: Adjustment[];
  /** After the adjustments. */
  subtotals: Parts;
  totals: Totals;
  /** A reduction that asks for more than there is. The figures are then not to be shown as totals. */
  fault?: 'discountTooLarge' | 'fixedTotalTooLarge';
};

const wholeOf = ({ taxed, exempt }: Parts): Split => ({
  ...addTotals([taxed, totalsOf(exempt, 'none')]),
  exempt,
});

const partsOf = (splits: Split[]): Parts => {
  const exempt = addUp(splits.map((split) => split.exempt));
  return { taxed: stepBetween(totalsOf(exempt, 'none'), addTotals(splits)), exempt };
};

export const isTaxFree = ({ exempt, supply, vat }: Split) => exempt !== 0n && exempt === supply && vat === 0n;

/** What the figures come to in the terms that the paper's unit prices are in. */
export const amountOn = ({ supply, total }: Totals, mode: VatMode) => (mode === 'separate' ? supply : total);

/** VAT is due on the sum, so a row takes the step between two running totals; row by row would not add up. */
function priceLines(lines: readonly Line[], mode: VatMode): PricedRow[] {
  let taxedSum = 0n;
  return lines.map((line) => {
    if ('settled' in line) return { amount: amountOn(line.settled, mode), share: line.settled };
    const { amount, taxFree } = line;
    if (taxFree && mode !== 'none') return { amount, share: { ...totalsOf(amount, 'none'), exempt: amount } };
    const before = totalsOf(taxedSum, mode);
    taxedSum += amount;
    return { amount, share: { ...stepBetween(before, totalsOf(taxedSum, mode)), exempt: 0n } };
  });
}

/** Takes `off` from the two parts in proportion, and applies the VAT rule of `basis` to what is left. */
function reduce({ taxed, exempt }: Parts, off: bigint, basis: VatMode): Parts {
  const taxedAmount = amountOn(taxed, basis);
  const whole = taxedAmount + exempt;
  const exemptShare = whole === 0n ? 0n : divideHalfUp(off * exempt, whole);
  return { taxed: totalsOf(taxedAmount - (off - exemptShare), basis), exempt: exempt - exemptShare };
}

/** Lines, then the discount, then 절사 or a fixed total. The shares of all rows add up to the totals. */
export function price(lines: readonly Line[], mode: VatMode, { discount, total }: Reductions = {}): Priced {
  const priced = priceLines(lines, mode);
  const itemsSum = addUp(priced.map(({ amount }) => amount));
  const adjustments: Adjustment[] = [];
  let parts = partsOf(priced.map(({ share }) => share));
  let fault: Priced['fault'];

  function adjust(kind: Adjustment['kind'], off: bigint, basis: VatMode) {
    if (off === 0n) return;
    const before = wholeOf(parts);
    parts = reduce(parts, off, basis);
    const share = { ...stepBetween(before, wholeOf(parts)), exempt: parts.exempt - before.exempt };
    adjustments.push({ kind, amount: amountOn(share, mode), share });
  }

  if (discount) {
    if ('won' in discount && discount.won > 0n && discount.won > itemsSum) fault = 'discountTooLarge';
    adjust('discount', 'won' in discount ? discount.won : percentOf(itemsSum, discount.rate), mode);
  }
  const reached = wholeOf(parts).total;
  if (total && !fault) {
    if ('fixedAt' in total && total.fixedAt > reached) fault = 'fixedTotalTooLarge';
    // Adding a tenth to a whole supply skips one total in eleven, so a fixed total is split as one with VAT in it.
    else {
      const off = 'fixedAt' in total ? reached - total.fixedAt : reached % total.cutBelow;
      adjust('rounding', off, mode === 'none' ? 'none' : 'included');
    }
  }

  const { exempt: _, ...totals } = wholeOf(parts);
  return {
    lines: priced,
    itemsSum,
    totalBeforeRounding: reached,
    adjustments,
    subtotals: parts,
    totals,
    fault,
  };
}
