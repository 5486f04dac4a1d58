import { field, launch, sees, tap, type } from '@test/phone/phoneUser';
import { fireEvent } from '@testing-library/react-native';

beforeEach(launch);

beforeEach(async () => {
  await type({ '서식 검색': '상장' });
  await tap(/^상장, /);
  await tap('여러 명에게 주기');
  await type({ '붙여넣을 내용': '성춘향 영업팀\n이몽룡 총무팀' });
  await tap('2줄 넣기');
});

test('a certificate for many has a numbered sheet for each', async () => {
  expect(await sees(/^2명에게 한 장씩/)).toHaveTextContent(/-001 ~ \d+-002$/);
  await tap('미리보기');
  await tap('계속 내보내기');
  await sees('A4 2쪽');
});

test('the next certificate follows its numbers, and suggests its people', async () => {
  await tap('뒤로');
  await tap(/^상장, /);
  expect((await field('제 호')).props.value).toMatch(/-003$/);
  fireEvent(await field('성명'), 'focus');
  await type({ 성명: 'ㅇㅁ' });
  await tap(/^이몽룡/);
  expect((await field('소속')).props.value).toBe('총무팀');
});

test('the list can be emptied for another group, and brought back', async () => {
  await tap('명단 비우기');
  expect((await field('성명')).props.value).toBe('');
  await tap('비운 명단 되돌리기');
  await sees(/^2명에게 한 장씩/);
});
