import { takeCharacters } from '@/lib/fields/characters';
import { cleanLine, TEXT_LIMIT } from '@/lib/fields/fieldTypes';
import type { Draft } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import { singleFieldsOf } from './places';
import { recipientNames } from './recipients';
import { typedAt } from './values';

export const COPY_MARK = ' 사본';

/** The recipients, or the customer and the subject, or else the form's name. */
function followedTitle(template: FormTemplate, { values }: Draft): string {
  const [first, ...others] = recipientNames(template, values);
  if (first) return others.length > 0 ? `${first} 외 ${others.length}명` : first;
  const parts = singleFieldsOf(template)
    .filter(({ meaning }) => meaning === 'partner.name' || meaning === 'subject')
    .map(({ key }) => cleanLine(typedAt(values, key)));
  return takeCharacters(parts.filter(Boolean).join(' '), TEXT_LIMIT) || template.name;
}

/** Whether the title is the followed one, marked as a copy once or more. */
function hasCopyTitle(template: FormTemplate, draft: Draft): boolean {
  if (draft.sourceDocumentId === null || !draft.title.endsWith(COPY_MARK)) return false;
  const followed = followedTitle(template, draft);
  return (
    draft.title.startsWith(followed) && draft.title.slice(followed.length).replaceAll(COPY_MARK, '') === ''
  );
}

/** Until the user types a title it follows the name. A copy stays "… 사본" for as long as that is the same. */
export const withFollowingTitle = (template: FormTemplate, draft: Draft): Draft =>
  draft.titleTyped || hasCopyTitle(template, draft)
    ? draft
    : { ...draft, title: followedTitle(template, draft) };

/** Version 1.1.0 stored every copy's title as if the user had typed it. */
export const withCopyTitleUntyped = (template: FormTemplate, draft: Draft): Draft =>
  !draft.asksWhenInDoubt && hasCopyTitle(template, draft) ? { ...draft, titleTyped: false } : draft;

export const withTypedTitle = (draft: Draft, title: string): Draft => ({
  ...draft,
  title,
  titleTyped: cleanLine(title) !== '',
});
