import type { FieldDef } from '@/types/template';

import { cautionsAbout } from './cautionsAbout';
import { names } from './columnWords';
import { type Assignment, assignByHeadings, findHeader } from './findHeader';
import { guessColumns } from './guessColumns';
import { filledCells, isRuling, isSum } from './otherLines';
import type { Paste, PasteTarget, Reassigned } from './pasteTypes';
import { readMessage } from './readMessage';
import { readRow, type Row, type RowText } from './readRow';
import { type SourceLine, splitLines } from './splitLines';
import { figureIn, isBlank, isFigureField, mainFieldOf } from './tableFields';

const MOST_COLUMNS = 50;
const LONGEST_MESSAGE_LINE = 300;
const MOST_REFUSED = 100;
const OTHER_MONEY = /[([:]\s*(천\s?원|백?만\s?원|usd|달러|\$|엔|위안|유로)/i;

function withChoices(guessed: Assignment, reassigned: Reassigned): Assignment {
  const taken = Object.values(reassigned);
  return guessed.map((field, at) =>
    at in reassigned ? (reassigned[at] ?? undefined) : field && taken.includes(field) ? undefined : field,
  );
}

function textsOf({ cells }: SourceLine, assigned: Assignment, fields: FieldDef[]): RowText {
  const texts = new Map(assigned.flatMap((field, at) => (field ? [[field, cells[at] ?? ''] as const] : [])));
  // A book may have one column of amounts, and another that says 수입 or 지출.
  const spare = cells.filter((_, at) => !assigned[at]);
  const kind = fields.find(
    (field) => field.type === 'won' && !assigned.includes(field) && spare.some((cell) => names(cell, field)),
  );
  const after = spare.slice(spare.findIndex((cell) => kind && names(cell, kind)));
  const [figure] = after.filter((cell) => /\d/.test(cell) && figureIn(cell) !== undefined);
  if (kind && figure) texts.set(kind, figure);
  return { texts, notes: [] };
}

/** Reads cells from a spreadsheet, or lines from a message, as rows of a table. */
export function readPaste(text: string, target: PasteTarget, reassigned: Reassigned = {}): Paste {
  const { room, today } = target;
  const fields = target.fields.filter(({ type }) => type !== 'image');
  const split = splitLines(text);
  const lines = split.lines.map((line) => ({ ...line, cells: line.cells.slice(0, MOST_COLUMNS) }));
  const header = findHeader(lines, fields);
  // In 복사용지 3박스, 15,000원 the comma is punctuation.
  const isMessage = !split.delimiter || (split.delimiter === ', ' && !header && fields.some(isFigureField));

  const isSkipped = (line: SourceLine) =>
    (header && (line.number <= header.number || line.source === header.source)) ||
    isSum(line, fields) ||
    (!isMessage && isRuling(line));
  const body = lines.filter((line) => !isSkipped(line));
  const widest = Math.max(0, ...body.map((line) => filledCells(line).length));
  const typical = body
    .filter((line) => filledCells(line).length > 1 || widest === 1)
    .map(({ cells }) => cells);
  const guessed = isMessage
    ? []
    : header
      ? assignByHeadings(header.cells, fields)
      : guessColumns(typical, fields, today);
  const assigned = withChoices(guessed, reassigned);
  const columns = assigned
    .map((field, at) => ({
      at,
      field,
      heading: header?.cells[at] ?? '',
      sample: typical.find((cells) => !isBlank(cells[at]))?.[at] ?? '',
    }))
    .filter(({ sample }) => sample !== '');

  const skipped = lines.filter((line) => line !== header && isSkipped(line));
  const paste: Paste = { columns, header, skipped, rows: [], refused: [], overflow: [], cautions: [] };
  const otherMoney = [
    ...skipped.map(({ source }) => source),
    ...columns.map(({ field, heading }) => (field?.type === 'won' ? heading : '')),
  ]
    .map((words) => OTHER_MONEY.exec(words)?.[1])
    .find((unit) => unit && fields.some(({ type }) => type === 'won'));
  const main = mainFieldOf(fields);
  const wantsFigure =
    fields.some((field) => isFigureField(field)) && body.some(({ source }) => /\d\D{0,3}$/.test(source));

  function read(line: SourceLine): Row | { problem: string } {
    if (otherMoney)
      return { problem: `금액의 단위가 ‘${otherMoney}’입니다. 원 단위로 바꿔 붙여넣어 주십시오.` };
    if (isMessage && fields.some(isFigureField) && line.source.length > LONGEST_MESSAGE_LINE)
      return { problem: '한 줄이 너무 깁니다.' };
    if (header && !isMessage && line.cells.slice(header.cells.length).some(Boolean))
      return { problem: '칸이 머리글보다 많습니다.' };
    const found = isMessage
      ? readMessage(split.delimiter ? line.source : (line.cells[0] ?? ''), fields)
      : textsOf(line, assigned, fields);
    const row = 'problem' in found ? found : readRow(found, fields, today);
    if ('problem' in row) return row;

    // A book gives each day's date once.
    const above = paste.rows.at(-1)?.cells;
    for (const { key } of fields.filter(({ fromAbove }) => fromAbove))
      if (above?.[key]) row.cells[key] ||= above[key];

    const lacking = fields.filter(
      ({ key, required, initial, derive }) => required && !derive && !(row.cells[key] ?? initial),
    );
    const filled = fields.filter(({ key, fromAbove }) => row.cells[key] && !fromAbove);
    const isAside =
      filled.length === 1 &&
      (isMessage ? wantsFigure : widest > 1 && lacking.length > 0 && filledCells(line).length === 1);
    if (filled.length === 0 || isAside) return { problem: '표의 한 줄로 읽을 수 없습니다.' };
    if (main?.required && lacking.includes(main)) return { problem: `${main.label} 칸이 비어 있습니다.` };
    if (lacking.length > 0)
      row.notes.push(`${lacking.map(({ label }) => label).join(', ')} 칸은 넣은 뒤에 채워 주십시오.`);
    return row;
  }

  for (const line of body) {
    if (paste.rows.length >= room || paste.refused.length >= MOST_REFUSED) paste.overflow.push(line);
    else {
      const row = read(line);
      if ('problem' in row) paste.refused.push({ line, problem: row.problem });
      else paste.rows.push({ ...row, line });
    }
  }
  return { ...paste, cautions: cautionsAbout(paste, fields) };
}

/** What stays in the box once the rows are added, under its header. */
export function leftoverOf({ header, refused, overflow }: Paste): string {
  const left = [...refused.map(({ line }) => line), ...overflow];
  return left.length > 0 ? [...(header ? [header] : []), ...left].map(({ source }) => source).join('\n') : '';
}
