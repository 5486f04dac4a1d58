import { columnSum } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { holdsNumber, typeOf } from '@/lib/fields/fieldTypes';
import type { Block } from '@/lib/page/blocks/block';
import type { Paper } from '@/lib/page/paper';
import { numberedRow } from '@/lib/page/wording/numbering';
import { fillOrEmpty, fillSentence } from '@/lib/page/wording/sentence';
import type { Scope } from '@/lib/page/wording/slots';
import type { FieldDef, Section, SectionOf } from '@/types/template';

import { hasOwnCell, labelOf } from './entries';
import { type Column, NUMBER_COLUMN, ruledTable } from './ruledTable';

const USUAL_ROWS = 5;
const PEN_COLUMN_WEIGHT = 1.5;

const wraps = (field: FieldDef) => typeOf(field).wrapsInColumn === true;

function usualAlignOf(field: FieldDef): Column['align'] {
  if (holdsNumber(field)) return 'right';
  return wraps(field) ? 'left' : 'center';
}

/** A percentage keeps its sign in the cell; any other unit goes in the header. */
const figureOf = (reference: string, { unit }: FieldDef) =>
  unit === '%' ? `{${reference}}` : `{${reference}:bare}`;

export const cellText = ({ form }: Paper, field: FieldDef, scope: Scope): string =>
  fillOrEmpty(form, field.printAs ?? figureOf(field.key, field), scope);

export function columnOf(paper: Paper, { repeat }: Section, field: FieldDef): Column {
  const { unit, printLabel, printAs } = field;
  const namesUnit =
    unit && unit !== '%' && printLabel === undefined && !printAs && !field.label.includes(unit);
  return {
    label: labelOf(paper, field) + (namesUnit ? `(${unit})` : ''),
    weight: field.weight ?? typeOf(field).columnWeight,
    align: field.align ?? usualAlignOf(field),
    unbroken: !wraps(field),
    strong: field.strong,
    namesRow: wraps(field) && field.key === repeat?.requires,
  };
}

const inPaperOrder = ({ fields, paperRows }: SectionOf<'table'>): FieldDef[] =>
  paperRows?.flat().flatMap((cell) => fields.find(({ key }) => key === cell) ?? []) ?? fields;

/** The fields that have a column: an optional one only if some row fills it, or if none is left otherwise. */
export function columnFields(paper: Paper, section: Section, ordered = section.fields): FieldDef[] {
  const fields = ordered.filter(hasOwnCell);
  const shown = fields.filter(
    (field) =>
      field.printed !== 'whenFilled' ||
      paper.form.usedRows(section).some((row) => cellText(paper, field, { section, row })),
  );
  return shown.length > 0 ? shown : fields;
}

/** What a running balance starts from, as a first row. */
function openingRow(paper: Paper, fields: FieldDef[]): string[] | undefined {
  const balance = fields.find(({ derive }) => derive?.op === 'balance');
  const key = balance?.derive?.op === 'balance' ? balance.derive.opening : undefined;
  const opening = key && locate(paper.form.template, key)?.field;
  if (!opening) return undefined;
  const description = fields.find(wraps);
  return fields.map((field) => {
    if (field === balance) return fillOrEmpty(paper.form, `{${opening.key}:bare}`);
    return field === description ? labelOf(paper, opening) : '';
  });
}

function sumOf(paper: Paper, section: SectionOf<'table'>, field: FieldDef): string | undefined {
  const { form } = paper;
  const column = `${section.repeat.key}.${field.key}`;
  if (field.sumAs) return fillOrEmpty(form, field.sumAs);
  if (!field.sum) return undefined;
  if (field.derive?.op === 'balance') return columnSum(form, section.repeat, field).text;
  return fillOrEmpty(form, figureOf(column, field));
}

export function printTable(paper: Paper, section: SectionOf<'table'>): Block {
  const { form } = paper;
  const { numbered, pen = [] } = section;
  const fields = columnFields(paper, section, inPaperOrder(section));
  const opening = openingRow(paper, fields);
  const rows = form.usedRows(section).map((row, at) => {
    const cells = [
      ...fields.map((field) => cellText(paper, field, { section, row })),
      ...pen.map((cell) => fillOrEmpty(form, cell.text ?? cell.mark, { section, row })),
    ];
    return numbered ? numberedRow(at + 1, cells) : cells;
  });
  return ruledTable(paper, {
    columns: [
      ...(numbered ? [NUMBER_COLUMN] : []),
      ...fields.map((field) => ({ ...columnOf(paper, section, field), sum: sumOf(paper, section, field) })),
      ...pen.map(({ label, weight = PEN_COLUMN_WEIGHT, align = 'center' }) => ({
        label: fillSentence(form, label),
        weight,
        align,
      })),
    ],
    rows: opening ? [[...(numbered ? [''] : []), ...opening], ...rows] : rows,
    ruledRows: Math.max(1, section.repeat.ruledRows ?? USUAL_ROWS),
    sumLabel: fillSentence(form, section.sumLabel ?? '합계'),
    endMark: section.endMark,
    lines: Math.max(1, ...[...fields, ...pen].map(({ lines = 1 }) => lines)),
  });
}
