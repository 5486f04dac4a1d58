import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { takeCharacters } from '@/lib/fields/characters';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import { numbersOf } from '@/lib/people/sheetForms';

/** Another paper of the same form, and the number that it was found to have. */
export type NumberTwin = { number: string; title: string };

export const NUMBER_UNCHECKED = '같은 번호의 서류가 있는지 확인하지 못했습니다.';

const TITLE_CHARACTERS = 30;

export const numberOf = (form: FilledForm) => readMeaning(form, 'documentNumber').text;

/** The look-up follows the typing at a distance, so a twin of an earlier number counts for nothing. */
export function sharedNumber(form: FilledForm, place: Place, twin: NumberTwin | null): Problem | undefined {
  if (place.field.meaning !== 'documentNumber' || !twin) return undefined;
  const numbers = numbersOf(form);
  if (!numbers.includes(twin.number)) return undefined;
  const which = numbers.length > 1 ? `(${twin.number})` : '';
  const title = twin.title.trim() || form.template.name;
  const start = takeCharacters(title, TITLE_CHARACTERS);
  return cautionOf(`‘${start}${start === title ? '' : '…'}’ 서류에도 같은 번호${which}가 있습니다.`);
}
