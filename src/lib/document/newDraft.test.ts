import { filled, madeUpTemplate, seedOf, TODAY } from '@test/logic/forms';
import { sampleProfile } from '@test/storage/sampleRecords';

import { profileTypedIn } from '@/lib/profile/profile';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';

import { placesIn } from './fillForm';
import { newDraft } from './newDraft';
import { rowsOf } from './values';

const quotation = templateFor('quotation');

test.each([
  ['separate', undefined, 'separate'],
  ['separate', 'included', 'included'],
  ['separate', 'none', 'none'],
  ['included', undefined, 'included'],
  ['included', 'separate', 'included'],
  ['included', 'none', 'none'],
  ['none', 'separate', 'none'],
  ['none', 'included', 'none'],
] as const)('a form that says %s, with the default %s, starts in %s', (vatMode, defaultVatMode, expected) => {
  const profile = defaultVatMode ? sampleProfile({ defaultVatMode }) : null;
  expect(newDraft({ ...quotation, vatMode }, seedOf({ profile })).vatMode).toBe(expected);
});

test('a quotation starts as a draft with the date, its number, one row and the profile', () => {
  const profile = sampleProfile({ sealImagePath: 'seal.png' });
  expect(newDraft(quotation, seedOf({ profile, serial: 7 }))).toMatchObject({
    title: '견적서',
    status: 'draft',
    createdAt: TODAY.toISOString(),
    lastExportedAt: null,
    values: {
      date: '2027. 1. 6.',
      number: '2027-007',
      'items.rows': 1,
      'items.0.quantity': '1',
      issuerName: '보기문구',
      accountNumber: '000-0000-0000',
      seal: 'seal.png',
    },
  });
});

test.each([0, 23])('today is the local date, also at %s o’clock', (hour) => {
  const template = madeUpTemplate([
    {
      fields: ['Today', 'ThisMonth', 'ThisYear'].map((name) => ({
        key: `k${name}`,
        initial: `@t${name.slice(1)}`,
      })),
    },
  ]);
  const { values } = newDraft(template, seedOf({ now: new Date(2027, 0, 1, hour, 30) }));
  expect(Object.values(values)).toEqual(['2027. 1. 1.', '2027. 1.', '2027']);
});

test.each(['resume', 'self-introduction', 'resignation-letter'])('%s never takes the company seal', (id) => {
  const { values } = newDraft(
    templateFor(id),
    seedOf({ profile: sampleProfile({ sealImagePath: 'seal.png' }) }),
  );
  expect(Object.values(values)).not.toContain('seal.png');
});

test('every bundled form starts with nothing unreadable in it', () => {
  const faults = formSummaries.flatMap(({ id }) => {
    const form = filled(id);
    return placesIn(form).flatMap(({ key }) => (form.read(key).problem ? `${id}: ${key}` : []));
  });
  expect(faults).toEqual([]);
});

test('a company typed into a document can become the profile', () => {
  const form = filled('quotation', {
    issuerName: ' 가나상사',
    issuerBizNo: '1234567891',
    partnerName: '다라물산',
  });
  expect(profileTypedIn(form)).toEqual({ companyName: '가나상사', bizNo: '123-45-67891' });
});

test.each([
  [undefined, ['담당', '팀장', '대표']],
  [
    ['기안', '원장'],
    ['기안', '원장'],
  ],
  [[], []],
])('with %j kept as the 결재란, a new paper has %j', (approvalTitles, titles) => {
  const profile = { ...sampleProfile(), approvalTitles };
  const { values } = newDraft(templateFor('leave-request'), seedOf({ profile }));
  expect(rowsOf(values, 'approvers').map(({ title }) => title)).toEqual(titles);
});
