import { disk, folderPicker, photoPicker, printDialog, shareSheet } from '@test/phone';
import {
  actOn,
  button,
  field,
  killAndRelaunch,
  launch,
  pause,
  preview,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';
import { goBack, leaveApp, returnToApp } from '@test/phone/system';
import { runSql } from '@test/storage/expoSqliteDouble';
import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

const onAndroid = Platform.OS === 'android';
const exportedActions = async () =>
  (await runSql('SELECT action FROM export_records')).map(({ action }) => action);

async function reopen(title) {
  await killAndRelaunch();
  await showDocuments();
  await tap(new RegExp(`^${title}, `));
}

/** The user is in front of the system's dialog, and the app is behind it. */
async function enterDialog(action, dialog) {
  dialog.answer = 'wait';
  await tap(action);
  await waitFor(() => expect(dialog.isOpen).toBe(true), { timeout: 15_000 });
  await leaveApp();
  await pause(0);
}

beforeEach(async () => {
  await launch();
  await writeQuotation();
});
afterEach(() => jest.restoreAllMocks());

describe('going back', () => {
  it('leaves one screen at a time, and saves the last key at once', async () => {
    await preview();
    await goBack();
    await type({ '수량 1': '7' });
    await goBack();
    expect(await field('서식 검색')).toBeOnTheScreen();

    await reopen('다라물산');
    expect(await field('수량 1')).toHaveDisplayValue('7');
  });

  if (onAndroid) {
    it('closes a sheet first, and leaves the app only from the catalogue', async () => {
      const exit = jest.spyOn(BackHandler, 'exitApp');
      await showDocuments();
      await actOn('다라물산', '이름 바꾸기');
      await button('저장');
      await goBack();
      await pause(10);
      expect(screen.queryByText('저장')).toBeNull();
      expect(screen.getByRole('tab', { name: '내 서류' })).toBeSelected();

      await goBack();
      await pause(100);
      expect(await field('서식 검색')).toBeOnTheScreen();
      expect(exit).not.toHaveBeenCalled();
      await goBack();
      expect(exit).toHaveBeenCalledTimes(1);
    });
  }
});

describe('a kill in the background', () => {
  it('loses nothing that was typed just before', async () => {
    await type({ '문서 제목': '전화 받는 중', '수량 1': '7' });
    await leaveApp();
    await pause(0);

    await reopen('전화 받는 중');
    expect(await field('수량 1')).toHaveDisplayValue('7');
    expect(await sees('일금 팔만사천칠백원정')).toBeOnTheScreen();
  });

  it.each([
    ['공유', shareSheet],
    ['인쇄', printDialog],
    ['파일에 저장', folderPicker],
  ])('behind the dialog of %s leaves a draft and no cached PDF', async (action, dialog) => {
    await preview();
    await enterDialog(action, dialog);
    expect(disk.paths('/cache')).not.toEqual([]);

    await killAndRelaunch();
    await showDocuments();
    expect(await sees('작성 중')).toBeOnTheScreen();
    expect(await exportedActions()).toEqual([]);
    expect([...disk.paths('/cache'), ...disk.paths('/chosen')]).toEqual([]);
  });

  it('behind the photo picker keeps the form, and the picker opens again', async () => {
    await enterDialog('도장 사진에서 고르기', photoPicker);

    await reopen('다라물산');
    photoPicker.answer = 'complete';
    await tap('도장 사진에서 고르기');
    await tap('이대로 쓰기');
    await button('도장 바꾸기');
    await preview();
    expect(screen.getByLabelText('PDF 미리보기').props.source.html).toContain('data:image/png;base64,');
  });
});

describe('coming back from a dialog', () => {
  async function visit(action, dialog) {
    await preview();
    await enterDialog(action, dialog);
    const pdf = disk.text(dialog.opened[0].path);
    await act(async () => dialog.finish('complete'));
    await returnToApp();
    return pdf;
  }

  it('the printer had the paper, and it counts as exported', async () => {
    expect(await visit('인쇄', printDialog)).toContain('12,100');
    // Only iOS reports that the job went out.
    if (onAndroid) await tap('완료');
    await sees('인쇄를 마쳤습니다.');
    expect(await exportedActions()).toEqual(['print']);
  });

  it('the other app had the paper, and 아니요 keeps it a draft', async () => {
    expect(await visit('공유', shareSheet)).toContain('12,100');
    await tap('아니요');
    await showDocuments();
    expect(await sees('작성 중')).toBeOnTheScreen();
  });
});
