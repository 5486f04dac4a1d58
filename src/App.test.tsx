import { disk, folderPicker, pdfRenderer, printDialog, shareSheet } from '@test/phone';
import {
  button,
  launch,
  pause,
  preview,
  sees,
  showDocuments,
  tap,
  writeQuotation,
} from '@test/phone/phoneUser';
import { runSql } from '@test/storage/expoSqliteDouble';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

const exportedActions = async () =>
  (await runSql('SELECT action FROM export_records')).map(({ action }) => action);

async function expectStatus(badge) {
  await showDocuments();
  expect(await sees(badge)).toBeOnTheScreen();
}

beforeEach(launch);

test('8. export with missing required fields: the warning, 계속 내보내기, the share sheet, 완료', async () => {
  await writeQuotation();
  await tap('미리보기');
  expect(await button('수신: 필수 항목입니다.')).toBeOnTheScreen();
  await tap('계속 내보내기');
  await tap('공유');
  await sees('공유를 마치셨습니까?');
  expect(shareSheet.opened).toHaveLength(1);
  expect(await exportedActions()).toEqual([]);

  await tap('완료');
  await sees('PDF를 공유했습니다.');
  expect(await exportedActions()).toEqual(['share']);
  await expectStatus('내보냄');
});

test('9. a cancelled print shows no error and leaves the status', async () => {
  printDialog.answer = 'cancel';
  await writeQuotation();
  await preview();
  await tap('인쇄');
  // Android does not report the cancel, so the app asks.
  if (Platform.OS === 'android') await tap('아니요');
  await sees('A4 1쪽');

  expect(printDialog.opened).toHaveLength(1);
  expect(screen.queryByText(/실패|마치셨습니까/)).toBeNull();
  expect(await exportedActions()).toEqual([]);
  await expectStatus('작성 중');
});

test('파일에 저장 writes the previewed pages under a safe name, with no question', async () => {
  await writeQuotation('[긴급] 견적');
  await preview();
  const { html } = screen.getByLabelText('PDF 미리보기').props.source;
  await tap('파일에 저장');
  await sees('PDF를 저장했습니다.');

  const [saved] = disk.paths('/chosen');
  expect(saved).toMatch(/\/견적서__긴급_ 견적_\d{8}\.pdf$/);
  expect(disk.text(saved)).toContain(html);
  expect(html).toContain('일금 일만이천일백원정');
  await expectStatus('내보냄');
});

test('a cancelled folder picker changes nothing', async () => {
  folderPicker.answer = 'cancel';
  await writeQuotation();
  await preview();
  await tap('파일에 저장');
  await sees('A4 1쪽');
  expect(disk.paths('/chosen')).toEqual([]);
  await expectStatus('작성 중');
});

test('a failed PDF says so and can be retried', async () => {
  pdfRenderer.answer = 'fail';
  await writeQuotation();
  await preview();
  await tap('파일에 저장');
  await sees('PDF 생성에 실패했습니다');
  pdfRenderer.answer = 'complete';
  await tap('다시 시도');
  await sees('PDF를 저장했습니다.');
  expect(await exportedActions()).toEqual(['file']);
});

test('a full disk during export is named as the cause', async () => {
  await writeQuotation();
  await preview();
  disk.full = true;
  await tap('공유');
  expect(await sees('PDF 생성에 실패했습니다. 기기의 저장 공간이 부족합니다.')).toBeOnTheScreen();
});

test('a double tap opens one sheet, and a share that never returns leaves no button stuck', async () => {
  shareSheet.answer = 'wait';
  await writeQuotation();
  await preview();
  const share = await button('공유');
  await act(async () => {
    fireEvent.press(share);
    fireEvent.press(share);
  });
  await sees('A4 1쪽');
  await pause(100);
  expect(shareSheet.opened).toHaveLength(1);

  shareSheet.answer = 'complete';
  await tap('공유');
  await tap('완료');
  await sees('PDF를 공유했습니다.');
  expect(shareSheet.opened).toHaveLength(2);
});
