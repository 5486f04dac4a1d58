import {
  field,
  killAndRelaunch,
  launch,
  sees,
  showDocuments,
  tap,
  type,
  writeQuotation,
} from '@test/phone/phoneUser';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { dottedDate } from '@/lib/fields/dateText';

beforeEach(launch);

test('two pasted cells are asked about, whether the box keeps their line break or makes it a space', async () => {
  await writeQuotation();
  await type({ '단가 1': Platform.OS === 'ios' ? '500 700' : '500\n700' });
  await tap('700');
  expect(await field('단가 1')).toHaveDisplayValue('700');
});

test('a date with no year and a corrected price, left in their fields at a kill, reopen as they were meant', async () => {
  const today = new Date();
  const short = `${today.getMonth() + 1}.${today.getDate()}`;
  await writeQuotation();
  fireEvent(await field('단가 1'), 'blur');
  await type({ '단가 1': '11,0000', 견적일: short });
  expect(await field('견적일')).toHaveDisplayValue(short);
  await sees(/^저장됨/);

  await killAndRelaunch();
  await showDocuments();
  await tap(/^다라물산, /);
  expect(await field('견적일')).toHaveDisplayValue(dottedDate(today));
  expect(await field('단가 1')).toHaveDisplayValue('110000');
});

test('a signed amount opens a pad with a minus', async () => {
  fireEvent.changeText(screen.getByLabelText('서식 검색'), '현금출납');
  await tap(/^현금출납[가-힣]*, /);
  const keyboard = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  expect(await field('전기이월')).toHaveProp('keyboardType', keyboard);
  expect(await field('전기이월')).not.toHaveProp('inputMode');
});
