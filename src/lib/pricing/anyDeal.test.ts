import { filled, seedOf } from '@test/logic/forms';
import { holds } from '@test/logic/holds';
import { type Deal, priceByHand } from '@test/logic/priceByHand';
import * as fc from 'fast-check';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { indexDocument } from '@/lib/document/indexDocument';
import { SETTLED } from '@/lib/document/settled';
import { fromStored, toStored } from '@/lib/document/storedDocument';
import { amountInWords } from '@/lib/money/amountInWords';
import { layOutPages } from '@/lib/page/layOutPages';
import { canCarryOver, carryOver } from '@/lib/reuse/carryOver';
import { copyDraft } from '@/lib/reuse/copyDraft';
import { templateFor } from '@/lib/workspace/formOf';

import { sumLinesOf } from './sumLines';
import { layoutFaults } from '../../../scripts/samples/layoutFaults';
import { printedText, textsOn } from '../../../scripts/samples/printedText';

const CUTS: Record<number, string> = { 100: '백', 1000: '천', 10_000: '만' };
const sometimes = <Value>(some: fc.Arbitrary<Value>) => fc.option(some, { nil: undefined, freq: 3 });
const upTo = (most: number) => fc.noBias(fc.nat(most));

const anyDeal: fc.Arbitrary<Deal> = fc
  .record({
    mode: fc.constantFrom('separate', 'included', 'none'),
    rows: fc.array(
      fc.record({
        hundredths: upTo(2000),
        unitPrice: fc.oneof(fc.nat(20), upTo(300_000)),
        taxFree: fc.boolean(),
        returned: fc.constantFrom(false, false, false, true),
      }),
      { minLength: 1, maxLength: 5 },
    ),
    statements: fc.array(fc.tuple(upTo(500_000), fc.constantFrom(0, 0, 76_001)), { maxLength: 2 }),
    discount: sometimes(fc.oneof(fc.record({ won: upTo(200_000) }), fc.record({ percent: fc.nat(100) }))),
    total: sometimes(
      fc.oneof(
        fc.record({ cutBelow: fc.constantFrom(100, 1000, 10_000) }),
        fc.record({ fixedAt: upTo(500_000) }),
      ),
    ),
    withholdingPercent: sometimes(fc.constantFrom(2, 3, 8)),
    owedBefore: fc.constantFrom(0, 100_000, -4300),
    received: fc.constantFrom(0, 80_000),
  })
  .map(({ statements, withholdingPercent, ...deal }) => ({
    ...deal,
    statements:
      deal.mode === 'none'
        ? []
        : statements.map(([taxed, exempt]) => [taxed, Math.floor(taxed / 10), exempt]),
    withholdingPercent: deal.mode === 'none' ? withholdingPercent : undefined,
  }));

function invoiceFor({
  mode,
  rows,
  statements,
  discount,
  total,
  withholdingPercent,
  ...deal
}: Deal): FilledForm {
  const items = [
    ...rows.map(({ hundredths, unitPrice, ...ticks }) => ({
      ...ticks,
      name: '부품',
      quantity: (hundredths / 100).toFixed(2),
      unitPrice: String(unitPrice),
    })),
    ...statements.map(([taxed, vat, exempt]) => ({
      name: '명세서',
      [SETTLED]: `${taxed + exempt} ${vat} ${exempt}`,
    })),
  ];
  const typing = {
    items,
    ...(discount && ('won' in discount ? { discount: discount.won } : { discountRate: discount.percent })),
    ...(total &&
      ('fixedAt' in total
        ? { fixedTotal: total.fixedAt }
        : { cutBelow: `${CUTS[total.cutBelow]} 원 미만 절사` })),
    ...(withholdingPercent && { withholds: true, withholdingRate: withholdingPercent }),
    arrears: deal.owedBefore || '',
    received: deal.received || '',
  };
  return filled('invoice', typing, mode);
}

const carried = (source: FilledForm, id: string) =>
  fillForm(templateFor(id), carryOver(source, templateFor(id), seedOf()));
const numberIn = (text = '') => Number(text.replace(/[,원]|면세/g, ''));

