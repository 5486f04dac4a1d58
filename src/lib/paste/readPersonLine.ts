import { isDepartment, isPosition } from '@/lib/fields/personWords';
import type { FieldDef } from '@/types/template';

import { isHeadingFor } from './columnWords';
import { mainFieldOf } from './tableFields';

const NAME = /^[가-힣]{2,4}$/;

/** Brackets part words, except those of (주)다라물산. */
const WORD = /(?:\(주\)|[^\s,/()])+/g;

/** 영업팀 홍길동 대리 or 홍길동(영업팀), by field. Nothing unless the table is of people and every word is plain. */
export function readPersonLine(line: string, fields: FieldDef[]): Map<FieldDef, string> {
  const main = mainFieldOf(fields);
  const [departmentField, positionField] = ['소속', '직위'].map((heading) =>
    fields.find((field) => isHeadingFor(heading, field)),
  );
  if (!main || !isHeadingFor('이름', main) || !departmentField) return new Map();

  const words: string[] = line.match(WORD) ?? [];
  const position = words.find(isPosition);
  const department = words.find((word) => word !== position && isDepartment(word));
  const [name = '', ...others] = words.filter((word) => word !== department && word !== position);
  if (!department || !NAME.test(name) || others.length > 0) return new Map();
  const texts = new Map([
    [main, name],
    [departmentField, department],
  ]);
  // With no column of its own, the 직위 follows the 소속, as it does on a certificate.
  if (position)
    texts.set(positionField ?? departmentField, positionField ? position : `${department} ${position}`);
  return texts;
}
