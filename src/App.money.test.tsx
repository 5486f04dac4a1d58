import { launch, sees, tap, type, writeQuotation } from '@test/phone/phoneUser';
import { fireEvent, screen } from '@testing-library/react-native';

const tick = (name: string) => fireEvent.press(screen.getByRole('checkbox', { name }));

beforeEach(launch);

test('면세, a rate and 원천징수 change the total, and a tick that is undone gives the VAT back', async () => {
  await writeQuotation();
  tick('면세 1');
  expect(await sees('합계 11,000원')).toBeOnTheScreen();
  tick('면세 1');
  await tap('금액 조정');
  await type({ 할인율: '10' });
  expect(await sees('합계 10,890원')).toBeOnTheScreen();
  tick('원천징수');
  expect(await sees('일금 구천오백구십원정')).toBeOnTheScreen();
  tick('원천징수');
  expect(await sees('합계 10,890원')).toBeOnTheScreen();
});
