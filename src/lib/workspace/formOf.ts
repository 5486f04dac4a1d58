import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { withFirstReleaseMeanings } from '@/lib/document/firstReleaseMeanings';
import { fromStored } from '@/lib/document/storedDocument';
import { withCopyTitleUntyped } from '@/lib/document/title';
import { StorageError } from '@/lib/errors';
import { findTemplate } from '@/templates/findTemplate';
import type { StoredDocument } from '@/types/document';

export function templateFor(id: string) {
  const template = findTemplate(id);
  if (!template) throw new StorageError('unreadableDocument');
  return template;
}

export function formOf(stored: StoredDocument): FilledForm {
  const template = templateFor(stored.document.templateId);
  const draft = withCopyTitleUntyped(template, fromStored(stored));
  return fillForm(template, withFirstReleaseMeanings(template, draft));
}
