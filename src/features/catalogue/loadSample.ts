import { fillForm } from '@/lib/document/fillForm';
import { templateFor } from '@/lib/workspace/formOf';
import type { Draft } from '@/types/document';

type Samples = { drafts: Record<string, Draft>; images: Record<string, string> };

/** A form filled with made-up values, and its pictures. Neither is ever stored. */
export async function loadSample(templateId: string) {
  const { samplesJson } = await import('@/templates/generated/samples');
  const { drafts, images }: Samples = JSON.parse(samplesJson);
  const draft = drafts[templateId];
  if (!draft) throw new Error(`${templateId} has no sample`);
  return {
    form: fillForm(templateFor(templateId), draft),
    images: { read: async (name: string) => images[name] ?? null },
  };
}
