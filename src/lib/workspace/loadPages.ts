import type { FilledForm } from '@/lib/document/fillForm';
import { imageNamesIn } from '@/lib/document/imageNames';
import { loadPageFonts } from '@/lib/page/loadPageFonts';
import { renderPages } from '@/lib/page/renderPages';
import type { ImageStore } from '@/types/ports';

export type Pages = ReturnType<typeof renderPages>;

/** The document's sheets, with its pictures and fonts inside. A missing picture is left out. */
export async function loadPages(form: FilledForm, store: ImageStore): Promise<Pages> {
  const pictures = imageNamesIn(form.draft.values).map(async (name) => {
    const uri = await store.read(name);
    return uri ? [[name, uri] as const] : [];
  });
  const [fonts, found] = await Promise.all([loadPageFonts(form.template), Promise.all(pictures)]);
  return renderPages(form, { ...fonts, images: Object.fromEntries(found.flat()) });
}
