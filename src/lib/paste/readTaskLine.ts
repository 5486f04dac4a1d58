import type { FieldDef } from '@/types/template';

import { isHeadingFor } from './columnWords';
import { DATE, mainFieldOf } from './tableFields';

const LONGEST_LINE = 300;
const TASK = new RegExp(
  String.raw`^(.+?)\s*[(/:,–-]\s*([가-힣]{2,4}(?: [가-힣]{1,2}[장리원임])?)[\s,/]+~?\s*(${DATE.source})\s*(?:까지)?\)?$`,
);

/** 견적서 재발송 (홍길동, 1/15까지), by field. Nothing unless a sign parts the task from a name and a day. */
export function readTaskLine(line: string, fields: FieldDef[]): Map<FieldDef, string> {
  const main = mainFieldOf(fields);
  const [owner, due] = ['담당자', '기한'].map((heading) =>
    fields.find((field) => isHeadingFor(heading, field)),
  );
  if (!main || !owner || !due || line.length > LONGEST_LINE) return new Map();
  const [, task, name, day] = TASK.exec(line) ?? [];
  if (!task || !name || !day) return new Map();
  return new Map([
    [main, task],
    [owner, name],
    [due, day],
  ]);
}
