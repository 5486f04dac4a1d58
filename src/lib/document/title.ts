import { takeCharacters } from '@/lib/fields/characters';
import { TEXT_LIMIT } from '@/lib/fields/fieldTypes';
import { cleanLine } from '@/lib/fields/readText';
import { recipientNames } from '@/lib/people/recipients';
import type { Draft } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import { periodNameAt } from './periodName';
import { singleFieldsOf } from './places';
import { typedAt } from './values';

const COPY_MARK = ' 사본';

/** The recipients, or the customer and the subject, or else the form's name. */
function followedTitle(template: FormTemplate, draft: Draft): string {
  const { values } = draft;
  const [first, ...others] = recipientNames(template, values);
  if (first) return others.length > 0 ? `${first} 외 ${others.length}명` : first;
  const parts = singleFieldsOf(template)
    .filter(({ meaning }) => meaning === 'partner.name' || meaning === 'subject' || meaning === 'appliedTo')
    .map(({ key }) => periodNameAt(template, draft, key) ?? cleanLine(typedAt(values, key)));
  return takeCharacters(parts.filter(Boolean).join(' '), TEXT_LIMIT) || template.name;
}

/** Until the user types a title it follows the name. */
export function withFollowingTitle(template: FormTemplate, draft: Draft): Draft {
  if (draft.titleTyped) return draft;
  const title = followedTitle(template, draft);
  const isStillCopy = draft.title.endsWith(COPY_MARK) && draft.nameWhenCopied === title;
  return isStillCopy ? draft : { ...draft, title, nameWhenCopied: undefined };
}

/** A title that was typed for the original was not typed for the copy, and may name the last customer. */
const asInheritedTitle = (template: FormTemplate, draft: Draft): Draft => ({
  ...draft,
  titleTyped: false,
  nameWhenCopied: followedTitle(template, draft),
});

export const withCopyTitle = (template: FormTemplate, draft: Draft): Draft =>
  asInheritedTitle(template, {
    ...draft,
    title: (draft.title.trim() ? draft.title : template.name) + COPY_MARK,
  });

/** Version 1.1.0 stored every copy's title as if the user had typed it. */
export const withCopyTitleUntyped = (template: FormTemplate, draft: Draft): Draft =>
  !draft.asksWhenInDoubt && draft.sourceDocumentId !== null && draft.title.endsWith(COPY_MARK)
    ? asInheritedTitle(template, draft)
    : draft;

export const withTypedTitle = (draft: Draft, title: string): Draft => ({
  ...draft,
  title,
  titleTyped: cleanLine(title) !== '',
  nameWhenCopied: undefined,
});
