import type { FilledForm } from '@/lib/document/fillForm';
import { singleFieldsOf } from '@/lib/document/places';
import type { IssuerProfile } from '@/types/document';

import { ownDetailOf } from './ownDetails';

export const EMPTY_PROFILE: IssuerProfile = {
  companyName: '',
  bizNo: '',
  representative: '',
  phone: '',
  address: '',
  businessType: '',
  businessItem: '',
  fax: '',
  email: '',
  bankName: '',
  accountNumber: '',
  accountHolder: '',
  sealImagePath: null,
  defaultVatMode: 'separate',
  keepOfferAnswered: false,
};

/** The issuer's details as this document has them. */
export const profileTypedIn = ({ template, read }: FilledForm): Partial<IssuerProfile> =>
  Object.fromEntries(
    singleFieldsOf(template)
      .filter((field) => ownDetailOf(field) && read(field.key).text !== '')
      .map((field) => [ownDetailOf(field), read(field.key).text]),
  );

export function isIssuedBy(form: FilledForm, profile: IssuerProfile): boolean {
  const { companyName, representative } = profileTypedIn(form);
  return (companyName ?? representative) === (profile.companyName || profile.representative).trim();
}
