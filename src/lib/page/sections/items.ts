import { readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { ITEMS } from '@/lib/document/values';
import { groupDigits } from '@/lib/money/digits';
import { sharesOf, type Totals } from '@/lib/money/totals';
import type { Block } from '@/lib/page/blocks/block';
import type { Paper } from '@/lib/page/paper';
import { numberedRow } from '@/lib/page/wording/numbering';
import { sayIfFilled } from '@/lib/page/wording/sentence';
import type { FieldDef, Section } from '@/types/template';

import { type Column, NUMBER_COLUMN, ruledTable } from './ruledTable';
import { cellText, columnFields, columnOf } from './table';

// The paper's order; the editor asks for the required ones first.
const LEADING_COLUMNS = ['date', 'name', 'spec', 'quantity', 'unit', 'unitPrice'];
const MONEY_WEIGHTS = { supply: 1.7, vat: 1.4, total: 1.8 };

/** An amount with a `printLabel` is one column of the price paid, VAT and all, as on a receipt. */
function moneyColumns({ form }: Paper, section: Section): [keyof Totals, string][] {
  const paidLabel = section.fields.find(({ key }) => key === 'amount')?.printLabel;
  if (paidLabel !== undefined || form.draft.vatMode === 'none') return [['total', paidLabel ?? '금액']];
  return [
    ['supply', '공급가액'],
    ['vat', '세액'],
  ];
}

/** How the unit prices treat VAT, said beside the table. */
export function priceRemark(paper: Paper, section: Section): string {
  const { draft, template } = paper.form;
  // A small copy has room only for what its reader would not assume.
  if (draft.vatMode === 'none' || (paper.compact && draft.vatMode === template.vatMode)) return '';
  if (draft.vatMode === 'separate') return '단가는 부가세 별도';
  // Split in two, a row's amount no longer looks like its quantity times its price.
  const isSplit = moneyColumns(paper, section).length > 1;
  return `단가는 부가세 포함${isSplit ? ' (수량 × 단가 = 공급가액 + 세액)' : ''}`;
}

/** The priced rows, then any discount as a last, negative row, so that every column adds up. */
export function printItems(paper: Paper, section: Section): Block {
  const { form } = paper;
  const { numbered } = section;
  const pricing = form.pricing();
  const fields = columnFields(paper, section).filter(({ key }) => key !== 'amount');
  const before = LEADING_COLUMNS.flatMap((key) => fields.find((field) => field.key === key) ?? []);
  const after = fields.filter((field) => !before.includes(field));
  const money = moneyColumns(paper, section);

  const amounts = form.lookUp(`${ITEMS}.amount`).map(({ hundredths }) => hundredths);
  const discount = readMeaning(paper.form, 'discount');
  const signed = [...amounts, discount.hundredths && -discount.hundredths];
  const shares = sharesOf(
    signed.map((hundredths = 0n) => hundredths / 100n),
    form.draft.vatMode,
  );
  const moneyAt = (at: number) =>
    money.map(([part]) => (signed[at] === undefined ? '' : groupDigits(shares[at]?.[part] ?? '')));

  const dateKey = fieldMeaning(form.template, 'documentDate')?.key;
  const cellsOf = (some: FieldDef[], row: number) =>
    some.map((field) =>
      field.key === 'date'
        ? sayIfFilled(form, '{date:monthDay}', { section, row }) || sayIfFilled(form, `{${dateKey}:monthDay}`)
        : cellText(paper, field, { section, row }),
    );
  const rows = form.usedRows(section).map((row, at) => {
    const cells = [...cellsOf(before, row), ...moneyAt(at), ...cellsOf(after, row)];
    return numbered ? numberedRow(at + 1, cells) : cells;
  });
  if (discount.text !== '' && discount.hundredths !== 0n) {
    const typed = discount.unreadable ? discount.text : `-${discount.text}`;
    const cells = before.map(({ key }) => (key === 'name' ? '할인' : key === 'unitPrice' ? typed : ''));
    rows.push([...(numbered ? [''] : []), ...cells, ...moneyAt(amounts.length)]);
  }

  return ruledTable(paper, {
    columns: [
      ...(numbered ? [NUMBER_COLUMN] : []),
      ...before.map((field) => columnOf(paper, section, field)),
      ...money.map(([part, label]): Column => {
        const sum = pricing.totals ? groupDigits(pricing.totals[part]) : '';
        return { label, weight: MONEY_WEIGHTS[part], align: 'right', unbroken: true, sum };
      }),
      ...after.map((field) => columnOf(paper, section, field)),
    ],
    rows,
    ruledRows: section.repeat?.ruledRows ?? 0,
    sumLabel: '합계',
    endMark: section.endMark ?? true,
  });
}
