import { filled, TODAY } from '@test/logic/forms';

import { exportWarnings } from '@/lib/checks/problems';
import { editDraft } from '@/lib/document/editDraft';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { layOutPages } from '@/lib/page/layOutPages';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';

import { withSingleRecipient } from './recipients';
import { numbersOf } from './sheetForms';
import { sheetNumbers } from './sheetNumbers';

const CEREMONIAL = formSummaries
  .map(({ id }) => id)
  .filter((id) => templateFor(id).layoutId === 'ceremonial');
const named = (...names: string[]) => names.map((name) => ({ name }));
const sheetTexts = (form: FilledForm) =>
  layOutPages(form).sheets.map((marks) =>
    marks.flatMap((mark) => (mark.kind === 'text' ? mark.text : [])).join('\n'),
  );
const warnedKeys = (form: FilledForm) => exportWarnings(form).map(({ key }) => key);

it.each([
  ['2027-009', ['2027-009', '2027-010', '2027-011']],
  ['2027-999', ['2027-999', '2027-1000', '2027-1001']],
  ['제 9 호', ['제 9 호', '제 10 호', '제 11 호']],
  ['가나', ['가나-1', '가나-2', '가나-3']],
  ['90071992547409930', ['90071992547409930', '90071992547409931', '90071992547409932']],
  ['', []],
])('numbers three sheets from %p', (first, numbers) => expect(sheetNumbers(first, 3)).toEqual(numbers));

describe.each(CEREMONIAL)('%s', (id) => {
  it('prints each sheet as the single certificate would be', () => {
    const many = filled(id, { number: '2027-009', recipients: named('성춘향', '이몽룡') });
    expect(layOutPages(many).sheets).toEqual([
      ...layOutPages(filled(id, { number: '2027-009', name: '성춘향' })).sheets,
      ...layOutPages(filled(id, { number: '2027-010', name: '이몽룡' })).sheets,
    ]);
  });

  it('gives a hundred people a sheet each, whatever their names', () => {
    const names = Array.from({ length: 100 }, (_, at) => `${'남궁'.repeat(at % 14)}${at}`);
    expect(layOutPages(filled(id, { recipients: named(...names) })).sheets).toHaveLength(100);
  });
});

describe('a list of recipients', () => {
  it("never lends the single recipient's details to the others", () => {
    const single = { name: '심청', department: '총무팀', birth: '1995. 3. 15.' };
    const form = filled('completion-certificate', { ...single, recipients: named('성춘향') });
    expect(sheetTexts(form).join()).not.toMatch(/심청|총무팀|1995/);
  });

  it('falls back on the common 상 이름', () => {
    const recipients = [{ name: '성춘향', prize: '대상' }, { name: '이몽룡' }];
    expect(sheetTexts(filled('award-certificate', { prize: '우수상', recipients }))).toEqual([
      expect.stringContaining('대상'),
      expect.stringContaining('우수상'),
    ]);
  });

  it('skips blank rows, and asks for the name of a row that has anything else', () => {
    const recipients = [{ name: '성춘향' }, {}, { department: '영업팀' }];
    const form = filled('award-certificate', { number: '7', recipients });
    expect(numbersOf(form)).toEqual(['7', '8']);
    expect(warnedKeys(form)).toContain('recipients.2.name');
    expect(warnedKeys(form)).not.toContain('name');
  });

  it('needs a common 직위 only while someone has none', () => {
    const own = { name: '성춘향', post: '자문위원' };
    expect(warnedKeys(filled('letter-of-appointment', { recipients: [own] }))).not.toContain('post');
    expect(warnedKeys(filled('letter-of-appointment', { recipients: [own, { name: '심청' }] }))).toContain(
      'post',
    );
  });

  it('gives way to the single recipient again once its last name is erased', () => {
    const form = filled('award-certificate', { name: '심청', recipients: named('성춘향') });
    expect(form.read('name').text).toBe('');
    const draft = { ...form.draft, values: { ...form.draft.values, 'recipients.0.name': '' } };
    expect(fillForm(form.template, draft).read('name').text).toBe('심청');
    expect(sheetTexts(fillForm(form.template, draft))).toEqual([expect.stringContaining('심청')]);
  });

  it('begins with whoever was typed first, once', () => {
    const { template, draft } = filled('award-certificate', { name: '심청', department: '총무팀' });
    const listed = (...names: string[]) => withSingleRecipient(template, draft.values, named(...names));
    expect(listed('성춘향')).toEqual([{ name: '심청', department: '총무팀' }, { name: '성춘향' }]);
    expect(listed('성춘향', '심청')).toEqual(named('성춘향', '심청'));
  });

  it('does not take a namesake in the list for whoever was typed first', () => {
    const first = { name: '심청', department: '총무팀' };
    const namesake = { name: '심청', department: '영업팀' };
    const { template, draft } = filled('award-certificate', first);
    expect(withSingleRecipient(template, draft.values, [namesake])).toEqual([first, namesake]);
    expect(withSingleRecipient(template, draft.values, [namesake, first])).toEqual([namesake, first]);
  });

  it('names the document', () => {
    const { template, draft } = filled('award-certificate', {
      recipients: named('성춘향', '이몽룡', '심청'),
    });
    expect(editDraft(template, draft, TODAY).title).toBe('성춘향 외 2명');
  });
});
