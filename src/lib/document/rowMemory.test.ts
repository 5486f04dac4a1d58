import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { fillForm, placesIn } from './fillForm';
import { sampleForm } from '../../../scripts/samples/sampleForms';
import { readTemplates } from '../../../scripts/templates/readTemplates';

const forms = readTemplates().map((template) => sampleForm(template, 'typical'));

const everything = (form) => placesIn(form).map(({ key }) => [key, form.read(key)]);

it('a form refilled key by key reads as a fresh one, and the earlier forms stay as they were', () => {
  const edit = fc.tuple(fc.nat(), fc.constantFrom('', '1', '2,500', '15.000', '0930', '2026. 3. 2.', '글'));
  holds(
    fc.property(fc.constantFrom(...forms), fc.array(edit, { minLength: 1, maxLength: 6 }), (start, edits) => {
      const places = placesIn(start).filter(({ field }) => !field.derive);
      const history = [fillForm(start.template, start.draft)];
      for (const [pick, text] of edits) {
        const earlier = history.at(-1);
        const { key } = places[pick % places.length];
        // Every other form is read only after its successors, as a save that was waiting does.
        if (history.length % 2) everything(earlier);
        history.push(
          earlier.refill({ ...earlier.draft, values: { ...earlier.draft.values, [key]: text } }, key),
        );
      }
      for (const form of history.reverse())
        expect(everything(form)).toEqual(everything(fillForm(form.template, form.draft)));
    }),
  );
});
