// The keys of a form's JSON that say what a new paper takes from an old one.
import { z } from 'zod';

import { key, reference } from './paperSchema';
import { formPeople } from './personSchema';

const names = z.array(z.string().describe('A field, a repeating section, or "rows.column"'));

const renewal = z.strictObject({
  keeps: names.optional().describe('Dates that are facts, such as 입사일; every other date is cleared'),
  clears: names.optional().describe('What was true only last time; it goes back to how a new paper starts'),
  deadlines: z.array(key).optional().describe("Dates that keep their distance from the paper's date"),
  period: z
    .strictObject({
      from: key,
      to: key.optional(),
      mayRepeat: z
        .boolean()
        .optional()
        .describe("Several papers cover one period, so it moves only as far as the paper's date does"),
    })
    .optional()
    .describe('The day, week or months that the paper covers; it moves on to a later one'),
  bringsForward: z
    .record(z.string(), reference)
    .optional()
    .describe("A field or column, and the figure of last time's that it starts from"),
});

const deal = z.strictObject({
  side: z
    .enum(['supplier', 'buyer'])
    .optional()
    .describe('The user\'s side; left out where a choice with the meaning "ownSide" asks for it'),
  ahead: z
    .boolean()
    .optional()
    .describe('Written before anything is delivered or paid, so no payment or delivery date carries into it'),
});

export const formReuse = {
  renewal: renewal.optional().describe('What becomes of the values when a copy is made a new paper'),
  deal: deal.optional().describe('Its place in a deal. Forms on the same side carry over to each other'),
  ...formPeople,
};
