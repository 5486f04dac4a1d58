import {
  actOn,
  button,
  killAndRelaunch,
  launch,
  sees,
  showDocuments,
  tap,
  type,
} from '@test/phone/phoneUser';
import { fireEvent, screen } from '@testing-library/react-native';

beforeEach(launch);

test('a statement is billed, and the payment outlives a kill', async () => {
  await tap(/^거래명세서, /);
  await type({ '문서 제목': '납품', '공급받는자 상호': '다라물산', '품명 1': '볼펜', '단가 1': '10000' });
  await showDocuments();
  await button(/^납품, /);
  await tap('선택');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^납품, / }));
  await tap('묶어서 청구하기');
  await type({ '문서 제목': '청구' });
  await showDocuments();
  await button(/^청구, .*미수, 11,000원/);
  await actOn('청구', '입금 확인');
  await tap('확인');
  await button(/^청구, .*입금 \d/);

  await killAndRelaunch();
  await showDocuments();
  expect(await button(/^청구, .*입금 \d/)).toBeOnTheScreen();
  expect(await button(/^납품, .*청구함/)).toBeOnTheScreen();
});

test('a bundle asks about an 입금액 while an earlier invoice is owed', async () => {
  const line = { '공급받는자 상호': '다라물산', '품명 1': '볼펜', '단가 1': '10000' };
  async function bundle(title: RegExp) {
    await showDocuments();
    await button(title);
    await tap('선택');
    fireEvent.press(await screen.findByRole('checkbox', { name: title }));
    await tap('묶어서 청구하기');
  }
  await tap(/^거래명세서, /);
  await type({ '문서 제목': '첫 납품', ...line });
  await bundle(/^첫 납품, /);
  await type({ '문서 제목': '첫 청구' });
  await showDocuments();

  await killAndRelaunch();
  await tap(/^거래명세서, /);
  await type({ '문서 제목': '둘째 납품', ...line });
  await tap('전잔금 11,000원 넣기');
  await tap('잔액과 인수 펼치기');
  await type({ 입금액: '4000' });
  await bundle(/^둘째 납품, /);
  expect(await sees(/입금 4,000원/)).toBeOnTheScreen();
  await tap('예, 그 청구서의 대금입니다');
  await type({ '문서 제목': '둘째 청구' });
  await showDocuments();
  expect(await button(/^둘째 청구, .*미수, 11,000원/)).toBeOnTheScreen();
  expect(await button(/^첫 청구, .*미수 7,000원/)).toBeOnTheScreen();
});

test("an invoice's receipt opens with the offer to mark it paid", async () => {
  await tap(/^청구서, /);
  await type({ '문서 제목': '청구', '품명 1': '볼펜', '단가 1': '10000' });
  await tap('다른 서식으로 이어 쓰기');
  await tap('입금표');
  await tap(/입금 확인$/);
  await sees('입금을 확인했습니다.');
  await showDocuments();
  expect(await button(/^청구, 청구서.*입금 \d/)).toBeOnTheScreen();
});
