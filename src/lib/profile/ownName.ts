// Someone with no business, such as a freelancer, issues papers under their own name.
import type { FilledForm } from '@/lib/document/fillForm';
import { type Place, singleFieldsOf } from '@/lib/document/places';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';
import type { IssuerProfile } from '@/types/document';
import type { ProfileKey, Section } from '@/types/template';

const OF_A_BUSINESS: (ProfileKey | null)[] = ['companyName', 'bizNo', 'businessType', 'businessItem', 'fax'];

const has = ({ template, read }: FilledForm, detail: ProfileKey) =>
  singleFieldsOf(template).some(({ key, prefillFrom }) => prefillFrom === detail && read(key).text !== '');

export const isIssuedByPerson = (form: FilledForm) =>
  has(form, 'representative') && !has(form, 'companyName') && !has(form, 'bizNo');

/** With a name and no 등록번호, what only a business has is neither asked for nor printed as an empty cell. */
export function isOnlyForBusiness(form: FilledForm, { section, field }: Pick<Place, 'section' | 'field'>) {
  if (section.print !== 'party' || !section.mayBePerson || !OF_A_BUSINESS.includes(field.prefillFrom))
    return false;
  // A receipt in a shop's name still needs that shop's number.
  return field.required ? isIssuedByPerson(form) : has(form, 'representative') && !has(form, 'bizNo');
}

/** A contract names a party in its 상호 and leaves 대표자 optional, so a person's name goes in the former. */
export function profileForParty({ fields }: Section, profile: IssuerProfile): IssuerProfile {
  const isRequired = (detail: ProfileKey) =>
    fields.find(({ prefillFrom }) => prefillFrom === detail)?.required;
  const namesPerson =
    !profile.companyName &&
    !profile.bizNo &&
    isRequired('companyName') &&
    isRequired('representative') === false;
  return namesPerson ? { ...profile, companyName: profile.representative, representative: '' } : profile;
}

/** VAT is a registered business's to charge, and tax is mostly withheld from those who have none. */
export function taxUnlikeIssuer(form: FilledForm, { field }: Place): Problem | undefined {
  if (field.meaning === 'withholds' && form.pricing().withholding && has(form, 'bizNo'))
    return cautionOf('등록번호가 적혀 있습니다. 과세 사업자라면 보통 원천징수를 하지 않습니다.');
  const isSuppliersNumber = field.prefillFrom === 'bizNo' && form.template.deal?.side === 'supplier';
  return isSuppliersNumber && form.pricing().totals?.vat && isIssuedByPerson(form)
    ? cautionOf(
        '사업자가 아니면 부가세를 받을 수 없습니다. 부가세 없음을 고르거나 등록번호를 입력해 주십시오.',
      )
    : undefined;
}
