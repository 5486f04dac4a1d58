// Where a form names people.
import type { Place } from '@/lib/document/places';
import { cellKey } from '@/lib/document/values';
import type { PersonFields } from '@/types/person';
import type { FormTemplate } from '@/types/template';

export const peopleOf = ({ writer, people = [] }: FormTemplate): PersonFields[] =>
  writer ? [writer, ...people] : people;

/** The repeating section that has one such person in each row. */
export const tableOf = ({ name }: PersonFields) => (name.includes('.') ? name.split('.')[0] : undefined);

/** With each `rows.column` as the key of that row's cell. */
function inRow(fields: PersonFields, row?: number): PersonFields {
  const keyOf = (reference: string) => {
    const [table = '', column] = reference.split('.');
    return column === undefined || row === undefined ? reference : cellKey(table, row, column);
  };
  const keys = Object.entries(fields).map(([detail, reference]) => [detail, keyOf(reference)]);
  return { ...Object.fromEntries(keys), name: keyOf(fields.name) };
}

/** The keys of the person whose name or other detail is at this place. */
export const personAt = (template: FormTemplate, { key, row }: Pick<Place, 'key' | 'row'>) =>
  peopleOf(template)
    .map((fields) => inRow(fields, row))
    .find((keys) => Object.values(keys).includes(key));

/** The keys of each person that the form has room for, given the rows of a table. */
export const everyPersonIn = (template: FormTemplate, rowsIn: (table: string) => number[]) =>
  peopleOf(template).flatMap((fields) => {
    const table = tableOf(fields);
    return table ? rowsIn(table).map((row) => inRow(fields, row)) : [fields];
  });

const JOB_APPLICATIONS = ['resume', 'self-introduction', 'career-description'];

/** Undefined for all forms. A phone or e-mail on any paper but a job application may be the employer's. */
export const formsToSuggestFrom = ({ id }: FormTemplate) =>
  JOB_APPLICATIONS.includes(id) ? JOB_APPLICATIONS : undefined;
