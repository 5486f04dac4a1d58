// What of a paper is offered for keeping as the profile: the company, and the user's own details.
import type { FilledForm } from '@/lib/document/fillForm';
import { readPerson } from '@/lib/people/people';
import type { IssuerProfile } from '@/types/document';
import type { Person, PersonDetail } from '@/types/person';
import type { FieldDef } from '@/types/template';

import { ownDetailOf } from './ownDetails';
import { profileTypedIn } from './profile';

export type ProfilePart = 'company' | 'person';

/** The details that 설정 has a field for. */
export const OWN_DETAILS = [
  'name',
  'birth',
  'department',
  'position',
  'phone',
  'email',
  'address',
] as const satisfies PersonDetail[];

/** Without the employer's phone or address, which would go from 설정 into a job application. */
function writerOf(form: FilledForm, { representative, phone, email, address }: IssuerProfile): Person {
  const person = form.template.writer ? readPerson(form, form.template.writer) : {};
  const employers: Person = person.name === representative ? {} : { phone, email, address };
  const isOwn = (detail: PersonDetail) => person[detail] && person[detail] !== employers[detail];
  return Object.fromEntries(OWN_DETAILS.filter(isOwn).map((detail) => [detail, person[detail]]));
}

/** The parts that these sections name. Each is offered once, to a user who has not filled it in. */
export function partsToOffer(
  { template, read }: FilledForm,
  profile: IssuerProfile,
  sections = template.sections,
): ProfilePart[] {
  const names = (isName: (field: FieldDef) => boolean) =>
    sections.some(({ repeat, fields }) => !repeat && fields.some((it) => isName(it) && read(it.key).text));
  const parts: ProfilePart[] = [];
  // Someone with no business issues papers under their own name.
  const mayBePerson =
    !profile.representative && sections.some((section) => section.print === 'party' && section.mayBePerson);
  const namesIssuer = (field: FieldDef) =>
    ownDetailOf(field) === 'companyName' || (mayBePerson && ownDetailOf(field) === 'representative');
  if (!profile.companyName && !profile.keepOfferAnswered && names(namesIssuer)) parts.push('company');
  if (
    !profile.person?.name &&
    !profile.personOfferAnswered &&
    names((it) => it.key === template.writer?.name)
  )
    parts.push('person');
  return parts;
}

export const answered = (parts: ProfilePart[]): Partial<IssuerProfile> => ({
  ...(parts.includes('company') && { keepOfferAnswered: true }),
  ...(parts.includes('person') && { personOfferAnswered: true }),
});

export const keptFrom = (form: FilledForm, parts: ProfilePart[], profile: IssuerProfile) => ({
  ...(parts.includes('company') && profileTypedIn(form)),
  ...(parts.includes('person') && { person: { ...profile.person, ...writerOf(form, profile) } }),
});
