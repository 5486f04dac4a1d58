import { create } from 'zustand';

import { hasFault, ImageError } from '@/lib/errors';

type Toast = {
  message: string;
  action?: { label: string; onPress(): void };
};

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

export const showToast = (message: string, action?: Toast['action']) =>
  useToast.setState({ toast: { message, action } });

/** Hides the given toast if it is still the one on show. */
export const hideToast = (toast: Toast) =>
  useToast.setState((state) => (state.toast === toast ? { toast: null } : state));

/** A toast's action belongs to the screen that raised it. */
export const hideActionToast = () =>
  useToast.setState((state) => (state.toast?.action ? { toast: null } : state));

let forNextScreen: Toast | null = null;

export function showToastOnNextScreen(message: string, action: Toast['action']) {
  forNextScreen = { message, action };
}

export function changeToastWithScreen() {
  hideActionToast();
  if (forNextScreen) useToast.setState({ toast: forNextScreen });
  forNextScreen = null;
}

export const DISK_FULL = '기기의 저장 공간이 부족합니다.';

export const isDiskFull = (error: unknown) => hasFault(error, 'diskFull');

const IMAGE_FAULTS: Record<ImageError['fault'], string> = {
  tooLarge: '사진이 너무 큽니다. 더 작은 사진을 골라 주십시오.',
  unreadable: '읽을 수 없는 사진입니다. JPEG나 PNG 사진을 골라 주십시오.',
  noMark: '도장 자국을 찾지 못했습니다. 흰 종이에 진하게 찍고 가까이에서 촬영해 주십시오.',
};

function causeOf(error: unknown): string {
  if (isDiskFull(error)) return `${DISK_FULL} 공간을 비운 뒤 다시 시도해 주십시오.`;
  return error instanceof ImageError ? IMAGE_FAULTS[error.fault] : '다시 시도해 주십시오.';
}

/** For a `catch`: says what did not happen, and why. */
export const reportFailure = (what: string) => (error: unknown) => showToast(`${what} ${causeOf(error)}`);

export const reportUnsaved = (error: unknown) =>
  showToast(
    `${isDiskFull(error) ? DISK_FULL : '저장하지 못했습니다.'} 입력한 내용은 앱을 닫기 전까지 남아 있고, 다음 입력 때 다시 저장합니다.`,
  );
