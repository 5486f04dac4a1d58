import { expect, test } from '@test/browser/fixtures';

import { pdfPageTexts } from '../scripts/samples/poppler';

test('the writer of a first paper is kept, and a job application takes only what is private', async ({
  user,
}) => {
  await user.setProfile();
  await user.start('휴가신청서');
  await user.fill({ 성명: '성춘향', 소속: '영업팀' });
  await user.tap('내 정보로 저장');
  await user.fill({ 직위: '대리', 비상연락처: '01000005678' });
  await user.back();

  await user.start('업무보고서');
  await expect(user.field('보고자')).toHaveValue('성춘향 대리');
  await user.back();

  await user.start('이력서');
  await expect(user.field('연락처')).toHaveValue('010-0000-5678');
  await user.preview();
  await expect(user.paper()).toContainText('성춘향');
  await expect(user.paper()).not.toContainText(/가나상사|영업팀|대리/);
});

test('twenty certificates take one paste and five taps', async ({ user }) => {
  const names = [...'가나다라마바사아자차카타파하고노도로모보'].map((letter) => `성${letter}향`);
  await user.setProfile();
  await user.start('상장');
  await user.tap('여러 명에게 주기');
  await user.fill({ '붙여넣을 내용': names.map((name) => `${name}\t영업팀`).join('\n') });
  await user.tap('20줄 넣기');
  await user.tap('미리보기');
  const { name, bytes } = await user.savePdf();

  expect(name).toContain('성가향 외 19명');
  const sheets = (await pdfPageTexts(bytes)).map((text) => text.replace(/\s/g, ''));
  expect(sheets).toEqual(
    names.map((each, at) => expect.stringMatching(`-0${String(at + 1).padStart(2, '0')}호.*영업팀${each}`)),
  );
});

test('two people of one name are offered apart, and a pick replaces the other whole', async ({
  user,
  page,
}) => {
  for (const person of [
    { 생년월일: '1970-01-02', 소속: '영업팀', 직위: '부장' },
    { 생년월일: '1999-03-04', 소속: '총무팀' },
  ]) {
    await user.start('재직증명서');
    await user.fill({ 성명: '김민수', ...person });
    await user.back();
  }
  await user.start('재직증명서');
  const offered = page.getByRole('group', { name: '전에 쓴 내용' }).getByRole('button');
  await user.fill({ 성명: 'ㄱㅁ' });
  await expect(offered).toHaveCount(2);
  await offered.filter({ hasText: '영업팀 부장 · 1970. 1. 2.' }).click();
  await expect(user.field('직위')).toHaveValue('부장');

  await user.field('성명').click();
  await offered.filter({ hasText: '총무팀' }).click();
  await expect(user.field('생년월일')).toHaveValue('1999. 3. 4.');
  await expect(user.field('직위')).toHaveValue('');

  await user.fill({ 성명: '이몽룡' });
  await user.tap('미리보기');
  await user.tap('성명: ‘김민수’의 정보가 남아 있습니다: 소속, 생년월일');
  await user.tap('남은 정보 지우기');
  await expect(user.field('생년월일')).toHaveValue('');
  await user.tap('되돌리기');
  await expect(user.field('생년월일')).toHaveValue('1999. 3. 4.');
});
