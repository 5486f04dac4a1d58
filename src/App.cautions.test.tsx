import {
  actOn,
  button,
  field,
  launch,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';

beforeEach(launch);

test('leave days that the period cannot hold are mended in one tap', async () => {
  await type({ '서식 검색': '휴가신청서' });
  await tap(/^휴가신청서, /);
  await type({ 시작일: '20270108', 종료일: '20270111', '사용 일수': '4' });
  await tap('2일로 바꾸기');
  expect(await field('사용 일수')).toHaveDisplayValue('2');
});

test("a copy's number is pointed out beside the field, and before export as something to check", async () => {
  const caution = '‘다라물산’ 서류에도 같은 번호가 있습니다.';
  await writeQuotation();
  await showDocuments();
  await actOn('다라물산', '복제');
  await tap(/^다라물산 사본, /);
  await tap('그대로 두기');
  expect(await sees(caution)).toBeOnTheScreen();
  await tap('미리보기');
  expect(await button(`견적번호: ${caution}`)).toBeOnTheScreen();
  expect(await sees(/맞다면 그대로 내보내도 됩니다/)).toBeOnTheScreen();
});
