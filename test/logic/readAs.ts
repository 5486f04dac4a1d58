import { readField } from '@/lib/fields/fieldTypes';
import { plainField } from '@/lib/fields/plainField';
import type { FieldDef } from '@/types/template';

import { TODAY } from './forms';

/** Reads text as the editor does for such a field, on 6 January 2027. */
export const readAs = (field: Partial<FieldDef>) => (typed: string) =>
  readField(plainField({ key: 'value', label: '값', ...field }), typed, TODAY);

/** The reading of text that is kept as typed, with an error that mentions the cause. */
export const refusal = (typed: string, cause: string) => ({
  text: typed,
  unreadable: true,
  problem: { severity: 'error', message: expect.stringContaining(cause) },
});

export const toFullWidth = (text: string) =>
  text.replace(/[!-~]/g, (narrow) => String.fromCharCode(narrow.charCodeAt(0) + 0xfee0));
