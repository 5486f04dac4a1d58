import { field, launch, pause, row, sees, tap, type, writeQuotation } from '@test/phone/phoneUser';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform, View } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { hapticTick } from '@/platform/haptics';

jest.mock('expo-haptics', () => ({
  AndroidHaptics: {},
  performAndroidHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

beforeEach(launch);

const next = async (name: string) => fireEvent(await field(name), 'submitEditing');

async function writeTwoRows() {
  await writeQuotation();
  await next('단위 1');
  await type({ '품명 2': '클립', '단가 2': '500' });
}

test('the next key ends a row, opens a new one, and leaves the table from an empty one', async () => {
  await writeTwoRows();
  expect(await row('품목 1')).toHaveAccessibleName('품목 1, 볼펜, 1 × 11,000, 11,000원');
  expect(screen.queryByLabelText('품명 1')).toBeNull();
  await next('단위 2');
  await next('품명 3');
  expect(screen.queryByLabelText(/^품목 3/)).toBeNull();
});

test('a field that closes with its row is tidied, although no blur is sent', async () => {
  await writeTwoRows();
  fireEvent(await field('단가 2'), 'focus');
  await type({ '단가 2': '1만5천' });
  await tap('품목 2 접기');
  await tap(/^품목 2, /);
  expect(await field('단가 2')).toHaveDisplayValue('15,000');
});

test('합계 확인 필요 opens the closed row at fault', async () => {
  await writeTwoRows();
  await type({ '단가 1': '모름', '수량 2': '2' });
  await sees('단가 확인 필요');
  await tap('합계 확인 필요');
  expect(await field('단가 1')).toHaveDisplayValue('모름');
});

test('a drag moves a row', async () => {
  await writeTwoRows();
  await tap('품목 2 접기');
  await screen.findByTestId('rowHandles', { includeHiddenElements: true }, { timeout: 15_000 });
  // The doubles lay nothing out.
  const spanning = (top: number, bottom: number) => ({ getBoundingClientRect: () => ({ top, bottom }) });
  const table = { ...spanning(0, 120), children: [spanning(0, 60), spanning(60, 120)] };
  Object.assign(screen.getByTestId('rows').parent!.instance as typeof View, table);

  const touches = [30, 40, 100, 100].map((y) => ({ y, absoluteY: y }));
  act(() => fireGestureHandler(getByGestureTestId('rowDrag'), touches));
  await pause(0);
  expect(await row('품목 1')).toHaveAccessibleName(/클립/);
});

test("a tick needs no permission, so on Android it is not the vibrator's", () => {
  jest.clearAllMocks();
  hapticTick();
  expect(Platform.OS === 'android' ? performAndroidHapticsAsync : selectionAsync).toHaveBeenCalledTimes(1);
});
