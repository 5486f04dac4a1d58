import type { FilledForm } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import type { ProfileKey } from '@/types/template';

const OF_A_BUSINESS: (ProfileKey | null)[] = ['companyName', 'bizNo', 'businessType', 'businessItem', 'fax'];

/**
 * Someone with a name and no 등록번호 issues the paper as a person. What only a business has is then neither
 * asked for nor printed as an empty cell.
 */
export function isOnlyForBusiness(
  { read }: FilledForm,
  { section, field }: Pick<Place, 'section' | 'field'>,
) {
  if (section.print !== 'party' || !section.mayBePerson || !OF_A_BUSINESS.includes(field.prefillFrom))
    return false;
  const has = (detail: ProfileKey) =>
    section.fields.some(({ key, prefillFrom }) => prefillFrom === detail && read(key).text !== '');
  // A receipt in a shop's name still needs that shop's number.
  return has('representative') && !has('bizNo') && !(field.required && has('companyName'));
}
