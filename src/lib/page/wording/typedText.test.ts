import { holds } from '@test/logic/holds';
import * as fc from 'fast-check';

import { placesIn } from '@/lib/document/fillForm';
import { limitOf } from '@/lib/fields/fieldTypes';

import { meetsCondition } from './conditions';
import { printedText } from '../../../../scripts/samples/printedText';
import { everyField, formWith, valueFor } from '../../../../scripts/samples/sampleForms';
import { readTemplates } from '../../../../scripts/templates/readTemplates';

const OPENINGS = [
  ...[
    '',
    '1. ',
    '2. ',
    '3.',
    '7. ',
    '1) ',
    '2)',
    '가. ',
    '다) ',
    '(1) ',
    '(나) ',
    '① ',
    '③',
    '㉯ ',
    '- ',
    '※ ',
    '•\t',
  ],
  ...['제1호 의안: ', '제2호 ', 'No. ', '대표 ', '담당 ', '예금주: ', '(', '  '],
];
const WORDS = [
  ...['2026. 12. 28.자', '12. 15(수) 18:00까지', '1. 20(수)', '2. 3.', '3. 1절', '1.5톤', '10. 14.'],
  ...['02) 555-1234', '031)000-1234', '010-0000-1234', '{date}', '[[x]]', '$&', '<b>&amp;', '회신 바랍니다.'],
];
const ENDINGS = [
  '',
  '.',
  ' 끝.',
  ' 끝',
  '님',
  '님 귀하',
  ' 귀중',
  ' 귀하 귀하',
  ' 1부',
  ' 2부.',
  ' (인)',
  '호',
  '년',
  ')',
];
const WHOLE_LINES = ['', '-아래-', '다 음', '끝.', '1.', '가.'];

const line = fc.tuple(...[OPENINGS, WORDS, ENDINGS].map((parts) => fc.constantFrom(...parts)));
const entry = fc.record({
  first: line,
  more: fc.array(
    fc.oneof(
      line.map((parts) => parts.join('')),
      fc.constantFrom(...WHOLE_LINES),
    ),
    { maxLength: 4 },
  ),
  skipped: fc.boolean(),
});

const isFreeText = ({ type, derive }) => !derive && (type === 'text' || type === 'multiline');
const squeezed = (text) => text.replace(/\s/g, '');

/** The serial makes each text unlike every other, and unlike the form's own words. */
function textFor(field, { first: [opening, word, ending], more }, serial) {
  const first = `${opening}${word}⟨${serial}⟩${ending}`;
  return [first, ...(field.type === 'multiline' ? more : [])].join('\n').slice(0, limitOf(field));
}

// A text that runs over a sheet's end is interrupted by the page number and by repeated labels.
function isOn(page, typed) {
  if (page.includes(squeezed(typed))) return true;
  const [first, ...others] = typed.split('\n').map(squeezed);
  let at = page.indexOf(first);
  return at >= 0 && others.every((text) => (at = page.indexOf(text, at)) >= 0);
}

test.each(readTemplates().map((template) => [template.id, template]))(
  '%s prints all the characters of every free-text field, in order',
  (_, template) =>
    holds(
      fc.property(
        fc.noShrink(fc.array(fc.noBias(entry), { minLength: 80, maxLength: 80 })),
        fc.boolean(),
        (entries, sparse) => {
          let serial = 0;
          const typed = everyField(
            template,
            (most) => Math.min(most, 2),
            (field) => {
              const drawn = entries[++serial % entries.length];
              if (sparse && drawn.skipped) return '';
              return isFreeText(field) ? textFor(field, drawn, serial) : valueFor(field, false, serial);
            },
          );
          const form = formWith(template, typed);
          const page = squeezed(printedText(form));
          // The editor says of a section with a `printWhen` when it is left out.
          const printed = template.sections.filter((section) => meetsCondition(form, section));
          const lost = placesIn(form, printed)
            .filter(({ key, field }) => isFreeText(field) && form.read(key).text !== '')
            .map(({ key }) => [key, form.draft.values[key]])
            .filter(([, text]) => !isOn(page, text));
          expect(lost).toEqual([]);
        },
      ),
      10,
    ),
);
