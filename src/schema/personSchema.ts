// The keys of a form's JSON that say which fields are about a person.
import { z } from 'zod';

const field = z.string().describe('A field, or "rows.column". Details that name one field are joined in it');

const personFields = z.strictObject({
  name: field,
  department: field.optional(),
  position: field.optional(),
  duties: field.optional(),
  staffNumber: field.optional(),
  joined: field.optional(),
  birth: field.optional(),
  phone: field.optional(),
  email: field.optional(),
  address: field.optional(),
});

export const formPeople = {
  writer: personFields.optional().describe('The user, on a form that one writes for oneself'),
  people: z.array(personFields).optional().describe('Each other person that the form names'),
  sheetEach: z
    .string()
    .optional()
    .describe(
      'A table with a ceremonial sheet for each row. Its columns stand in for the fields of the same keys',
    ),
  startsFrom: z
    .strictObject({ form: z.string(), fields: z.record(z.string(), z.string()) })
    .optional()
    .describe("A new paper takes its writer, and these fields, from the user's latest paper of that form"),
};
