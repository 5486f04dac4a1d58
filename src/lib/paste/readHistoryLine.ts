// A line of a résumé: 2014.03 ~ 2019.02 가나대학교 경영학과 졸업, or 다라물산 (2021.03 ~ 재직 중) 대리.
import { holdsDate, holdsNumber, isMultiline, typeOf } from '@/lib/fields/fieldTypes';
import { optionIn } from '@/lib/fields/pastedCells';
import { isPosition } from '@/lib/fields/personWords';
import type { FieldDef } from '@/types/template';

import { isHeadingFor } from './columnWords';
import type { RowText } from './readRow';
import type { SourceLine } from './splitLines';
import { OPEN_END, TIME_SERVED } from './splitPeriods';
import { isTypedText, mainFieldOf } from './tableFields';

const LONGEST_LINE = 1000;
const MONTH = String.raw`(?:\d{4}|\d\d)\s?[./년-]\s?\d\d?(?:[./-]\d\d?(?!\.?\d)|\. \d\d?(?=\.)|월 ?\d\d?(?=일))?[.월일]?`;
const PERIOD = new RegExp(
  String.raw`\(?(${MONTH})\s*[~∼～–-]\s*(?:(${MONTH})|${OPEN_END})?(?:${TIME_SERVED})?\)?`,
);
const SEPARATOR = /(?:^|\s)[/·:–-](?:\s|$)|^,|,\s*$/;
const BULLET = /^\s*[-*•·ㆍ▪○●]/;
const SCHOOL = /(학교|대학|대학원)(\(.*\))?$/;

/** A period among other words, for a table that has a field for each of its ends. */
export const isHistoryLine = (cell: string, fields: FieldDef[]) =>
  fields.filter((field) => typeOf(field).monthOnly).length === 2 &&
  !fields.some(holdsNumber) &&
  cell.length <= LONGEST_LINE &&
  PERIOD.test(cell) &&
  cell.replace(PERIOD, '').trim() !== '';

/** The bullets under a job are its duties, and no jobs of their own. */
export function joinDuties(lines: SourceLine[], fields: FieldDef[]): SourceLine[] {
  if (!fields.some(isMultiline)) return lines;
  const joined: SourceLine[] = [];
  for (const line of lines) {
    const job = joined.at(-1);
    const isDuty = BULLET.test(line.source) && !isHistoryLine(line.source, fields);
    if (job && isDuty && isHistoryLine(job.source, fields)) {
      const source = `${job.source}\n${line.source.trim()}`;
      joined[joined.length - 1] = { ...job, source, cells: [source] };
    } else joined.push(line);
  }
  return joined;
}

/** Takes 졸업 or 재학 중 off the end of the words, or from before a closing remark such as (학점 3.8/4.5). */
function takeOption(words: string[], field: FieldDef): string | undefined {
  const remark = words.at(-1)?.endsWith(')') ? words.findLastIndex((word) => word.startsWith('(')) : -1;
  for (const end of [words.length, remark]) {
    const start = [end - 2, end - 1].find((at) => at >= 0 && optionIn(words.slice(at, end).join(' '), field));
    if (start !== undefined) return words.splice(start, end - start).join(' ');
  }
  return undefined;
}

export function readHistoryLine(source: string, fields: FieldDef[]): RowText | undefined {
  const [line = '', ...duties] = source.split('\n');
  const [from, to] = fields.filter(holdsDate);
  const main = mainFieldOf(fields);
  if (!from || !to || !main || !isHistoryLine(line, fields)) return undefined;

  const [period = '', start = '', end = ''] = PERIOD.exec(line) ?? [];
  const texts: RowText['texts'] = new Map().set(from, start).set(to, end);
  const phrases = line
    .split(period)
    .flatMap((side) => side.split(SEPARATOR))
    .filter((phrase) => phrase.trim() !== '')
    .map((phrase) => phrase.trim().split(/\s+/));

  for (const field of fields) {
    const option = takeOption(phrases.at(-1) ?? [], field);
    if (option) texts.set(field, option);
  }

  // Where only spaces part the words, a 직위 and the end of a school's name do so too.
  const position = fields.find((field) => isHeadingFor('직위', field));
  const parts = phrases.flatMap((words, index) => {
    const at = words.findIndex((word, place) => index + place > 0 && isPosition(word));
    if (position && at >= 0 && !texts.has(position)) {
      // A 부서 between the company and the 직위 goes with the latter.
      const first = index === 0 ? at : 0;
      texts.set(position, words.slice(first, at + 1).join(' '));
      return [words.slice(0, first), words.slice(at + 1)];
    }
    const isSchool = index === 0 && isHeadingFor('학교명', main);
    const nameLength = isSchool ? words.findLastIndex((word) => SCHOOL.test(word)) + 1 : 0;
    return [words.slice(0, nameLength), words.slice(nameLength)];
  });

  const [name = '', ...others] = parts.map((words) => words.join(' ')).filter(Boolean);
  const detail = fields.find((field) => isTypedText(field) && field !== main && field !== position);
  texts.set(main, name);
  const last = detail ?? position ?? main;
  const rest = [texts.get(last), ...others].filter(Boolean).join(' / ');
  texts.set(last, [rest, ...duties].filter(Boolean).join('\n'));
  return { texts, notes: [] };
}