test('any mix has the figures that are worked out by hand, in the editor, the list and the page', () =>
  holds(
    fc.property(anyDeal, (deal) => {
      const form = invoiceFor(deal);
      const expected = priceByHand(deal);
      const { totals, subtotals, due } = form.pricing();
      if (!expected)
        return expect([totals, due, indexDocument(form).total]).toEqual([undefined, undefined, null]);
      const { supply, exempt, vat, total } = expected;
      expect([totals?.supply, subtotals?.exempt, totals?.vat, totals?.total, due].map(Number)).toEqual([
        supply,
        exempt,
        vat,
        total,
        expected.due,
      ]);
      if (deal.total && 'fixedAt' in deal.total) expect(total).toBe(deal.total.fixedAt);
      expect(numberIn(sumLinesOf(form).at(-1)?.text)).toBe(expected.due);
      expect(indexDocument(form).total).toBe(String(expected.due));
      expect(printedText(form)).toContain(amountInWords(BigInt(expected.due)));
    }),
    200,
  ));

/** The figures under a heading, down to the sum row, as a reader finds them: by where they stand. */
function columnUnder(form: FilledForm, heading: string) {
  const texts = layOutPages(form).sheets.flatMap(textsOn);
  const top = texts.findIndex(({ text }) => text === heading);
  const sumRow = texts.findIndex(({ text }, at) => at > top && text === '합계');
  const cells = texts.slice(top, sumRow + 3).filter(({ text }) => /^(-?[\d,]+|면세)$/.test(text));
  const edgeOf = ({ x, width }: (typeof texts)[number]) => Math.round(x + width);
  const edge = Math.min(
    ...cells.map(edgeOf).filter((right) => right > texts[top]!.x + texts[top]!.width / 2),
  );
  const figures = cells
    .filter((cell) => Math.abs(edgeOf(cell) - edge) <= 1)
    .map(({ text }) => numberIn(text));
  const sum = figures.pop();
  const subtotals = texts.some(({ text }) => text === '면세 소계') ? figures.splice(-2) : figures;
  return { sum, added: [figures, subtotals].map((some) => some.reduce((a, b) => a + b, 0)) };
}

test('on each of the four papers every column, and its subtotals, add up to the printed sum', () =>
  holds(
    fc.property(
      anyDeal,
      fc.constantFrom('quotation', 'transaction-statement', 'simple-receipt', 'invoice'),
      (deal, id) => {
        const expected = priceByHand(deal);
        fc.pre(expected !== undefined);
        const form = carried(invoiceFor(deal), id);
        const untaxed = deal.mode === 'none' ? '금액' : undefined;
        const whole = id === 'simple-receipt' ? '공급대가' : untaxed;
        const columns = whole
          ? { [whole]: expected.total }
          : { 공급가액: expected.supply, 세액: expected.vat };
        for (const [heading, sum] of Object.entries(columns))
          expect(columnUnder(form, heading)).toEqual({ sum, added: [sum, sum] });
        expect(layoutFaults(layOutPages(form))).toEqual([]);
      },
    ),
    100,
  ));

test('storing, copying and carrying over keep every figure', () =>
  holds(
    fc.property(
      anyDeal,
      fc.subarray(['delivery-note', 'transaction-statement', 'simple-receipt', 'supply-contract']),
      (deal, between) => {
        const first = invoiceFor(deal);
        const copy = fillForm(first.template, copyDraft(first, 'copy', seedOf().now));
        const reopened = fillForm(first.template, fromStored(toStored(copy)));
        // A contract is signed before anything is paid, so it passes no payment on.
        const { due, ...figures } = first.pricing();
        const last = [...between, 'invoice'].reduce(carried, reopened);
        expect(last.pricing()).toMatchObject(figures);
        if (!between.includes('supply-contract')) expect(last.pricing().due).toBe(due);

        if (!canCarryOver(first, templateFor('payment-slip'))) return;
        const { read } = carried(first, 'payment-slip');
        const { supply, vat, total } = priceByHand(deal)!;
        expect(['net', 'vat', 'total'].map((key) => numberIn(read(key).text))).toEqual([supply, vat, total]);
      },
    ),
  ));
