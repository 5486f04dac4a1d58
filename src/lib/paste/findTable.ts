import { holdsNumber } from '@/lib/fields/fieldTypes';
import { isDepartment, isPosition } from '@/lib/fields/personWords';
import { namesIn } from '@/lib/people/nameLine';
import type { FieldDef } from '@/types/template';

import { isHeadingFor } from './columnWords';
import { type Assignment, assignByHeadings, findHeader } from './findHeader';
import { guessColumns } from './guessColumns';
import { filledCells, isRuling, isSum } from './otherLines';
import type { PastedColumn, Reassigned } from './pasteTypes';
import { isHistoryLine, joinDuties } from './readHistoryLine';
import { readPersonLine } from './readPersonLine';
import { markHeadingOf, marksFromHeadings } from './rowMarks';
import { withOneItemEach } from './splitItems';
import { type SourceLine, splitLines } from './splitLines';
import { splitPeriods } from './splitPeriods';
import { isBlank, mainFieldOf, pricedFieldsOf } from './tableFields';

/** A pasted text's lines, sorted by what they are. A message has no columns. */
export type PastedTable = {
  header?: SourceLine;
  body: SourceLine[];
  skipped: SourceLine[];
  assigned?: Assignment;
  columns: PastedColumn[];
  /** 면세, 과세 or 반품, for each line that stands under such a heading. */
  marksAbove: Map<SourceLine, string>;
};

const MOST_COLUMNS = 50;

/** 홍길동, 성춘향, 이몽룡 is three people and 홍길동(영업팀), 성춘향(총무팀) two, unlike 홍길동, 영업팀, 팀장. */
function withOnePersonEach(lines: SourceLine[], fields: FieldDef[]): SourceLine[] {
  const [line, second] = lines;
  const main = mainFieldOf(fields);
  if (!line || second || findHeader(lines, fields) || !main || !isHeadingFor('이름', main)) return lines;
  const isName = (cell: string) => /^[가-힣]{2,4}$/.test(cell) && !isPosition(cell) && !isDepartment(cell);
  const asLines = (texts: string[]) =>
    texts.map((text, at) => ({ number: at + 1, source: text, cells: [text] }));
  const hasDepartment = (cell: string) => readPersonLine(cell, fields).size > 0;
  if (
    line.cells.length > 1 &&
    line.cells.some(hasDepartment) &&
    line.cells.every((cell) => isName(cell) || hasDepartment(cell))
  )
    return asLines(line.cells);

  const people = line.cells.flatMap(namesIn);
  const isPair =
    people.length === 2 && !line.source.includes('\t') && people.every(({ length }) => length === 3);
  const isList = (isPair || people.length > 2) && people.filter(isName).length * 4 > people.length * 3;
  return isList ? asLines(people) : lines;
}

function withChoices(guessed: Assignment, reassigned: Reassigned): Assignment {
  const taken = Object.values(reassigned);
  return guessed.map((field, at) => {
    if (at in reassigned) return reassigned[at] ?? undefined;
    return field && taken.includes(field) ? undefined : field;
  });
}

export function findTable(
  text: string,
  fields: FieldDef[],
  today: Date,
  reassigned: Reassigned,
): PastedTable {
  const { lines: whole, delimiter } = splitLines(pricedFieldsOf(fields) ? withOneItemEach(text) : text);
  const listed = withOnePersonEach(whole, fields);
  const lines = splitPeriods(listed, fields).map((line) => ({
    ...line,
    cells: line.cells.slice(0, MOST_COLUMNS),
  }));
  const found = findHeader(lines, fields);
  // A lone 면세 names a column, but heads the lines under it.
  const header = found && markHeadingOf(found, fields) ? undefined : found;
  // In 복사용지 3박스, 15,000원 the comma is punctuation.
  const isProse =
    fields.some(holdsNumber) || whole.some(({ cells: [first = ''] }) => isHistoryLine(first, fields));
  const isMessage = !delimiter || listed !== whole || (delimiter === ', ' && !header && isProse);

  const isAboveRows = (line: SourceLine) =>
    header && (line.number <= header.number || line.source === header.source);
  const others = new Set(
    lines.filter(
      (line) =>
        isAboveRows(line) ||
        isSum(line, fields) ||
        markHeadingOf(line, fields) ||
        (!isMessage && isRuling(line)),
    ),
  );
  const body = lines.filter((line) => !others.has(line));
  const skipped = [...others].filter((line) => line !== header);
  const marksAbove = marksFromHeadings(lines, fields);
  if (isMessage) return { header, body: joinDuties(body, fields), skipped, columns: [], marksAbove };

  // A title among the rows says nothing about the columns.
  const wide = body.filter((line) => filledCells(line).length > 1);
  const typical = (wide.length > 0 ? wide : body).map(({ cells }) => cells);
  const guessed = header ? assignByHeadings(header.cells, fields) : guessColumns(typical, fields, today);
  const assigned = withChoices(guessed, reassigned);
  const columns = assigned.flatMap((field, at) => {
    const sample = typical.find((cells) => !isBlank(cells[at]))?.[at];
    return sample ? { at, field, sample, heading: header?.cells[at] ?? '' } : [];
  });
  return { header, body, skipped, assigned, columns, marksAbove };
}
