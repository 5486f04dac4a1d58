import {
  actOn,
  field,
  launch,
  pause,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';
import { finishShowingSheet, finishTransition } from '@test/phone/system';
import { Platform, StyleSheet, TextInput } from 'react-native';

const focus = jest.mocked(TextInput.prototype.focus);
const focused = () => focus.mock.contexts.map(({ props }) => props['aria-label']);

beforeEach(async () => {
  await launch();
  await writeQuotation();
  await finishTransition();
  focus.mockClear();
});

test('수정하기 focuses the field when the preview has slid away, and no sooner', async () => {
  await tap('미리보기');
  await tap('수정하기');
  await pause(50);
  expect(focused()).toEqual([]);
  await finishTransition();
  expect(focused()).toEqual(['수신']);
});

test("a sheet's field takes the focus once the sheet's window is up", async () => {
  await showDocuments();
  await actOn('다라물산', '이름 바꾸기');
  await field('문서 제목');
  expect(focused()).toEqual([]);
  await finishShowingSheet();
  expect(focused()).toEqual(['문서 제목']);
});

test('on iOS only a box of several lines has a line height', async () => {
  const lineHeightOf = async (name) => StyleSheet.flatten((await field(name)).props.style).lineHeight;
  expect((await lineHeightOf('단가 1')) === undefined).toBe(Platform.OS === 'ios');
  expect(await lineHeightOf('수신')).toBeGreaterThan(0);
});

test('a screen reader hears that a field is required, its unit and what is wrong', async () => {
  const hintOf = async (name) => (await field(name)).props.accessibilityHint;
  expect(await hintOf('수신')).toBe('필수 항목, 예: 다라물산');
  expect(await hintOf('단가 1')).toMatch(/단위 원$/);

  await type({ '단가 1': '모름' });
  const { children: message } = (await sees(/숫자/)).props;
  expect(await hintOf('단가 1')).toContain(`오류: ${message}`);
});

test('a screen reader hears on each chip that a choice is required, and that it is missing', async () => {
  const hint = async () => (await field('병가')).props.accessibilityHint;
  await tap('뒤로');
  await type({ '서식 검색': '휴가신청서' });
  await tap(/^휴가신청서, /);
  expect(await hint()).toBe('필수 항목');

  await tap('미리보기');
  await tap('수정하기');
  await finishTransition();
  expect(await hint()).toMatch(/^필수 항목, .*필수 항목입니다/);
});
