import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { settledIn } from '@/lib/document/settled';
import { cellKey, ITEMS } from '@/lib/document/values';
import { groupDigits } from '@/lib/money/digits';
import { type Adjustment, isTaxFree, type Split } from '@/lib/money/price';
import type { Totals } from '@/lib/money/totals';
import type { Block } from '@/lib/page/blocks/block';
import type { Paper } from '@/lib/page/paper';
import { numberedRow } from '@/lib/page/wording/numbering';
import { fillOrEmpty } from '@/lib/page/wording/sentence';
import type { FieldDef, SectionOf } from '@/types/template';

import { labelOf } from './entries';
import { type Column, NUMBER_COLUMN, ruledTable } from './ruledTable';
import { cellText, columnFields, columnOf } from './table';

// The paper's order; the editor asks for the required ones first.
const LEADING_COLUMNS = ['date', 'name', 'spec', 'quantity', 'unit', 'unitPrice'];
const SUBTOTALS = ['과세 소계', '면세 소계'];
const MONEY_WEIGHTS = { supply: 1.7, vat: 1.4, total: 1.8 };

type Items = SectionOf<'items'>;

function moneyColumns(paper: Paper, section: Items): { part: keyof Totals; label: string }[] {
  if (section.vatColumns === false || paper.form.draft.vatMode === 'none') {
    const amount = section.fields.find(({ key }) => key === 'amount');
    return [{ part: 'total', label: amount ? labelOf(paper, amount) : '' }];
  }
  return [
    { part: 'supply', label: '공급가액' },
    { part: 'vat', label: '세액' },
  ];
}

/** Whether the paper tells its taxed rows from its tax-free ones. */
const hasTaxFree = ({ draft, pricing }: FilledForm) =>
  draft.vatMode !== 'none' && pricing().lines.some((line) => line && line.share.exempt !== 0n);

/** With no 세액 column to say 면세 in, a star before the name says it, as on a till's receipt. */
const usesStar = (paper: Paper, section: Items) =>
  hasTaxFree(paper.form) && moneyColumns(paper, section).length === 1;

function basisRemark(paper: Paper, section: Items): string {
  const { draft, template } = paper.form;
  // A small copy has room only for what its reader would not assume.
  if (draft.vatMode === 'none' || (paper.compact && draft.vatMode === template.vatMode)) return '';
  // Lines that bill other papers have no 단가.
  const rows = paper.form.usedRows(section);
  if (rows.length > 0 && rows.every((row) => settledIn(draft.values, row))) return '';
  if (draft.vatMode === 'separate') return '단가는 부가세 별도';
  // Split in two, a row's amount no longer looks like its quantity times its price.
  const isSplit = moneyColumns(paper, section).length > 1;
  return `단가는 부가세 포함${isSplit ? ' (수량 × 단가 = 공급가액 + 세액)' : ''}`;
}

/** How the unit prices treat VAT, said beside the table. */
export const priceRemark = (paper: Paper, section: Items): string =>
  [usesStar(paper, section) && '* 표시는 면세 품목', basisRemark(paper, section)].filter(Boolean).join(' · ');

type AdjustmentRow = { name: string; amount: string; share?: Split };

function adjustmentRows(form: FilledForm): AdjustmentRow[] {
  const discount = readMeaning(form, 'discount');
  const rate = readMeaning(form, 'discountRate');
  const rowOf = ({ kind, amount, share }: Adjustment): AdjustmentRow => {
    const discountName = discount.hundredths ? '할인' : `할인 (${rate.text}%)`;
    return { name: kind === 'discount' ? discountName : '단수 조정', amount: groupDigits(amount), share };
  };
  // What cannot be read still prints as typed.
  const unread = [discount, rate].filter(({ unreadable }) => unreadable);
  return [
    ...unread.map(({ text }) => ({ name: '할인', amount: text })),
    ...form.pricing().adjustments.map(rowOf),
  ];
}

/** The priced rows, then each adjustment as a negative row, so that every column adds up. */
export function printItems(paper: Paper, section: Items): Block {
  const { form } = paper;
  const { numbered } = section;
  const { lines, subtotals, totals } = form.pricing();
  const fields = columnFields(paper, section).filter(({ key }) => key !== 'amount');
  const before = LEADING_COLUMNS.flatMap((key) => fields.find((field) => field.key === key) ?? []);
  const after = fields.filter((field) => !before.includes(field));
  const money = moneyColumns(paper, section);
  const starred = usesStar(paper, section);

  const figureOf = (part: keyof Totals, share?: Split) => {
    if (!share) return '';
    return part === 'vat' && isTaxFree(share) ? '면세' : groupDigits(share[part]);
  };
  const moneyCells = (share?: Split) => money.map(({ part }) => figureOf(part, share));

  const dateKey = fieldMeaning(form.template, 'documentDate')?.key;
  function cellOf(field: FieldDef, row: number, share?: Split): string {
    const scope = { section, row };
    if (field.key === 'date')
      return fillOrEmpty(form, '{date:monthDay}', scope) || fillOrEmpty(form, `{${dateKey}:monthDay}`);
    if (field.key !== 'name') return cellText(paper, field, scope);
    const star = starred && share && isTaxFree(share) ? '*' : '';
    const returned = form.read(cellKey(ITEMS, row, 'returned')).text && '[반품] ';
    return star + returned + cellText(paper, field, scope);
  }

  const itemRows = form.usedRows(section).map((row, at) => {
    const share = lines[at]?.share;
    const cellsOf = (some: FieldDef[]) => some.map((field) => cellOf(field, row, share));
    const cells = [...cellsOf(before), ...moneyCells(share), ...cellsOf(after)];
    return numbered ? numberedRow(at + 1, cells) : cells;
  });
  const adjusting = adjustmentRows(form).map(({ name, amount, share }) => {
    const figures = moneyCells(share);
    // Where VAT splits the agreed amount in two, only 단가 can show it whole.
    const cells: Record<string, string> = { name, unitPrice: amount === figures[0] ? '' : amount };
    return [...(numbered ? [''] : []), ...before.map(({ key }) => cells[key] ?? ''), ...figures];
  });

  const parts = hasTaxFree(form) ? subtotals : undefined;
  return ruledTable(paper, {
    columns: [
      ...(numbered ? [NUMBER_COLUMN] : []),
      ...before.map((field) => columnOf(paper, section, field)),
      ...money.map(({ part, label }): Column => ({
        label,
        weight: MONEY_WEIGHTS[part],
        align: 'right',
        unbroken: true,
        subtotals: parts && [
          groupDigits(parts.taxed[part]),
          part === 'vat' ? '면세' : groupDigits(parts.exempt),
        ],
        sum: totals ? groupDigits(totals[part]) : '',
      })),
      ...after.map((field) => columnOf(paper, section, field)),
    ],
    rows: [...itemRows, ...adjusting],
    ruledRows: (section.repeat.ruledRows ?? 0) - (parts ? SUBTOTALS.length : 0),
    subtotalLabels: parts && SUBTOTALS,
    sumLabel: '합계',
    endMark: true,
  });
}
