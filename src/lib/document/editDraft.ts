import type { Draft } from '@/types/document';
import type { FormTemplate } from '@/types/template';

import { withFollowingTitle } from './title';

/** Stamps a draft that the user has changed. Opening and exporting never do. */
export const editDraft = (template: FormTemplate, draft: Draft, now: Date): Draft => ({
  ...withFollowingTitle(template, draft),
  templateVersion: Math.max(draft.templateVersion, template.version),
  updatedAt: now.toISOString(),
  untouched: undefined,
});
