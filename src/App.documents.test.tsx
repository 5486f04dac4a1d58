import {
  button,
  killAndRelaunch,
  launch,
  sees,
  showDocuments,
  tap,
  writeQuotation,
} from '@test/phone/phoneUser';
import { goBack } from '@test/phone/system';
import { runSql, setDiskFull } from '@test/storage/expoSqliteDouble';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

beforeEach(async () => {
  await launch();
  await writeQuotation();
  await showDocuments();
  await button(/^다라물산, /);
});

test('a filter gives the sum, and what is ticked is deleted', async () => {
  await tap('서식 필터, 전체');
  // The row's own words name the form too. The sheet comes last.
  await sees('전체');
  fireEvent.press(screen.getAllByRole('button', { name: '견적서' }).at(-1)!);
  expect(await sees('1건 · 합계 12,100원')).toBeOnTheScreen();

  await tap('선택');
  fireEvent.press(screen.getByRole('checkbox', { name: /^다라물산, / }));
  await tap('삭제');
  await sees('서류를 삭제하시겠습니까?');
  fireEvent.press(screen.getAllByRole('button', { name: '삭제' }).at(-1)!);
  expect(await sees('일치하는 서류가 없습니다')).toBeOnTheScreen();
  expect(await runSql('SELECT id FROM documents')).toEqual([]);
});

if (Platform.OS === 'android') {
  test('going back ends the selecting before it leaves the tab', async () => {
    await tap('선택');
    await goBack();
    expect(await button('다라물산 메뉴')).toBeOnTheScreen();
  });
}

test('documents that a full disk kept from being indexed are listed, and the list offers to go on', async () => {
  await runSql('INSERT INTO stale_documents (document_id) SELECT id FROM documents');
  await setDiskFull(true);
  await killAndRelaunch();
  await showDocuments();
  await tap('이어서 정리하기');
  expect(await sees(/^정리하지 못했습니다. 기기의 저장 공간이 부족합니다/)).toBeOnTheScreen();
  expect(await button(/^다라물산, /)).toBeOnTheScreen();

  await setDiskFull(false);
  await tap('이어서 정리하기');
  await waitFor(() => expect(screen.queryByText(/^예전 서류 1건/)).toBeNull());
});
