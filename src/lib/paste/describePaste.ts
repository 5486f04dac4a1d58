import { exampleOf } from '@/lib/fields/keyboards';
import { formatWon, groupDigits } from '@/lib/money/digits';
import type { FieldDef } from '@/types/template';

import type { Paste } from './pasteTypes';
import { pricedFieldsOf } from './tableFields';

export function describePaste({ rows, refused, overflow }: Paste): string {
  const amounts = rows.flatMap(({ amount }) => amount ?? []);
  const toCheck = rows.filter(({ notes }) => notes.length > 0).length;
  return [
    `읽은 줄 ${rows.length}`,
    amounts.length > 0 && `합 ${formatWon(amounts.reduce((sum, amount) => sum + amount))}`,
    toCheck > 0 && `확인할 줄 ${toCheck}`,
    refused.length > 0 && `읽지 못한 줄 ${refused.length}`,
    overflow.length > 0 && `넘치는 줄 ${groupDigits(overflow.length)}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What the empty box shows. */
export function exampleFor(fields: FieldDef[]): string {
  if (pricedFieldsOf(fields)) return '예: 복사용지 3박스 15,000원';
  const typed = fields.filter((field) => !field.derive && !field.folded && exampleOf(field));
  return typed.length > 0 ? `열 순서: ${typed.map(({ label }) => label).join(', ')}` : '한 줄에 하나씩';
}
