import type { FilledForm } from '@/lib/document/fillForm';
import { fieldMeaning, repeatingSection } from '@/lib/document/places';
import { settledIn } from '@/lib/document/settled';
import { cellKey, ITEMS } from '@/lib/document/values';
import { EMPTY, type ParsedValue, UNKNOWN } from '@/lib/fields/parsedValue';
import { parsedNumber } from '@/lib/fields/readNumber';
import { type Line, price, type Priced, type PricedRow, type Reductions } from '@/lib/money/price';
import { type Withholding, withholdingOn } from '@/lib/money/withholding';
import type { FieldDef, Meaning } from '@/types/template';

/** The options of a choice with the meaning `cutBelow`. */
const CUTS = new Map([
  ['백 원 미만 절사', 100n],
  ['천 원 미만 절사', 1000n],
  ['만 원 미만 절사', 10_000n],
]);

/** The fields that change the total. */
export const REDUCTIONS = ['discount', 'discountRate', 'cutBelow', 'fixedTotal'] as const;
/** With those that only change what is paid of it. */
const ADJUSTMENTS: readonly Meaning[] = [...REDUCTIONS, 'withholds', 'withholdingRate'];

export const isAdjustment = ({ meaning }: FieldDef) => meaning !== undefined && ADJUSTMENTS.includes(meaning);

/** Why a paper with prices has no total. */
export type Refusal =
  | NonNullable<Priced['fault']>
  | 'unreadable'
  | 'twoDiscounts'
  | 'withholdsWithVat'
  | 'noWithholdingRate'
  | 'settledWithVat';

export type Pricing = Pick<Priced, 'adjustments' | 'totalBeforeRounding'> & {
  /** One for each used row; undefined while it has no amount. */
  lines: (PricedRow | undefined)[];
  /** Less withholding and what was received, plus what was owed before. Undefined if any of it is in doubt. */
  due?: bigint;
} & (
    | ({ state: 'priced'; withholding?: Withholding } & Pick<Priced, 'itemsSum' | 'subtotals' | 'totals'>)
    | {
        state: 'empty' | Refusal;
        itemsSum?: undefined;
        subtotals?: undefined;
        totals?: undefined;
        withholding?: undefined;
      }
  );

type Readable = Pick<FilledForm, 'template' | 'draft' | 'read' | 'usedRows'>;
type ReadMeaning = (meaning: Meaning) => ParsedValue;

const wonOf = ({ hundredths }: ParsedValue) => (hundredths === undefined ? undefined : hundredths / 100n);

function lineAt({ draft, read }: Readable, row: number): Line | undefined {
  const settled = settledIn(draft.values, row);
  if (settled) return { settled };
  const amount = wonOf(read(cellKey(ITEMS, row, 'amount')));
  return amount === undefined
    ? undefined
    : { amount, taxFree: read(cellKey(ITEMS, row, 'taxFree')).text !== '' };
}

/** A fixed total says exactly what it is to be, so it goes before 절사. */
function reductionsOf(of: ReadMeaning): Reductions {
  const won = wonOf(of('discount'));
  const rate = of('discountRate').hundredths;
  const fixedAt = wonOf(of('fixedTotal'));
  const cutBelow = CUTS.get(of('cutBelow').text);
  const reductions: Reductions = {};
  if (won) reductions.discount = { won };
  else if (rate) reductions.discount = { rate };
  if (fixedAt !== undefined) reductions.total = { fixedAt };
  else if (cutBelow) reductions.total = { cutBelow };
  return reductions;
}

function dueOn(payable: bigint | undefined, of: ReadMeaning): bigint | undefined {
  const before = of('owedBefore');
  const received = of('received');
  if (before.unreadable || received.unreadable) return undefined;
  if (payable === undefined && !before.text && !received.text) return undefined;
  return (payable ?? 0n) + (wonOf(before) ?? 0n) - (wonOf(received) ?? 0n);
}

/** The one source of a document's figures. With any doubtful one there are no totals, rather than wrong ones. */
export function priceItems(form: Readable): Pricing {
  const { template, draft, read } = form;
  const of: ReadMeaning = (meaning) => read(fieldMeaning(template, meaning)?.key ?? '');
  const section = repeatingSection(template, ITEMS);
  const rows = section ? form.usedRows(section) : [];
  const found = rows.map((row) => lineAt(form, row));
  const reductions = reductionsOf(of);
  const { fault, ...priced } = price(
    found.map((line) => line ?? { amount: 0n }),
    draft.vatMode,
    reductions,
  );
  const { totalBeforeRounding } = priced;
  const lines = priced.lines.map((line, at) => found[at] && line);

  const withholds = of('withholds').text !== '';
  const rate = of('withholdingRate').hundredths;
  const inputs = [...rows.map((row) => read(cellKey(ITEMS, row, 'amount'))), ...ADJUSTMENTS.map(of)];
  function findRefusal(): Refusal | undefined {
    if (inputs.some(({ unreadable }) => unreadable)) return 'unreadable';
    if (of('discount').hundredths && of('discountRate').hundredths) return 'twoDiscounts';
    if (fault) return fault;
    if (draft.vatMode === 'none' && priced.lines.some(({ share }) => share.vat !== 0n))
      return 'settledWithVat';
    if (withholds && draft.vatMode !== 'none') return 'withholdsWithVat';
    if (withholds && rate === undefined) return 'noWithholdingRate';
    return undefined;
  }
  const refusal = findRefusal();
  if (refusal) {
    // A discount in won is known without the rest.
    const adjustments = priced.adjustments.filter(
      ({ kind }) => kind === 'discount' && of('discount').hundredths,
    );
    return { state: refusal, lines, adjustments, totalBeforeRounding };
  }
  if (!lines.some(Boolean))
    return { state: 'empty', lines, adjustments: [], totalBeforeRounding, due: dueOn(undefined, of) };

  const withholding = withholds && rate !== undefined ? withholdingOn(priced.totals.total, rate) : undefined;
  const due = dueOn(withholding?.netPay ?? priced.totals.total, of);
  return { ...priced, state: 'priced', lines, withholding, due };
}

/** What a form refers to as `totals.supply` and so on. */
const FIGURES: Record<string, (pricing: Pricing) => bigint | undefined> = {
  supply: ({ totals }) => totals?.supply,
  vat: ({ totals }) => totals?.vat,
  total: ({ totals }) => totals?.total,
  incomeTax: ({ withholding }) => withholding?.incomeTax,
  localTax: ({ withholding }) => withholding?.localTax,
  netPay: ({ withholding, totals }) => withholding?.netPay ?? totals?.total,
  due: ({ due }) => due,
};

export const isFigureName = (name: string) => Object.hasOwn(FIGURES, name);

export function readFigure(pricing: Pricing, name: string): ParsedValue {
  const won = FIGURES[name]?.(pricing);
  if (won !== undefined) return parsedNumber(won * 100n);
  const isKnown = pricing.state === 'empty' || (pricing.state === 'priced' && name !== 'due');
  return isKnown ? EMPTY : UNKNOWN;
}
