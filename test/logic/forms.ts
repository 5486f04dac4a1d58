import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { type DraftSeed, newDraft } from '@/lib/document/newDraft';
import { withRows } from '@/lib/document/values';
import { templateFor } from '@/lib/workspace/formOf';
import { templateSchema } from '@/schema/templateSchema';
import type { Values } from '@/types/document';
import type { FormTemplate, VatMode } from '@/types/template';

/** Local time, so that it is 6 January in every zone. */
export const TODAY = new Date(2027, 0, 6, 9, 30);

export const seedOf = (changes: Partial<DraftSeed> = {}): DraftSeed => ({
  id: 'paper',
  now: TODAY,
  profile: null,
  serial: null,
  ...changes,
});

type FieldSketch = { key: string } & Record<string, unknown>;
type SectionSketch = { fields: FieldSketch[]; repeat?: Record<string, unknown> } & Record<string, unknown>;

/** A form that passes the schema. A field is text, labelled with its key, unless it says otherwise. */
export const madeUpTemplate = (sections: SectionSketch[], changes: Partial<FormTemplate> = {}) =>
  templateSchema.parse({
    id: 'made-up',
    categoryId: 'trade',
    name: '보기 서식',
    keywords: [],
    description: '보기',
    order: 1,
    sections: sections.map(({ fields, repeat, ...rest }) => ({
      title: '보기',
      print: 'none',
      ...rest,
      repeat: repeat && { rowName: '줄', ...repeat },
      fields: fields.map((field) => ({ label: field.key, type: 'text', ...field })),
    })),
    ...changes,
  });

/** Values by key, where an array stands for the rows of a repeating section. */
export type Typing = Record<string, Values[string] | Values[]>;

export const withTyping = (values: Values, typing: Typing): Values =>
  Object.entries(typing).reduce(
    (next, [key, value]) => (Array.isArray(value) ? withRows(next, key, value) : { ...next, [key]: value }),
    values,
  );

/** A new document of a bundled or made-up form, with something typed into it. */
export function filled(form: FormTemplate | string, typing: Typing = {}, vatMode?: VatMode): FilledForm {
  const template = typeof form === 'string' ? templateFor(form) : form;
  const draft = newDraft(template, seedOf());
  const values = withTyping(draft.values, typing);
  return fillForm(template, { ...draft, values, vatMode: vatMode ?? draft.vatMode });
}

export const item = (quantity: string, unitPrice: string, name = '복사용지') => ({
  name,
  quantity,
  unitPrice,
});

/** 47,500 before VAT. */
export const TWO_ITEMS = [item('3', '15,000'), item('1', '2,500', '볼펜')];
