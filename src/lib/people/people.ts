// How a person is read from a form's fields, and written into them.
import type { FilledForm } from '@/lib/document/fillForm';
import { repeatingSection } from '@/lib/document/places';
import { isDepartment, isPosition } from '@/lib/fields/personWords';
import type { Person, PersonDetail, PersonFields } from '@/types/person';

import { everyPersonIn } from './personFields';

/** In the order in which they are joined in a shared field: 영업팀 성춘향 대리. */
const PERSON_DETAILS: PersonDetail[] = [
  'department',
  'name',
  'position',
  'duties',
  'staffNumber',
  'joined',
  'birth',
  'phone',
  'email',
  'address',
];

/** People put their 소속 before their name and their 직위 after it, whatever the field asks for. */
function splitName(text: string): Person {
  const words = text.split(' ');
  const position = words.length > 1 && isPosition(words.at(-1) ?? '') ? words.pop() : undefined;
  const department = words.length > 1 && isDepartment(words[0] ?? '') ? words.shift() : undefined;
  return { name: words.join(' '), department, position };
}

function splitPost(text: string): Person {
  const words = text.split(' ');
  return isPosition(words.at(-1) ?? '') ? { position: words.pop(), department: words.join(' ') } : {};
}

/** Only what is filled in and readable. */
export function readPerson({ read }: Pick<FilledForm, 'read'>, keys: PersonFields): Person {
  const textAt = (key = '') => (read(key).unreadable ? '' : read(key).text);
  const isAlone = (key?: string) => Object.values(keys).filter((other) => other === key).length === 1;
  const sharesPost = keys.department === keys.position && keys.department !== keys.name;
  const joined = { ...splitName(textAt(keys.name)), ...(sharesPost && splitPost(textAt(keys.department))) };
  const details = PERSON_DETAILS.map((detail) => {
    const own = detail !== 'name' && isAlone(keys[detail]) ? textAt(keys[detail]) : '';
    return [detail, own || joined[detail]];
  });
  return Object.fromEntries(details.filter(([, text]) => text));
}

/** The text for each of the keys, empty where nothing is known. */
export function personTexts(keys: PersonFields, person: Person): Record<string, string> {
  const texts: Record<string, string> = {};
  for (const detail of PERSON_DETAILS) {
    const key = keys[detail];
    if (key) texts[key] = [texts[key], person[detail]?.trim()].filter(Boolean).join(' ');
  }
  return texts;
}

export const knownTexts = (keys: PersonFields, person: Person = {}) =>
  Object.fromEntries(Object.entries(personTexts(keys, person)).filter(([, text]) => text !== ''));

/** Everyone that the document names. A field that lists several is about nobody in particular. */
export function peopleIn(form: FilledForm): Person[] {
  const usedRows = (table: string) => {
    const section = repeatingSection(form.template, table);
    return section ? form.usedRows(section) : [];
  };
  return everyPersonIn(form.template, usedRows)
    .map((keys) => readPerson(form, keys))
    .filter(({ name }) => name && !name.includes(','));
}
