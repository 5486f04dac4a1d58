import { TODAY } from '@test/logic/forms';
import Papa from 'papaparse';

import { placeOf } from '@/lib/document/places';
import { hasReadableValue } from '@/lib/fields/fieldTypes';

import { readPaste } from './readPaste';
import { sampleForm } from '../../../scripts/samples/sampleForms';
import { readTemplates } from '../../../scripts/templates/readTemplates';

it("reads back every form's sample rows, copied from a spreadsheet under their labels", () => {
  for (const template of readTemplates()) {
    const form = sampleForm(template, 'typical');
    for (const section of template.sections.filter(({ repeat, print }) => repeat && print !== 'approval')) {
      const fields = section.fields.filter((field) => hasReadableValue(field) && !field.derive);
      const table = form
        .usedRows(section)
        .map((row) => fields.map((field) => form.read(placeOf(section, field, row).key).text));
      const text = Papa.unparse([fields.map(({ label }) => label), ...table], { delimiter: '\t' });
      const { rows } = readPaste(text, { fields: section.fields, room: 100, today: TODAY });
      const read = rows.map(({ cells }) => fields.map(({ key }) => cells[key]));
      expect({ [`${template.id} ${section.title}`]: read }).toEqual({
        [`${template.id} ${section.title}`]: table,
      });
    }
  }
});
