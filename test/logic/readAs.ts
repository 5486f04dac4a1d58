import { readField } from '@/lib/fields/fieldTypes';
import type { ParsedValue } from '@/lib/fields/parsedValue';
import { plainField } from '@/lib/fields/plainField';
import { textToStore } from '@/lib/fields/typing';
import type { FieldDef } from '@/types/template';

import { TODAY } from './forms';

/** Reads text as the editor does for such a field, on 6 January 2027. */
export function readAs(changes: Partial<FieldDef>) {
  const field = plainField({ key: 'value', label: '값', ...changes });
  return (typed: string) => readField(field, textToStore(field, typed, TODAY), TODAY);
}

/** The parsed value of text that is kept as typed, with an error that mentions the cause. */
export const refusal = (typed: string, cause: string) => ({
  text: typed,
  unreadable: true,
  problem: expect.objectContaining({ severity: 'error', message: expect.stringContaining(cause) }),
});

/** What the chips under the field would put into it. */
export const answersTo = ({ problem }: Pick<ParsedValue, 'problem'>) =>
  problem?.answers?.map(({ text }) => text);

export const toFullWidth = (text: string) =>
  text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0));
