import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { truncate } from '@/lib/fields/characters';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { numbersOf } from '@/lib/people/sheetForms';

/** Another paper of the same form, and the number that it was found to have. */
export type DuplicateNumber = { number: string; title: string };

export const NUMBER_UNCHECKED = '같은 번호의 서류가 있는지 확인하지 못했습니다.';

const TITLE_CHARACTERS = 30;

export const numberOf = (form: FilledForm) => readMeaning(form, 'documentNumber').text;

/** The look-up lags behind the typing, so a result for a number that has since changed is ignored. */
export function duplicateNumberCaution(
  form: FilledForm,
  place: Place,
  duplicate: DuplicateNumber | null,
): Problem | undefined {
  if (place.field.meaning !== 'documentNumber' || !duplicate) return undefined;
  const numbers = numbersOf(form);
  if (!numbers.includes(duplicate.number)) return undefined;
  const which = numbers.length > 1 ? `(${duplicate.number})` : '';
  const title = duplicate.title.trim() || form.template.name;
  return cautionOf(`‘${truncate(title, TITLE_CHARACTERS)}’ 서류에도 같은 번호${which}가 있습니다.`);
}
