import { filled, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { repositoriesUnderContract } from '@test/storage/repositoriesUnderContract';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { locate } from '@/lib/document/places';
import { formsToSuggestFrom } from '@/lib/people/personFields';
import { personSuggestion } from '@/lib/storage/suggestionUses';
import { createDetailLog } from '@/lib/suggestions/detailLog';
import { valuesFromSuggestion } from '@/lib/suggestions/suggestions';
import type { Person } from '@/types/person';

const name = '김민수';
const ELDER = { name, department: '영업팀', position: '부장', birth: '1970. 1. 2.', address: '가나구 1' };
const YOUNGER = { name, department: '영업팀', birth: '1999. 3. 4.' };

describe.each(repositoriesUnderContract)('people remembered on %s', (_, openRepository) => {
  async function after(...papers: [templateId: string, typing: Typing][]) {
    const { workspace, write } = await openWorkspace(await openRepository());
    const ids = [];
    for (const paper of papers) ids.push((await write(...paper)).draft.id);
    const suggested = async (text: string, exceptDocumentId = '') =>
      (await workspace.listSuggestions({ kind: 'person', text, exceptDocumentId, limit: 3 })).map(
        ({ details }) => details,
      );
    return { workspace, ids, suggested };
  }

  test('are found by first letters or 초성, until their papers are deleted', async () => {
    const { workspace, ids, suggested } = await after(
      ['employment-certificate', ELDER],
      ['award-certificate', { name: '심청' }],
    );
    for (const text of ['김', '김미', 'ㄱㅁㅅ']) expect(await suggested(text)).toEqual([ELDER]);
    expect(await suggested('')).toEqual([{ name: '심청' }, ELDER]);
    expect(await suggested('김', ids[0])).toEqual([]);
    await workspace.remove(ids[0]);
    expect(await suggested('김')).toEqual([]);
  });

  test("are put together from one person's papers, the newest winning", async () => {
    const { suggested } = await after(
      ['employment-certificate', ELDER],
      ['employment-contract', { workerName: name, workerBirth: ELDER.birth, workerPhone: '010-0000-1111' }],
      ['employment-certificate', { name, birth: ELDER.birth, department: '총무팀' }],
      ['award-certificate', { name, department: '영업팀' }],
      ['privacy-consent', { name }],
    );
    expect(await suggested('김')).toEqual([{ ...ELDER, department: '총무팀', phone: '010-0000-1111' }]);
  });

  test('are never mixed with a namesake, even in one 소속', async () => {
    const unknown = { name, department: '영업팀', phone: '010-0000-2222' };
    const { suggested } = await after(
      ['employment-certificate', ELDER],
      ['employment-certificate', YOUNGER],
      ['leave-request', unknown],
    );
    expect(await suggested('김')).toEqual([unknown, YOUNGER, ELDER]);
  });

  test.each(['resume', 'self-introduction', 'career-description'])(
    "never bring an employer's records into %s",
    async (id) => {
      const own = { name, birth: ELDER.birth, phone: '010-0000-1111' };
      const { workspace, suggested } = await after(
        ['resume', own],
        ['personnel-record', { ...ELDER, phone: '02-000-0000', email: 'kim@work.example' }],
        ['leave-request', { name: '김철수', phone: '02-000-0001' }],
      );
      const templateIds = formsToSuggestFrom(filled(id).template);
      const query = { kind: 'person', text: '김', exceptDocumentId: '', limit: 1, templateIds } as const;
      expect(await workspace.listSuggestions(query)).toEqual([personSuggestion(own)]);
      expect(await suggested('김민')).toMatchObject([{ email: 'kim@work.example' }]);
    },
  );

  test('come from rows too, and without the 직위 that follows a name', async () => {
    const recipients = ['영업팀', '총무팀'].map((department) => ({ name, department }));
    const { suggested } = await after(
      ['award-certificate', { recipients }],
      ['work-report', { reporter: '심청 대리' }],
    );
    expect(await suggested('김')).toEqual(recipients);
    expect(await suggested('심')).toEqual([{ name: '심청', position: '대리' }]);
  });
});

describe('picking a person', () => {
  function picked(form: FilledForm, key: string, person: Person, log = createDetailLog(form)) {
    const suggestion = personSuggestion(person);
    return valuesFromSuggestion(form, locate(form.template, key), suggestion, (at) =>
      log.originOf(form, at, suggestion),
    );
  }

  test("leaves nothing of the namesake's who was there", () => {
    const values = picked(filled('employment-certificate', ELDER), 'name', YOUNGER);
    expect(values).toMatchObject({ ...YOUNGER, position: null, address: null });
  });

  test('keeps what was just typed', () => {
    const blank = filled('employment-certificate');
    const log = createDetailLog(blank);
    const form = fillForm(blank.template, { ...blank.draft, values: { position: '이사' } });
    log.noteTyped(form, 'position');
    expect(picked(form, 'name', ELDER, log)).not.toHaveProperty('position');
  });

  test('fills only their own row or side, and no 소속 into an 이력서', () => {
    expect(picked(filled('award-certificate', { recipients: [{}, {}] }), 'recipients.1.name', ELDER)).toEqual(
      {
        'recipients.1.name': name,
        'recipients.1.department': '영업팀',
      },
    );
    expect(Object.keys(picked(filled('loan-note'), 'borrowerName', ELDER)).join()).not.toContain('lender');
    expect(Object.values(picked(filled('resume'), 'name', ELDER)).join()).not.toMatch(/영업팀|부장/);
  });
});
