import { expect, test } from '@test/browser/fixtures';
import * as fc from 'fast-check';

import { takeCharacters } from '@/lib/fields/characters';
import { limitOf } from '@/lib/fields/fieldTypes';

import { inspectSheets } from '../../scripts/samples/inspectSheets';
import { lostCharacters } from '../../scripts/samples/lostCharacters';
import { renderSample } from '../../scripts/samples/renderSample';
import { everyField, formWith, valueFor } from '../../scripts/samples/sampleForms';
import { readTemplates } from '../../scripts/templates/readTemplates';

const RUNS = Number(process.env.PAGE_RUNS ?? 6);
const SEED = Number(process.env.PAGE_SEED ?? 20261014);

const PIECES = [
  ...[
    '견적',
    '납품을 ',
    '확인하였습니다. ',
    '뷁뷁뷁뷁뷁뷁뷁뷁',
    '大韓民國',
    '株式會社 ',
    'Nguyễn Đức ',
    'สมชาย ใจดี',
    '☑',
    '😀',
    '👨‍👩‍👧',
    '🇰🇷',
  ],
  ...[
    'WWWMMM',
    'mmww@%',
    'illustrated ',
    'Quick Fox ',
    '0123456789',
    '1,234,567원 ',
    '㈜',
    '℃±×→',
    '“인용” ',
  ],
  ...['<b>&', '(괄호)', '_~|\\', ' ', '   ', '\t', '\n', '\n\n', '\n- ', '\n'.repeat(70)],
];

const texts = fc.oneof(
  { weight: 1, arbitrary: fc.constant('') },
  { weight: 6, arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 5 }) },
  {
    weight: 2,
    arbitrary: fc.string({ unit: fc.constantFrom(...PIECES), minLength: 10, maxLength: 60, size: 'max' }),
  },
  { weight: 1, arbitrary: fc.constantFrom(...PIECES).map((piece) => piece.repeat(400)) },
);

const documents = fc.record({
  // Fields take these in turn.
  texts: fc.array(texts, { minLength: 1, maxLength: 23, size: 'max' }),
  rows: fc.oneof(fc.nat(4), fc.nat(24)),
  largeFigures: fc.boolean(),
  vatMode: fc.constantFrom('separate', 'included', 'none'),
});

const templates = readTemplates().filter(
  ({ featured, id }) => featured || id === 'employment-contract' || id === 'cash-book',
);

for (const [formIndex, template] of templates.entries()) {
  test(`${template.id} holds any text`, async ({ page }) => {
    const holds = fc.asyncProperty(documents, async ({ texts, rows, largeFigures, vatMode }) => {
      let serial = 0;
      const typed = everyField(
        template,
        (most) => Math.min(most, rows),
        (field) => {
          const text = texts[serial++ % texts.length];
          if (field.type === 'checkbox') return text.length % 2 === 0;
          if (field.type === 'text' || field.type === 'multiline')
            return takeCharacters(text, limitOf(field));
          return text === '' ? '' : valueFor(field, largeFigures, serial);
        },
      );
      const form = formWith(template, typed, template.hasLineItems ? { vatMode } : {});
      expect(await inspectSheets(page, renderSample(form))).toEqual([]);

      expect(lostCharacters(form, await page.locator('body').textContent())).toEqual([]);
    });
    await fc.assert(holds, {
      seed: SEED + formIndex,
      numRuns: RUNS,
      endOnFailure: true,
    });
  });
}
