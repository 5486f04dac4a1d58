import type { FieldDef } from '@/types/template';

/** A field of the app's own, outside any template. */
export const plainField = <Key extends string>(
  field: Partial<FieldDef> & { key: Key; label: string },
): FieldDef & { key: Key } => ({
  type: 'text',
  required: false,
  maxLength: null,
  prefillFrom: null,
  ...field,
});

export const TITLE_FIELD = plainField({
  key: 'title',
  label: '문서 제목',
  placeholder: '다라물산 1월 납품',
});
