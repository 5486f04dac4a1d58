// A stored paper is never rewritten, so it can still name an account that the profile has since replaced.
import type { ExportWarning } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';
import { singleFieldsOf } from '@/lib/document/places';
import { typedAt } from '@/lib/document/values';
import type { IssuerProfile, Values } from '@/types/document';
import type { FormTemplate, Section } from '@/types/template';

import { ACCOUNT, accountMark, ownDetailOf, PROFILE_ACCOUNT } from './ownDetails';
import { isIssuedBy } from './profile';

/** Export's caution leads to the editor's notice, and not to the field, whose keyboard would cover that. */
export const FORMER_ACCOUNT_KEY = 'formerAccount';

const digitsOf = (text: string) => text.replace(/\D/g, '');

/** None for an account that was put in place of the profile's on purpose. */
export function formerAccountIn(
  section: Section,
  form: FilledForm,
  profile: IssuerProfile,
): ExportWarning | undefined {
  const key = section.fields.find((field) => ownDetailOf(field) === 'accountNumber')?.key;
  if (!key) return undefined;
  const papers = digitsOf(form.read(key).text);
  const todays = digitsOf(profile.accountNumber);
  if (!papers || !todays || papers === todays) return undefined;
  // Unknown for a paper from 1.1.0, and for one from before the profile had an account.
  const whenWritten = digitsOf(typedAt(form.draft.values, PROFILE_ACCOUNT));
  if (whenWritten ? papers !== whenWritten : !isIssuedBy(form, profile)) return undefined;
  const account = `${profile.bankName} ${profile.accountNumber}`.trim();
  return {
    key: FORMER_ACCOUNT_KEY,
    name: section.title,
    message: `지금 설정에 있는 계좌(${account})와 다릅니다.`,
    caution: true,
  };
}

export function todaysAccount(template: FormTemplate, profile: IssuerProfile): Values {
  const entries = singleFieldsOf(template).flatMap((field) => {
    const detail = ownDetailOf(field);
    return detail && ACCOUNT.includes(detail) ? [[field.key, profile[detail]]] : [];
  });
  return { ...Object.fromEntries(entries), ...accountMark(template, profile) };
}
