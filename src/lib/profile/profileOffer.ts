// What of a paper is offered for keeping as the profile: the company, its account and seal, and the user's own details.
import type { FilledForm } from '@/lib/document/fillForm';
import { readPerson } from '@/lib/people/people';
import type { IssuerProfile, ProfilePart } from '@/types/document';
import type { Person, PersonDetail } from '@/types/person';
import type { FieldDef, ProfileKey, Section } from '@/types/template';

import { ownDetailOf } from './ownDetails';
import { isIssuedByPerson } from './ownName';
import { isIssuedBy, profileTypedIn } from './profile';

/** Each part, with the mark that the profile gets once it has been offered. */
const OFFERED_MARKS = {
  company: 'keepOfferAnswered',
  account: 'accountOfferAnswered',
  seal: 'sealOfferAnswered',
  person: 'personOfferAnswered',
} as const satisfies Record<ProfilePart, keyof IssuerProfile>;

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
  form: FilledForm,
  profile: IssuerProfile,
  sections = form.template.sections,
): ProfilePart[] {
  const { template, read } = form;
  const names = (isName: (field: FieldDef) => boolean) =>
    sections.some(({ repeat, fields }) => !repeat && fields.some((it) => isName(it) && read(it.key).text));
  const gives = (detail: ProfileKey) => names((field) => ownDetailOf(field) === detail);
  const adds = (detail: ProfileKey) => !profile[detail] && gives(detail);
  // Someone with no business issues papers under their own name.
  const mayBePerson = sections.some((section) => section.print === 'party' && section.mayBePerson);
  // A paper that was handed over may hold what the user has since taken out of the profile.
  const addsToOwnCompany = (detail: ProfileKey) =>
    form.draft.status === 'draft' && adds(detail) && isIssuedBy(form, profile);

  const isNew: Record<ProfilePart, boolean> = {
    company: !profile.companyName && (gives('companyName') || (mayBePerson && adds('representative'))),
    account: addsToOwnCompany('accountNumber'),
    seal: addsToOwnCompany('sealImagePath'),
    person: !profile.person?.name && names(({ key }) => key === template.writer?.name),
  };
  return (Object.keys(isNew) as ProfilePart[]).filter((part) => isNew[part] && !profile[OFFERED_MARKS[part]]);
}

const marksFor = (parts: ProfilePart[], offered: boolean): Partial<IssuerProfile> =>
  Object.fromEntries(parts.map((part) => [OFFERED_MARKS[part], offered]));

export const answered = (
  parts: ProfilePart[],
  { passedOverOffer: offer }: IssuerProfile,
): Partial<IssuerProfile> => ({
  ...marksFor(parts, true),
  ...(offer && { passedOverOffer: { ...offer, parts: offer.parts.filter((part) => !parts.includes(part)) } }),
});

/** An offer that a preview has shown is made for no other paper. */
export const passedOver = (parts: ProfilePart[], documentId: string): Partial<IssuerProfile> => ({
  ...marksFor(parts, true),
  passedOverOffer: { documentId, parts },
});

/** A user who leaves the preview to correct something still finds the offer in that paper's editor. */
export function partsToOfferUnder(section: Section, form: FilledForm, profile: IssuerProfile): ProfilePart[] {
  const { documentId, parts = [] } = profile.passedOverOffer ?? {};
  const stillOpen = documentId === form.draft.id ? parts : [];
  return partsToOffer(form, { ...profile, ...marksFor(stillOpen, false) }, [section]);
}

export function keptFrom(
  form: FilledForm,
  parts: ProfilePart[],
  profile: IssuerProfile,
): Partial<IssuerProfile> {
  const {
    bankName = '',
    accountHolder = '',
    accountNumber,
    sealImagePath,
    ...company
  } = profileTypedIn(form);
  // The company's account and seal go with it, unless they have had an answer of their own.
  const keeps = (part: ProfilePart) =>
    parts.includes(part) || (parts.includes('company') && !profile[OFFERED_MARKS[part]]);
  const chargesNoVat = isIssuedByPerson(form) && form.template.hasLineItems && form.draft.vatMode === 'none';
  return {
    ...(parts.includes('company') && company),
    ...(parts.includes('company') && chargesNoVat && { defaultVatMode: 'none' }),
    ...(keeps('account') && accountNumber && { bankName, accountHolder, accountNumber }),
    ...(keeps('seal') && sealImagePath && { sealImagePath }),
    ...(parts.includes('person') && { person: { ...profile.person, ...writerOf(form, profile) } }),
  };
}
