import type { FormTemplate } from '@/types/template';

/** The serif is most of a megabyte, so only the forms that print in it load it. */
export async function loadPageFonts({ layoutId }: FormTemplate): Promise<{ serifFont?: string }> {
  if (layoutId !== 'ceremonial') return {};
  const { serifFontJson } = await import('@/templates/generated/serifFont');
  return { serifFont: JSON.parse(serifFontJson) };
}
