import type { FormTemplate } from './template';

/** By detail, the field that holds it. */
export type PersonFields = NonNullable<FormTemplate['writer']>;

export type PersonDetail = keyof PersonFields;

/** What is known of someone, as text. */
export type Person = Partial<Record<PersonDetail, string>>;
