import type { FormTemplate } from '@/types/template';

import { formsJson } from './generated/forms';

const sources: Record<string, string> = JSON.parse(formsJson);
const parsed = new Map<string, FormTemplate>();

/** The same object each time, so that it can key caches. */
export function findTemplate(id: string): FormTemplate | undefined {
  const source = sources[id];
  if (source && !parsed.has(id)) parsed.set(id, JSON.parse(source));
  return parsed.get(id);
}
