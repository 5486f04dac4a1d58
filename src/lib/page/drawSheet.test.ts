import { formOf, linesOf, sheetsOf } from '@test/pages/paperOf';

import { limitOf } from '@/lib/fields/fieldTypes';

import { layOutPages } from './layOutPages';
import { layoutFaults } from '../../../scripts/samples/layoutFaults';
import { textsOn } from '../../../scripts/samples/printedText';
import { everyField, formWith, sampleForm, valueFor } from '../../../scripts/samples/sampleForms';
import { readTemplates } from '../../../scripts/templates/readTemplates';

const templates = readTemplates();
const images = { seal: 'data:image/png;base64,AAAA' };
const rows = (count) => Array.from({ length: count }, () => ({ name: '토너', unitPrice: '1000' }));

describe('a later sheet', () => {
  test('names its paper, customer and number', () => {
    const [first, ...later] = sheetsOf('quotation', { partnerName: '다라물산', items: rows(70) });
    expect(first.join()).not.toContain('(계속)');
    expect(later.map(([head]) => head)).toEqual(Array(2).fill('견적서 (계속) · 다라물산 · No. 2026-001'));
  });

  test('shortens a long name, which the first sheet has whole', () => {
    const [, [head]] = sheetsOf('quotation', { partnerName: '가'.repeat(200), items: rows(40) });
    expect(head).toBe(`견적서 (계속) · ${'가'.repeat(20)}… · No. 2026-001`);
  });

  test('is not the first of a second copy', () => {
    const sheets = sheetsOf('transaction-statement', { items: rows(40) });
    expect(sheets.map(([head]) => head.includes('(계속)'))).toEqual([false, true, false, true]);
  });
});

test.each(templates.filter(({ categoryId }) => categoryId === 'contract').map((form) => [form.id, form]))(
  'the signatures of %s share their sheet with a term, wherever the text ends',
  (_, template) => {
    for (let count = 0; count <= 24; count++) {
      let serial = 0;
      const typed = everyField(
        template,
        (most) => Math.min(most, Math.floor(count / 2)),
        (field) =>
          field.type === 'multiline' ? '내용\n'.repeat(count % 5) : valueFor(field, false, ++serial),
      );
      const layout = layOutPages(formWith(template, typed), images);
      expect(layoutFaults(layout)).toEqual([]);
      expect(textsOn(layout.sheets.at(-1)).some(({ role, text }) => !role && text !== '')).toBe(true);
    }
  },
);

describe('the seal', () => {
  const sealOn = (form) => layOutPages(form, images).sheets[0].find(({ blends }) => blends);

  test('keeps its size and its place where no other line is near', () => {
    expect(sealOn(formOf('quotation'))).toMatchObject({ width: 58, height: 58 });
  });

  test.each([0, 11])('stays off the telephone and the address in a half-sheet copy of %i rows', (count) => {
    const typed = {
      issuerAddress: '서울특별시 가나구 다라로 123번길 45, 가나빌딩 102호',
      items: rows(count),
    };
    expect(layoutFaults(layOutPages(formOf('transaction-statement', typed), images))).toEqual([]);
  });

  test('is at least 13 mm wide on every typical paper', () => {
    const small = templates.filter((template) => sealOn(sampleForm(template, 'typical'))?.width < 49);
    expect(small.map(({ id }) => id)).toEqual([]);
  });
});

test.each(templates.filter(({ layoutId }) => layoutId === 'ceremonial').map((form) => [form.id, form]))(
  '%s keeps inside its frame with every field at its limit',
  (_, template) => {
    for (const piece of ['뷁', '가\n', '😀', 'W ']) {
      const typed = everyField(
        template,
        (most) => most,
        (field) =>
          field.type === 'text' || field.type === 'multiline'
            ? [...piece.repeat(limitOf(field))].slice(0, limitOf(field)).join('')
            : valueFor(field, true, 1),
      );
      const layout = layOutPages(formWith(template, typed), images);
      expect(layout.sheets).toHaveLength(1);
      expect(layoutFaults(layout)).toEqual([]);
      const body = textsOn(layout.sheets[0]).filter(({ role }) => role !== 'margin');
      expect(Math.max(...body.map(({ baseline }) => baseline))).toBeLessThan(980);
    }
  },
);

test('a period with no end is left open', () => {
  expect(linesOf('resume', { education: [{ school: '가나대학교', from: '2023-03' }] })).toContain(
    '2023. 3. ~',
  );
});
