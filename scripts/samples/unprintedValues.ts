import { placesIn } from '@/lib/document/fillForm';
import { longDate, longMonth } from '@/lib/fields/dateText';
import { hasReadableValue, holdsOption, typeOf } from '@/lib/fields/fieldTypes';
import { formats } from '@/lib/page/wording/formats';
import type { FormTemplate } from '@/types/template';

import { printedText } from './printedText';
import { everyField, formWith, valueFor } from './sampleForms';

const squeezed = (text: string) => text.replace(/\s/g, '');

/** Types a different value into every field, and names those that the page does not show. */
export function unprintedValues(template: FormTemplate): string[] {
  let serial = 0;
  const form = formWith(
    template,
    everyField(
      template,
      (most) => Math.min(most, 2),
      (field) => valueFor(field, false, ++serial),
    ),
  );
  const page = squeezed(printedText(form));
  // These steer the editor or the layout and are not themselves printed.
  const limits = template.sections.flatMap(({ fields }) =>
    fields.flatMap(({ counter }) => counter?.limit ?? []),
  );
  return placesIn(form)
    .filter(({ field }) => !field.derive && !limits.includes(field.key))
    .filter(({ field }) => hasReadableValue(field))
    .filter(({ field }) => !holdsOption(field) || field.printed !== 'elsewhere')
    .filter(({ field }) => field.meaning !== 'agreedNetPay')
    .filter(({ key, field }) => {
      const parsed = form.read(key);
      const { text, day } = parsed;
      const dates = day
        ? [typeOf(field).monthOnly ? longMonth(day) : longDate(day), formats.monthDay(parsed, field)]
        : [];
      return ![text, ...dates].some((written) => page.includes(squeezed(written)));
    })
    .map(({ key }) => key);
}
