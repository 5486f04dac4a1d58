import { item, seedOf, type Typing } from '@test/logic/forms';
import { openWorkspace } from '@test/logic/openWorkspace';
import { createMemoryRepository } from '@test/storage/createMemoryRepository';

import { exportWarnings, problemAt } from '@/lib/checks/problems';
import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { locate, repeatingSection } from '@/lib/document/places';
import { withSingleRecipient } from '@/lib/people/recipients';
import { carryOver } from '@/lib/reuse/carryOver';
import { suggestionsFrom } from '@/lib/suggestions/suggestions';

import { createEditor } from './editorStore';

// Its question is a sheet, which cannot load in Node.
jest.mock('@/shell/confirm', () => ({}));

beforeAll(() => jest.useFakeTimers());

const leftIn = (form: FilledForm) =>
  exportWarnings(form).flatMap(({ message }) => (/남아 있습니다|아직 적혀/.test(message) ? message : []));

async function open(id: string, typing: Typing) {
  const { workspace, write } = await openWorkspace(createMemoryRepository());
  const editor = createEditor(workspace, await write(id, typing));
  const form = () => editor.store.getState().form;
  return {
    ...editor,
    form,
    left: () => leftIn(fillForm(editor.template, form().draft)),
    type(texts: Record<string, string>) {
      for (const [key, text] of Object.entries(texts))
        for (let length = 0; length <= text.length; length++) editor.setValue(key, text.slice(0, length));
    },
    answer(key: string, choice: string) {
      const { answers } = problemAt(form(), locate(editor.template, key)!)!;
      editor.setValues(answers!.find(({ label }) => label === choice)!.alsoSets!);
    },
  };
}

const PERSON = { name: '성춘향', birth: '1995. 10. 15.', address: '마바시 사아로 34' };
const CAREER = { ...PERSON, posts: [{ department: '영업팀' }, { department: '총무팀' }] };
const CUSTOMER = { partnerName: '다라물산', partnerBizNo: '123-45-67891', items: [item('1', '1,000')] };
const APPLICATION = { company: '(주)가나전자', questions: [{ answer: '가나 전자의 제품을 썼습니다.' }] };
const LETTER = { recipient: '다라물산', attention: '구매팀장' };

const hers = (labels: string) => [`‘성춘향’의 정보가 남아 있습니다: ${labels}`];
const theirs = (labels: string) => [`‘다라물산’의 정보가 남아 있습니다: ${labels}`];
const STILL_NAMED = ['바꾸기 전 이름 ‘(주)가나전자’가 아직 적혀 있습니다.'];

test.each<[string, Record<string, string>, string[], Typing]>([
  ['employment-certificate', { name: '이몽룡' }, hers('생년월일, 주소'), PERSON],
  ['employment-certificate', { name: '성춘' }, hers('생년월일, 주소'), PERSON],
  ['employment-certificate', { name: '이몽룡', birth: '19900101' }, hers('주소'), PERSON],
  ['employment-certificate', { name: '성춘향' }, [], PERSON],
  ['employment-certificate', { name: '이몽룡' }, [], { ...PERSON, name: '' }],
  ['career-certificate', { name: '이몽룡' }, hers('생년월일, 주소, 경력 사항'), CAREER],
  ['official-letter', { recipient: '마바유통' }, theirs('참조'), LETTER],
  ['transaction-statement', { partnerName: '마바유통' }, theirs('공급받는자 등록번호'), CUSTOMER],
  ['transaction-statement', { partnerName: '(주) 다라물산' }, [], CUSTOMER],
  ['self-introduction', { company: '다라화학' }, STILL_NAMED, APPLICATION],
  ['self-introduction', { company: '' }, STILL_NAMED, APPLICATION],
  ['self-introduction', { company: '가나전자 서비스' }, [], APPLICATION],
  ['self-introduction', { company: '다라화학', 'questions.0.answer': '새 답변' }, [], APPLICATION],
])('on a filled %s, typing %j is warned of with %j', async (id, typed, left, opened) => {
  const editor = await open(id, opened);
  editor.type(typed);
  expect(editor.left()).toEqual(left);
});

test('one answer clears the details and the rows, but not what was typed since', async () => {
  const editor = await open('career-certificate', CAREER);
  editor.type({ name: '이몽룡', address: '자차시 카타로 5' });
  editor.answer('name', '남은 정보 지우기');
  expect(JSON.stringify(editor.form().draft)).not.toMatch(/성춘향|1995|영업팀|총무팀/);
  expect(editor.form().read('address').text).toBe('자차시 카타로 5');
});

test('details that were kept are asked about again for the next name', async () => {
  const editor = await open('employment-certificate', { ...PERSON, name: '성춘양' });
  editor.type({ name: '성춘향' });
  editor.answer('name', '그대로 쓰기');
  expect(editor.left()).toEqual([]);
  editor.type({ name: '이몽룡' });
  expect(editor.left()).toEqual(hers('생년월일, 주소'));
});

test('a pick brings its own details, even equal ones, and leaves the rows in doubt wherever they move', async () => {
  const editor = await open('career-certificate', CAREER);
  editor.pick(locate(editor.template, 'name')!, { ...PERSON, name: '이몽룡' });
  editor.rows.remove(repeatingSection(editor.template, 'posts')!, 0);
  expect(editor.left()).toEqual(hers('경력 사항'));
});

test('an unanswered question goes with the person who comes to head a list', async () => {
  const { template, rows, form, type, left } = await open('completion-certificate', {
    name: '성춘향',
    department: '영업팀',
  });
  type({ name: '이몽룡' });
  const listed = withSingleRecipient(template, form().draft.values, [{ name: '심청' }]);
  rows.replaceAll(repeatingSection(template, 'recipients')!, listed);
  expect(left()).toEqual(hers('소속'));
});

test('an unanswered question goes on to the next paper of the deal', async () => {
  const editor = await open('quotation', CUSTOMER);
  const { template } = await open('transaction-statement', {});
  editor.type({ partnerName: '마바유통' });
  expect(leftIn(fillForm(template, carryOver(editor.form(), template, seedOf())))).toEqual(
    theirs('공급받는자 등록번호'),
  );
});

test.each<[string, Record<string, string>, Typing]>([
  ['employment-certificate', { name: '이몽룡' }, PERSON],
  ['quotation', { partnerName: '마바유통' }, CUSTOMER],
])('what is left on a %s is not remembered for %j', async (id, typed, opened) => {
  const editor = await open(id, opened);
  const remembered = () => JSON.stringify(suggestionsFrom(editor.form()));
  expect(remembered()).toMatch(/사아로|67891/);
  editor.type(typed);
  expect(remembered()).not.toMatch(/사아로|67891/);
});
