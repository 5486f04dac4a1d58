import { simulateRestart } from '@test/storage/expoSqliteDouble';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, type ScaledSize } from 'react-native';

import { App } from '@/App';
import { useToast } from '@/shell/toast';

const WAIT_OPTIONS = { timeout: 15_000 };

export const button = (name: string | RegExp) => screen.findByRole('button', { name }, WAIT_OPTIONS);
export const sees = (text: string | RegExp) => screen.findByText(text, {}, WAIT_OPTIONS);
export const field = (name: string) => screen.findByLabelText(name, {}, WAIT_OPTIONS);

export const pause = (ms: number) => act(() => new Promise((resolve) => setTimeout(resolve, ms)));

export async function tap(name: string | RegExp) {
  const target = await button(name);
  // The handler's own promise may be waiting for the next tap.
  await act(async () => void fireEvent.press(target));
}

export async function actOn(title: string, name: string) {
  await tap(`${title} 메뉴`);
  await tap(name);
}

/** `품목 3`, closed. */
export const row = (name: string) => button(new RegExp(`^${name}, `));

/** Opens the closed row that holds a field such as `단가 3`. */
async function reach(name: string) {
  const number = / \d+$/.exec(name)?.[0];
  const closed = screen.queryAllByRole('button', { name: new RegExp(`^[^,]+${number}, `), expanded: false });
  for (const heading of closed) if (!screen.queryByLabelText(name)) fireEvent.press(heading);
  return field(name);
}

export async function type(values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) fireEvent.changeText(await reach(name), text);
}

export function resize(change: Partial<ScaledSize> = {}) {
  const size = { width: 390, height: 844, scale: 3, fontScale: 1, ...change };
  act(() => Dimensions.set({ window: size, screen: size }));
}

export async function launch() {
  resize();
  useToast.setState({ toast: null });
  render(<App />);
  await pause(0);
}

/** The process dies with no chance to save, and is started again. */
export async function killAndRelaunch() {
  await simulateRestart();
  screen.unmount();
  await launch();
}

export async function writeQuotation(title = '다라물산') {
  await tap(/^견적서, /);
  await type({ '문서 제목': title, '품명 1': '볼펜', '단가 1': '11000' });
}

export async function preview() {
  await tap('미리보기');
  await tap('계속 내보내기');
  await button('공유');
}

export async function showDocuments() {
  while (!screen.queryByRole('tab', { name: '내 서류' })) await tap('뒤로');
  fireEvent.press(screen.getByRole('tab', { name: '내 서류' }));
  // The tabs settle on a timer.
  await pause(100);
}
