import { field, launch, resize, row, tap, type } from '@test/phone/phoneUser';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

beforeEach(async () => {
  await launch();
  await tap(/^견적서, /);
});

test('a table pasted into 품명 leads to 표 붙여넣기', async () => {
  await type({ '품명 1': '복사용지\t3\t15,000\n볼펜\t10\t500' });
  await tap('2줄 넣기');
  expect(await row('품목 1, 복사용지')).toBeOnTheScreen();
  expect(await row('품목 2, 볼펜')).toBeOnTheScreen();
});

test('on a tablet the old sheet stays until the new one is drawn, and neither runs script', async () => {
  const sheets = () => screen.queryAllByTestId('sheet-view', { includeHiddenElements: true });
  resize({ width: 1180, height: 820 });
  fireEvent(await field('작성 중인 서류'), 'layout', {
    nativeEvent: { layout: { width: 660, height: 700 } },
  });
  await waitFor(() => expect(sheets()).toHaveLength(1), { timeout: 15_000 });

  await type({ 수신: '다라물산' });
  await waitFor(() => expect(sheets()).toHaveLength(2), { timeout: 15_000 });
  const next = sheets()[1];
  expect(next?.props).toMatchObject({ javaScriptEnabled: false, scrollEnabled: false });

  act(() => next?.props.onLoadEnd());
  await waitFor(() => expect(sheets()).toHaveLength(1), { timeout: 15_000 });
  expect(sheets()[0]?.props.source.html).toContain('다라물산');
});
