import { disk, photoPicker } from '@test/phone';
import {
  actOn,
  button,
  field,
  killAndRelaunch,
  launch,
  preview,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';
import { damageDatabase, runSql, setDiskFull } from '@test/storage/expoSqliteDouble';
import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import * as amountInWords from '@/lib/money/amountInWords';

const SAVED = /^저장됨 \d\d:\d\d$/;
const storedTitles = async () =>
  (await runSql('SELECT title FROM documents')).map(({ title }) => JSON.parse(title));

afterEach(() => jest.restoreAllMocks());

test('on a full disk the edit stays in memory, also outside the editor, and the next edit saves it', async () => {
  await launch();
  await writeQuotation('처음');
  await sees(SAVED);
  await setDiskFull(true);
  await type({ '문서 제목': '공간이 없을 때' });
  await sees(/^기기의 저장 공간이 부족합니다/);
  expect(screen.queryByText(SAVED)).toBeNull();

  await showDocuments();
  await tap(/^공간이 없을 때, /);
  await sees('저장 안 됨');
  expect(await storedTitles()).toEqual(['처음']);

  await setDiskFull(false);
  await type({ '수량 1': '2' });
  await sees(SAVED);
  expect(await storedTitles()).toEqual(['공간이 없을 때']);
});

test('a copy that cannot be renewed says so, and still offers it', async () => {
  await launch();
  await writeQuotation('원본');
  await showDocuments();
  await actOn('원본', '복제');
  await tap('사본 열기');
  await runSql('DROP TABLE document_numbers');
  await tap('오늘 날짜와 새 번호로 바꾸기');
  await sees(/^새 서류로 바꾸지 못했습니다/);
  await button('오늘 날짜와 새 번호로 바꾸기');
});

test('a cancelled picker changes nothing, and a full disk refuses the seal clearly', async () => {
  await launch();
  await tap('설정');
  photoPicker.answer = 'cancel';
  await tap('도장 사진에서 고르기');
  expect(screen.queryByText(/못했습니다/)).toBeNull();

  photoPicker.answer = 'complete';
  disk.full = true;
  await tap('도장 사진에서 고르기');
  await sees(/^사진을 넣지 못했습니다. 기기의 저장 공간이 부족합니다/);
  expect(disk.paths('/document/images')).toEqual([]);
});

test('모든 데이터 삭제 leaves no picture and no cached PDF', async () => {
  await launch();
  await writeQuotation('표식7391');
  await tap('도장 사진에서 고르기');
  await tap('이대로 쓰기');
  await button('도장 바꾸기');
  await preview();
  await tap('공유');
  await tap('완료');
  expect(disk.paths('/cache').join()).toContain('표식7391');

  await showDocuments();
  await tap('설정');
  await tap('모든 데이터 삭제');
  await tap('계속');
  await tap('모두 삭제');
  await sees('모든 데이터를 삭제했습니다.');
  expect([...disk.paths('/cache'), ...disk.paths('/document')]).toEqual([]);
  expect(await storedTitles()).toEqual([]);
});

test('a damaged database gets its own screen, which the splash screen does not hide', async () => {
  await launch();
  await writeQuotation();
  await sees(SAVED);
  expect(SplashScreen.hide).toHaveBeenCalled();
  jest.mocked(SplashScreen.hide).mockClear();
  await damageDatabase();
  await killAndRelaunch();
  expect(await sees('저장된 데이터가 손상되었습니다')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a rendering error shows a way back, with the draft saved', async () => {
  await launch();
  await writeQuotation('살아남은 서류');
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const words = jest.spyOn(amountInWords, 'amountInWords').mockImplementation(() => {
    throw new Error('broken');
  });
  await type({ '수량 1': '7' });
  await sees('화면을 표시하지 못했습니다');
  words.mockRestore();

  await tap('처음 화면으로');
  await showDocuments();
  await tap(/^살아남은 서류, /);
  expect(await field('수량 1')).toHaveDisplayValue('7');
});

test('each type of field brings its own keyboard, and the system cuts none at its limit', async () => {
  await launch();
  await writeQuotation();
  const modes = {
    수신: undefined,
    '수량 1': 'decimal',
    '단가 1': 'numeric',
    전화: 'tel',
    등록번호: 'numeric',
  };
  for (const [name, inputMode] of Object.entries(modes)) {
    const { props } = await field(name);
    expect([props.inputMode, props.enterKeyHint]).toEqual([inputMode, 'next']);
    expect(props.maxLength).toBeGreaterThan(5000 * 3);
  }
});
