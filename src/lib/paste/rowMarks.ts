// 면세, 반품 and 할인 change what a row adds up to, and seldom come in a column of their own.
import { holdsTick } from '@/lib/fields/fieldTypes';
import { particleAfter } from '@/lib/page/wording/particles';
import type { FieldDef } from '@/types/template';

import type { Refusal, RowText } from './readRow';
import { figureIn, mainFieldOf, pricedFieldsOf } from './tableFields';

const REDUCTION = /^(?:\S{0,4}\s?할인(?:액|\s?금액)?|에누리|네고|d\/?c|절사|단수\s?조정)\s*(?:\(?\d+%\)?)?$/i;

export const marksOf = (fields: FieldDef[]) =>
  fields.filter((field) => holdsTick(field) && ['면세', '반품'].includes(field.label));

/** Ticks what a remark or a bracket in the name says. 반품 배송비 is a charge, so a bare word is only noted. */
export function tickMarks({ texts, notes }: RowText, fields: FieldDef[], remarks: string[]): RowText {
  const main = mainFieldOf(fields);
  const marked: RowText = { texts: new Map(texts), notes: [...notes] };
  if (!main) return marked;
  for (const mark of marksOf(fields)) {
    const { label } = mark;
    const name = marked.texts.get(main) ?? '';
    const bracketed = new RegExp(`[([]${label}[)\\]]`);
    if (bracketed.test(name)) marked.texts.set(main, name.replace(bracketed, '').trim());
    if (bracketed.test(name) || remarks.includes(label)) marked.texts.set(mark, label);
    else if (!texts.get(mark) && [name, ...remarks].some((text) => text.includes(label)))
      marked.notes.push(
        `${label} 품목이면 넣은 뒤에 ${label}${particleAfter(label, '을/를')} 선택해 주십시오.`,
      );
  }
  return marked;
}

/** As a row, a discount would be charged for. So would a negative price with its minus taken off. */
export function refuseReduction({ texts }: RowText, fields: FieldDef[]): Refusal | undefined {
  const main = mainFieldOf(fields);
  const priced = pricedFieldsOf(fields);
  const returned = marksOf(fields).find(({ label }) => label === '반품');
  if (!main || !priced || !returned) return undefined;
  if (REDUCTION.test(texts.get(main) ?? ''))
    return { problem: '할인은 품목으로 넣지 않습니다. 금액 조정에 입력해 주십시오.' };
  return (figureIn(texts.get(priced.price) ?? '') ?? 0n) < 0n
    ? {
        problem:
          '단가가 음수입니다. 반품이면 빼기 기호를 수량 앞으로 옮기고, 할인이면 금액 조정에 입력해 주십시오.',
      }
    : undefined;
}
