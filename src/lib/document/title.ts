import { takeCharacters } from '@/lib/fields/characters';
import { cleanLine, TEXT_LIMIT } from '@/lib/fields/fieldTypes';
import type { Draft } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import { singleFieldsOf } from './places';
import { typedAt } from './values';

/** Until the user types a title, it is the customer and the subject, or else the form's name. */
export function withFollowingTitle(template: FormTemplate, draft: Draft): Draft {
  if (draft.titleTyped) return draft;
  const parts = singleFieldsOf(template)
    .filter(({ meaning }) => meaning === 'partner.name' || meaning === 'subject')
    .map(({ key }) => cleanLine(typedAt(draft.values, key)));
  const title = takeCharacters(parts.filter(Boolean).join(' '), TEXT_LIMIT) || template.name;
  return { ...draft, title };
}

export const withTypedTitle = (draft: Draft, title: string): Draft => ({
  ...draft,
  title,
  titleTyped: cleanLine(title) !== '',
});
