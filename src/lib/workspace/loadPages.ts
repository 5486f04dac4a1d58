import type { FilledForm } from '@/lib/document/fillForm';
import { imageNamesIn } from '@/lib/document/imageNames';
import type { FontLoader } from '@/lib/page/fonts/createFontLoader';
import { layOutPagesWithPauses } from '@/lib/page/layOutPages';
import { type Pages, pagesOf } from '@/lib/page/pages';
import type { ImageStore } from '@/types/ports';

export type { Pages };

/** The document's sheets, with its pictures and fonts inside. A missing picture is left out. */
export async function loadPages(
  form: FilledForm,
  store: Pick<ImageStore, 'read'>,
  loadFonts: FontLoader,
): Promise<Pages> {
  const pictures = imageNamesIn(form.draft.values).map(async (name) => {
    const uri = await store.read(name);
    return uri ? [[name, uri] as const] : [];
  });
  const layout = await layOutPagesWithPauses(form, Object.fromEntries((await Promise.all(pictures)).flat()));
  return pagesOf(layout, await loadFonts(layout.fontFiles));
}
