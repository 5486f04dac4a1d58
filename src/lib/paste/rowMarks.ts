// 면세, 반품 and 할인 change what a row adds up to, and seldom come in a column of their own.
import { holdsTick } from '@/lib/fields/fieldTypes';
import { particleAfter } from '@/lib/page/wording/particles';
import type { FieldDef } from '@/types/template';

import { UNIT_WORDS } from './columnWords';
import type { Refusal, RowText } from './readRow';
import type { SourceLine } from './splitLines';
import { figureIn, mainFieldOf, pricedFieldsOf } from './tableFields';

const REDUCTION = /^(?:\S{0,4}\s?할인(?:액|\s?금액)?|에누리|네고|d\/?c|절사|단수\s?조정)\s*(?:\(?\d+%\)?)?$/i;

const BALANCE =
  /^(?:(?:전월|전일|이전|[전총현])\s?잔[금액]?|잔액|(?:전월|전일|이전|[전총])?\s?미수금?|입금액?|기수령액)$/;

const MARK_WORDS = '면세|비과세|과세|반품';
const MARK_HEADING = new RegExp(
  `^[^가-힣\\w]{0,9}(${MARK_WORDS})\\s?(?:품목|상품|내역|분)?[^가-힣\\w]{0,9}$`,
);
const MARK_IN_BRACKETS = new RegExp(`[([](${MARK_WORDS})[)\\]]`, 'g');
const MARKS = String.raw`(?:[\s,]+[([]?(?:${MARK_WORDS})[)\]]?)+`;
/** At the end of a message's line, or between its quantity and its price. */
const MARKS_IN_MESSAGE = new RegExp(String.raw`${MARKS}$|(?<=\d\s?(?:${UNIT_WORDS}))${MARKS}(?=\s+\d)`, 'gi');

const marksOf = (fields: FieldDef[]) =>
  fields.filter((field) => holdsTick(field) && ['면세', '반품'].includes(field.label));

export const markField = (fields: FieldDef[], label: '면세' | '반품') =>
  marksOf(fields).find((field) => field.label === label);

/** `word` is one of `MARK_WORDS`. 과세 is kept too, as the word that the row is not 면세. */
function setMark(texts: RowText['texts'], fields: FieldDef[], word: string): boolean {
  const field = markField(fields, word === '반품' ? '반품' : '면세');
  if (field) texts.set(field, word === '비과세' ? '면세' : word);
  return field !== undefined;
}

/** A message's line without its marks, which go into `texts`. One that the table has no box for stays. */
export const takeMarks = (line: string, texts: RowText['texts'], fields: FieldDef[]): string =>
  line.replace(MARKS_IN_MESSAGE, (marks) =>
    marks.match(/[가-힣]+/g)?.every((word) => setMark(texts, fields, word)) ? '' : marks,
  );

/** The 반품 of a line that says only <반품>. */
export const markHeadingOf = ({ source }: SourceLine, fields: FieldDef[]) =>
  marksOf(fields).length > 0 ? MARK_HEADING.exec(source.trim())?.[1] : undefined;

/** A heading holds until the next one, or an empty line. */
export function marksFromHeadings(lines: SourceLine[], fields: FieldDef[]): Map<SourceLine, string> {
  const marks = new Map<SourceLine, string>();
  let above: SourceLine | undefined;
  for (const line of lines) {
    const inherited = above && line.number === above.number + 1 ? marks.get(above) : undefined;
    const word = markHeadingOf(line, fields) ?? inherited;
    if (word) marks.set(line, word);
    above = line;
  }
  return marks;
}

/** Ticks what a heading, a remark or a bracket in the name says. 반품 배송비 is a charge, so a bare word is only noted. */
export function tickMarks(row: RowText, fields: FieldDef[], remarks: string[], heading?: string): RowText {
  const main = mainFieldOf(fields);
  if (!main) return row;
  const texts = new Map(row.texts);
  const notes = [...row.notes];

  const fromHeading: RowText['texts'] = new Map();
  if (heading) setMark(fromHeading, fields, heading);
  for (const [field, word] of fromHeading) {
    if (texts.get(field)) continue;
    texts.set(field, word);
    if (word === field.label) notes.push(`‘${heading}’ 아래에 있어 ${word} 품목으로 넣습니다.`);
  }
  for (const word of MARK_WORDS.split('|')) if (remarks.includes(word)) setMark(texts, fields, word);
  const typed = texts.get(main) ?? '';
  const name = typed.replace(MARK_IN_BRACKETS, (mark, word: string) =>
    setMark(texts, fields, word) ? '' : mark,
  );
  if (name !== typed) texts.set(main, name.trim());

  for (const mark of marksOf(fields)) {
    const { label } = mark;
    if (!texts.get(mark) && [name, ...remarks].some((text) => text.includes(label)))
      notes.push(`${label} 품목이면 넣은 뒤에 ${label}${particleAfter(label, '을/를')} 선택해 주십시오.`);
  }
  return { texts, notes };
}

/** As a row, a discount or a payment would be charged for. So would a negative price with its minus taken off. */
export function refuseReduction({ texts }: RowText, fields: FieldDef[]): Refusal | undefined {
  const main = mainFieldOf(fields);
  const priced = pricedFieldsOf(fields);
  const returned = markField(fields, '반품');
  if (!main || !priced || !returned) return undefined;
  if (REDUCTION.test(texts.get(main) ?? ''))
    return { problem: '할인은 품목으로 넣지 않습니다. 금액 조정에 입력해 주십시오.' };
  if (BALANCE.test(texts.get(main) ?? ''))
    return { problem: '받은 돈과 남은 돈은 품목으로 넣지 않습니다. 해당 칸에 따로 입력해 주십시오.' };
  return (figureIn(texts.get(priced.price) ?? '') ?? 0n) < 0n
    ? {
        problem:
          '단가가 음수입니다. 반품이면 빼기 기호를 수량 앞으로 옮기고, 할인이면 금액 조정에 입력해 주십시오.',
      }
    : undefined;
}
