import type { z } from 'zod';

import type { condition, paperCell, sentence } from '@/schema/paperSchema';
import type { templateSchema } from '@/schema/templateSchema';

export type FormTemplate = z.output<typeof templateSchema>;
export type Section = FormTemplate['sections'][number];
export type SectionOf<Print extends Section['print']> = Extract<Section, { print: Print }>;
/** Prints between the title and the closing. */
export type BodySection = Exclude<Section, SectionOf<'statement' | 'signature' | 'approval' | 'none'>>;
export type Sentence = z.output<typeof sentence>;
export type Condition = z.output<typeof condition>;
export type PaperCell = z.output<typeof paperCell>;
export type Repeat = NonNullable<Section['repeat']>;
export type FieldDef = Section['fields'][number];
export type FieldType = FieldDef['type'];
export type Derivation = NonNullable<FieldDef['derive']>;
export type Meaning = NonNullable<FieldDef['meaning']>;
export type ProfileKey = NonNullable<FieldDef['prefillFrom']>;
export type PictureKind = NonNullable<FieldDef['picture']>;
export type VatMode = FormTemplate['vatMode'];

/** What the catalogue needs, so that start-up loads no form's fields. */
export type FormSummary = Pick<
  FormTemplate,
  'id' | 'categoryId' | 'name' | 'keywords' | 'description' | 'hasLineItems' | 'featured'
>;

export type Category = { id: string; name: string; order: number };
