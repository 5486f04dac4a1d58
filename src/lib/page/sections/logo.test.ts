import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import { formSummaries } from '@/templates/catalogue';
import { findTemplate } from '@/templates/findTemplate';

import { layoutFaults } from '../../../../scripts/samples/layoutFaults';
import { sampleForm } from '../../../../scripts/samples/sampleForms';
import { sampleImages } from '../../../../scripts/samples/sampleImages';

const withLogo = ({ template, draft }: FilledForm, logo: string) =>
  fillForm(template, { ...draft, values: { ...draft.values, logo } });

const headed = formSummaries.filter(
  ({ id, categoryId }) => categoryId === 'trade' || id === 'official-letter',
);

test.each(headed.map(({ id }) => id))('a logo heads each copy of %s, clear of its text', (id) => {
  const form = sampleForm(findTemplate(id)!, 'typical');
  const plain = layOutPages(form, sampleImages);
  const layout = layOutPages(withLogo(form, 'logo'), sampleImages);
  const marks = layout.sheets.flat();
  const logos = marks.filter((mark) => mark.kind === 'picture').filter(({ name }) => name === '로고');
  const covered = marks.filter(
    (mark) =>
      mark.kind === 'text' &&
      mark.text !== '' &&
      logos.some(
        ({ x, y, width, height }) =>
          mark.x < x + width &&
          x < mark.x + mark.width &&
          y < mark.baseline &&
          mark.baseline - mark.size < y + height,
      ),
  );

  expect(logos).toHaveLength(form.template.copies?.length ?? 1);
  expect([covered, layoutFaults(layout), layout.sheets.length]).toEqual([[], [], plain.sheets.length]);
  expect(layOutPages(withLogo(form, 'gone.png'), sampleImages)).toEqual(plain);
});
