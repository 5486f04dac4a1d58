import { fillForm } from '@/lib/document/fillForm';
import { singleFieldsOf } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import { readField } from '@/lib/fields/fieldTypes';
import { knownTexts, readPerson } from '@/lib/people/people';
import type { Draft, IssuerProfile, Values } from '@/types/document';
import type { FieldDef, FormTemplate, ProfileKey } from '@/types/template';

/** The part of the profile that a field is. A 근무장소 only starts as the company's address, and is none. */
export const ownDetailOf = ({ prefillFrom, prefillOnly }: FieldDef): ProfileKey | undefined =>
  prefillFrom && !prefillOnly ? prefillFrom : undefined;

export const ACCOUNT: ProfileKey[] = ['bankName', 'accountNumber', 'accountHolder'];
const PICTURES: ProfileKey[] = ['sealImagePath', 'logoImagePath'];

/** The unseen value that holds the profile's account number as it was when the paper was written. */
export const PROFILE_ACCOUNT = 'profileAccount';

export const accountMark = (template: FormTemplate, profile: IssuerProfile | null): Values =>
  profile?.accountNumber && singleFieldsOf(template).some((field) => ownDetailOf(field) === 'accountNumber')
    ? { [PROFILE_ACCOUNT]: profile.accountNumber }
    : {};

/** What has changed about the user since. A paper in another's name, and a field left blank, stay as they are. */
function writersChanges(template: FormTemplate, draft: Draft, profile: IssuerProfile | null) {
  const { writer } = template;
  const person = profile?.person;
  const form = fillForm(template, draft);
  if (!writer || !person?.name || readPerson(form, writer).name !== person.name.trim()) return [];
  const known = Object.fromEntries(Object.entries(person).filter(([, text]) => text));
  const texts = knownTexts(writer, { ...readPerson(form, writer), ...known });
  return Object.entries(texts).flatMap(([key, todays]) =>
    ['', todays].includes(form.read(key).text) ? [] : [{ key, todays }],
  );
}

/**
 * The draft with today's profile in place of the issuer's details that it took from an older paper, which are
 * kept in `replacedDetails`. Where the profile is blank the paper's own value stays, unless that would mix two
 * companies or two accounts, or bring back a seal or a logo.
 */
export function withTodaysDetails(
  template: FormTemplate,
  draft: Draft,
  profile: IssuerProfile | null,
): Draft {
  const now = new Date(draft.updatedAt);
  const differing = singleFieldsOf(template).flatMap((field) => {
    const detail = ownDetailOf(field);
    if (!detail) return [];
    const todays = profile?.[detail] ?? '';
    const former = readField(field, typedAt(draft.values, field.key), now).text;
    return former === readField(field, todays, now).text ? [] : [{ key: field.key, detail, todays, former }];
  });

  const isReplaced = (details: ProfileKey[]) =>
    differing.some(({ detail, todays, former }) => details.includes(detail) && todays && former);
  const issuersChanges = differing.filter(
    ({ detail, todays }) =>
      todays !== '' ||
      isReplaced(['companyName']) ||
      (ACCOUNT.includes(detail) && isReplaced(ACCOUNT)) ||
      (PICTURES.includes(detail) && profile?.companyName),
  );
  const changes = [...issuersChanges, ...writersChanges(template, draft, profile)];

  const todaysValues: Values = Object.fromEntries(changes.map(({ key, todays }) => [key, todays || null]));
  const formerValues: Values = Object.fromEntries(changes.map(({ key }) => [key, draft.values[key] ?? null]));
  // Filling in what the old paper never had is not worth a notice.
  const isWorthSaying = changes.some(({ key }) => draft.values[key] !== undefined);
  return {
    ...draft,
    values: { ...draft.values, ...todaysValues, ...accountMark(template, profile) },
    replacedDetails: isWorthSaying ? formerValues : undefined,
  };
}
