import { actOn, button, killAndRelaunch, launch, showDocuments, tap, type } from '@test/phone/phoneUser';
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
