import { holdsMoney, holdsNumber, holdsPicture } from '@/lib/fields/fieldTypes';
import type { Values } from '@/types/document';
import type { FieldDef } from '@/types/template';

import { cautionsAbout } from './cautionsAbout';
import { isHeadingFor } from './columnWords';
import type { Assignment } from './findHeader';
import { findTable, type PastedTable } from './findTable';
import { knownDetailsFiller } from './knownDetails';
import { ledgerCautions, readLedgerLine } from './ledgerLines';
import type { Paste, PasteTarget, Reassigned } from './pasteTypes';
import { isHistoryLine } from './readHistoryLine';
import { endsInFigure, readMessage } from './readMessage';
import { readRow, type Refusal, type Row, type RowText } from './readRow';
import { markField, refuseReduction, tickMarks } from './rowMarks';
import type { SourceLine } from './splitLines';
import { figureIn, mainFieldOf } from './tableFields';
import { taxReaderFor } from './taxColumns';

const MOST_REFUSED = 100;
const OTHER_MONEY = /[([:]\s*(천\s?원|백?만\s?원|usd|달러|\$|엔|위안|유로)/i;

function textsInColumns({ cells }: SourceLine, assigned: Assignment, fields: FieldDef[]): RowText {
  const texts = new Map(assigned.flatMap((field, at) => (field ? [[field, cells[at] ?? ''] as const] : [])));
  // A book may have one column of amounts, and before it another that says 수입 or 지출.
  const spare = cells.filter((_, at) => !assigned[at]);
  for (const field of fields.filter((one) => holdsMoney(one) && !assigned.includes(one))) {
    const at = spare.findIndex((cell) => isHeadingFor(cell, field));
    const figure = at >= 0 && spare.slice(at).find((cell) => figureIn(cell) !== undefined);
    if (figure) texts.set(field, figure);
  }
  return { texts, notes: [] };
}

function textsOf(
  line: SourceLine,
  { header, assigned, marksAbove }: PastedTable,
  fields: FieldDef[],
): RowText | Refusal {
  if (assigned && header && line.cells.slice(header.cells.length).some(Boolean))
    return { problem: '칸이 머리글보다 많습니다.' };
  const texts = assigned
    ? textsInColumns(line, assigned, fields)
    : readMessage(line.cells.join(', '), fields);
  if ('problem' in texts) return texts;
  const remarks = line.cells.filter((_, at) => assigned && !assigned[at]);
  return refuseReduction(texts, fields) ?? tickMarks(texts, fields, remarks, marksAbove.get(line));
}

/** A table in 천원 or dollars, of which every amount would be wrong. */
function otherMoneyIn({ skipped, columns }: PastedTable, fields: FieldDef[]): Refusal | undefined {
  if (!fields.some(holdsMoney)) return undefined;
  const headings = columns.filter(({ field }) => field && holdsMoney(field)).map(({ heading }) => heading);
  const unit = OTHER_MONEY.exec([...skipped.map(({ source }) => source), ...headings].join(' '))?.[1];
  return unit ? { problem: `금액의 단위가 ‘${unit}’입니다. 원 단위로 바꿔 붙여넣어 주십시오.` } : undefined;
}

/** Fills in the date that a book gives once for each day, and says what is still missing. */
function completed(
  row: Row,
  above: Values | undefined,
  fields: FieldDef[],
  amongFullRows: boolean,
): Row | Refusal {
  const cells = { ...row.cells };
  // An optional date that is empty already means the paper's own.
  for (const { key, fromAbove, required } of fields)
    if (fromAbove && required && above?.[key]) cells[key] ||= above[key];

  const lacking = fields.filter(
    ({ key, required, initial, derive }) => required && !derive && !(cells[key] ?? initial),
  );
  const filled = fields.filter(({ key, fromAbove }) => cells[key] && !fromAbove);
  // A greeting or a title has words and nothing else.
  const isAside = filled.length === 1 && amongFullRows && lacking.length > 0;
  if (filled.length === 0 || isAside) return { problem: '필요한 칸이 없어 표의 한 줄로 보지 않았습니다.' };
  const main = mainFieldOf(fields);
  if (main && lacking.includes(main)) return { problem: `${main.label} 칸이 비어 있습니다.` };
  const toFill = `${lacking.map(({ label }) => label).join(', ')} 칸은 넣은 뒤에 채워 주십시오.`;
  return { ...row, cells, notes: lacking.length > 0 ? [...row.notes, toFill] : row.notes };
}

/** Reads cells from a spreadsheet, or lines from a message, as rows of a table. */
export function readPaste(text: string, target: PasteTarget, reassigned: Reassigned = {}): Paste {
  const { room, today, ledger, known = [], vatMode = 'none' } = target;
  const fields = target.fields.filter((field) => !holdsPicture(field));
  const table = findTable(text, fields, today, reassigned);
  const { header, body, skipped, columns } = table;
  const otherMoney = otherMoneyIn(table, fields);
  const hasFullRows = table.assigned
    ? columns.filter(({ field }) => field).length > 1
    : (fields.some(holdsNumber) && body.some(({ source }) => endsInFigure(source))) ||
      body.some(({ source }) => isHistoryLine(source, fields));
  const taxFree = markField(fields, '면세');
  const taxOf = taxFree && taxReaderFor(table, fields, taxFree);
  const withKnownDetails = knownDetailsFiller(known, fields, vatMode);

  function read(line: SourceLine, written: RowText | Refusal, above?: Values): Row | Refusal {
    if ('problem' in written) return written;
    const tax = taxOf?.(line);
    if (taxFree && tax) written.texts.set(taxFree, tax);
    const row = readRow(withKnownDetails(written), fields, today);
    return 'problem' in row ? row : completed(row, above, fields, hasFullRows);
  }

  const paste: Paste = { columns, header, skipped, rows: [], refused: [], overflow: [], cautions: [] };
  let above: Values | undefined;
  for (const line of body) {
    if (paste.rows.length >= room || paste.refused.length >= MOST_REFUSED) {
      paste.overflow.push(line);
      continue;
    }
    const texts = otherMoney ?? textsOf(line, table, fields);
    const inLedger = 'problem' in texts ? undefined : readLedgerLine(texts, fields);
    const row = read(line, texts, above);
    if (inLedger && inLedger.kind !== 'entry') {
      paste.skipped.push(line);
      if (!ledger?.hasRows && paste.rows.length === 0) paste.openingBalance ??= inLedger.balance;
    } else if ('problem' in row) {
      paste.refused.push({ line, problem: row.problem });
    } else {
      paste.rows.push({ ...row, line });
      paste.lastBalance = inLedger?.balance;
    }
    // A refused line may have held a new date.
    above = 'cells' in row ? row.cells : undefined;
  }
  const cautions = [
    ...cautionsAbout(paste, fields, target.vatMode),
    ...ledgerCautions(paste, fields, ledger),
  ];
  return { ...paste, cautions };
}

/** What stays in the box once the rows are added, under its header. */
export function leftoverOf({ header, refused, overflow }: Paste): string {
  const left = [...refused.map(({ line }) => line), ...overflow];
  return left.length > 0 ? [...(header ? [header] : []), ...left].map(({ source }) => source).join('\n') : '';
}
