import { exportWarnings, problemAt, waitsForExport } from '@/lib/checks/problems';
import { placesIn } from '@/lib/document/fillForm';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';

import { sampleForm } from './sampleForms';

test.each(formSummaries.map(({ id }) => id))('%s raises no false alarm, new or typically filled', (id) => {
  expect(exportWarnings(sampleForm(templateFor(id), 'typical'))).toEqual([]);

  const empty = sampleForm(templateFor(id), 'empty');
  const problems = placesIn(empty).flatMap((place) => problemAt(empty, place) ?? []);
  expect(problems.filter((problem) => !waitsForExport(problem))).toEqual([]);
});
