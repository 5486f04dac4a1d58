import type { ExportWarning } from '@/lib/checks/problems';
import { type FilledForm, isHidden, placesIn } from '@/lib/document/fillForm';
import { nameOf } from '@/lib/document/places';
import { holdsPicture } from '@/lib/fields/fieldTypes';
import { showsSeal } from '@/lib/page/paper';
import type { ImageStore } from '@/types/ports';

const MISSING = '이미지를 찾을 수 없어 빈 채로 인쇄됩니다. 다시 골라 주십시오.';

/** The pictures that a paper names and the store no longer has. */
export async function missingPictures(form: FilledForm, images: ImageStore): Promise<ExportWarning[]> {
  const sealOff = !showsSeal(form);
  const pictures = placesIn(form).filter(
    ({ key, field }) =>
      holdsPicture(field) &&
      !isHidden(form, field) &&
      !(field.picture === 'seal' && sealOff) &&
      form.read(key).text !== '',
  );
  const found = await Promise.all(pictures.map(({ key }) => images.read(form.read(key).text)));
  return pictures
    .filter((_, at) => found[at] === null)
    .map((place) => ({
      key: place.key,
      name: nameOf(form.template, place),
      message: MISSING,
      caution: true,
    }));
}
