import { dottedMonth, longDate, longMonth } from '@/lib/fields/dateText';
import { hasReadableValue, unitOf } from '@/lib/fields/fieldTypes';
import { formatWon } from '@/lib/money/digits';
import { numbersOf } from '@/lib/people/sheetForms';
import { ownDetailOf } from '@/lib/profile/ownDetails';
import { foldForSearch } from '@/lib/search/foldForSearch';
import { END_OF_NAMES } from '@/lib/search/searchTerms';
import type { FormTemplate } from '@/types/template';

import { type FilledForm, placesIn } from './fillForm';
import type { Place } from './places';
import { ITEMS } from './values';

const isName = ({ field, section }: Place) =>
  section.repeat?.key === ITEMS ? field.key === 'name' : field.meaning === 'partner.name';

/** A writer's name and post stay, since a clerk may fill in such a form for someone else. */
const isOwnDetail = ({ writer }: FormTemplate, { key, field }: Place) =>
  ownDetailOf(field) !== undefined || [writer?.address, writer?.phone, writer?.email].includes(key);

/** People search for a value as they see it printed: 52,250원, 2027년 1월 6일. */
function printedTextsOf(form: FilledForm, { key, field }: Place): string[] {
  const { text, day } = form.read(key);
  if (day) return [text, text === dottedMonth(day) ? longMonth(day) : longDate(day)];
  return text === '' ? [] : [text + unitOf(field)];
}

const linesOf = (texts: string[]) =>
  [...new Set(texts.map(foldForSearch))].map((line) => line && `\n${line}`).join('');

/** The names and then everything else, but for the user's own details, which nearly every paper has. */
export function searchTextOf(form: FilledForm, amounts: (bigint | undefined)[]): string {
  const places = placesIn(form).filter(
    (place) => hasReadableValue(place.field) && !isOwnDetail(form.template, place),
  );
  const textsOf = (some: Place[]) => some.flatMap((place) => printedTextsOf(form, place));
  const names = [form.draft.title, form.template.name, ...textsOf(places.filter(isName))];
  const figures = amounts.flatMap((won) => (won === undefined ? [] : formatWon(won)));
  const rest = [...figures, ...numbersOf(form), ...textsOf(places.filter((place) => !isName(place)))];
  return linesOf(names) + END_OF_NAMES + linesOf(rest);
}
