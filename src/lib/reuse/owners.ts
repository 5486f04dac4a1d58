// Whom a value was written for. That is stored beside the value once a name is replaced, so it moves with its row.
import { customerKeyOf } from '@/lib/billing/papers';
import { type FilledForm, placesIn } from '@/lib/document/fillForm';
import { fieldMeaning, locate, type Place, repeatingSection, singleFieldsOf } from '@/lib/document/places';
import { OWNER, ownerKey, typedAt } from '@/lib/document/values';
import { holdsText } from '@/lib/fields/fieldTypes';
import { UNKNOWN } from '@/lib/fields/parsedValue';
import { personAt } from '@/lib/people/personFields';
import type { Values } from '@/types/document';
import type { FormTemplate } from '@/types/template';

export const ownerOf = ({ draft }: FilledForm, key: string) => typedAt(draft.values, ownerKey(key));

export const ownedBy = (name: string | null, places: Place[]): Values =>
  Object.fromEntries(places.map(({ key }) => [ownerKey(key), name]));

export const partnerDetailsOf = (template: FormTemplate) =>
  singleFieldsOf(template).filter(
    ({ meaning }) => meaning?.startsWith('partner.') && meaning !== 'partner.name',
  );

export const holdsName = (template: FormTemplate, place: Omit<Place, 'section'>): boolean =>
  place.field.meaning === 'partner.name' ||
  place.field.meaning === 'appliedTo' ||
  place.field.owns !== undefined ||
  personAt(template, place)?.name === place.key;

export const mentions = (text: string, name: string): boolean =>
  customerKeyOf(name).length > 1 && customerKeyOf(text).includes(customerKeyOf(name));

/** The details that are remembered with the name at this place, and come with it when it is picked. */
export function rememberedWith(template: FormTemplate, name: Place): Place[] {
  const keys =
    name.field.meaning === 'partner.name'
      ? partnerDetailsOf(template).map(({ key }) => key)
      : Object.values(personAt(template, name) ?? {});
  return [...new Set(keys)].flatMap((key) => (key === name.key ? [] : (locate(template, key) ?? [])));
}

/** What has been filled in about whoever is named at this place. */
function detailsOf(form: FilledForm, name: Place): Place[] {
  const { template } = form;
  const others = (name.field.owns ?? []).flatMap((key) => {
    const table = repeatingSection(template, key);
    return table ? placesIn(form, [table]) : (locate(template, key) ?? []);
  });
  return [...rememberedWith(template, name), ...others].filter(
    ({ key, field }) => !field.derive && !['', field.initial].includes(form.read(key).text),
  );
}

export const isSomeoneElses = (form: FilledForm, key: string, name: string): boolean =>
  !['', customerKeyOf(name)].includes(customerKeyOf(ownerOf(form, key)));

/** The details that were written for another name than the one at this place. */
export const leftUnder = (form: FilledForm, place: Place): Place[] =>
  holdsName(form.template, place)
    ? detailsOf(form, place).filter(({ key }) => isSomeoneElses(form, key, form.read(place.key).text))
    : [];

/** The form with those details unknown, so that they are not remembered as the new name's. */
export function withoutLeftDetails(form: FilledForm): FilledForm {
  if (!Object.keys(form.draft.values).some((key) => key.endsWith(OWNER))) return form;
  const left = placesIn(form).flatMap((place) => leftUnder(form, place).map(({ key }) => key));
  return { ...form, read: (key) => (left.includes(key) ? UNKNOWN : form.read(key)) };
}

/** Before a name is replaced: its details, and the texts that mention it, were written for it. */
export function ownersBeforeRenaming(form: FilledForm, nameKey: string): Values {
  const place = locate(form.template, nameKey);
  const name = form.read(nameKey).text;
  if (!place || name === '' || !holdsName(form.template, place)) return {};
  const mentionsName = (other: Place) =>
    holdsText(other.field) &&
    !other.field.prefillFrom &&
    !other.field.derive &&
    other.key !== nameKey &&
    mentions(form.read(other.key).text, name);
  // One row's name may well stand in other rows too.
  const texts = place.row === undefined ? placesIn(form).filter(mentionsName) : [];
  return ownedBy(
    name,
    [...detailsOf(form, place), ...texts].filter(({ key }) => ownerOf(form, key) === ''),
  );
}

/** A value that is retyped is no longer its owner's, unless it still names them. */
export function ownerAfterTyping(form: FilledForm, key: string, typed: string): Values {
  const owner = ownerOf(form, key);
  const stays = owner === '' || typed === form.read(key).text || mentions(typed, owner);
  return stays ? {} : { [ownerKey(key)]: null };
}

/** The owners of the values that another form takes by their meaning. */
export const ownersCarriedTo = (target: FormTemplate, source: FilledForm): Values =>
  Object.fromEntries(
    singleFieldsOf(source.template).flatMap(({ key, meaning }) => {
      const field = meaning && ownerOf(source, key) && fieldMeaning(target, meaning);
      return field ? [[ownerKey(field.key), ownerOf(source, key)]] : [];
    }),
  );
