import { button, field, killAndRelaunch, launch, tap, type, writeQuotation } from '@test/phone/phoneUser';
import { runSql } from '@test/storage/expoSqliteDouble';
import { screen } from '@testing-library/react-native';

const storedNumbers = async () =>
  (await runSql('SELECT number FROM documents ORDER BY number')).map(({ number }) =>
    String(number).slice(6, 9),
  );

beforeEach(launch);

test('a sample stores nothing and cannot be exported, and its button starts a blank paper', async () => {
  await tap('예시 보기: 견적서');
  const { html } = (await field('PDF 미리보기')).props.source;
  expect(html).toContain('alt="도장"');
  expect(screen.queryByRole('button', { name: /공유|인쇄|저장/ })).toBeNull();
  expect(await storedNumbers()).toEqual([]);

  await tap('이 서식으로 쓰기');
  expect(await field('수신')).toHaveDisplayValue('');
  await tap('뒤로');
  expect(await field('서식 검색')).toBeOnTheScreen();
});

test('a look at a form uses up no number, but a preview does; the paper worked on is one tap away', async () => {
  await tap(/^견적서, /);
  await tap('뒤로');
  await tap(/^견적서, /);
  await tap('미리보기');
  await tap('수정하기');
  await tap('뒤로');
  await writeQuotation('다라물산');
  await tap('뒤로');
  await tap(/^청구서, /);
  await tap('뒤로');
  await button('쓰던 서류 열기: 다라물산');
  expect(await storedNumbers()).toEqual(['001', '001', '002']);

  await killAndRelaunch();
  await tap('쓰던 서류 열기: 다라물산');
  expect(await field('문서 제목')).toHaveDisplayValue('다라물산');
});

test('a chip that hides the matches says so, and 모든 서식 보기 drops both chip and search', async () => {
  await type({ '서식 검색': '견적서 양식' });
  await tap('인사');
  await tap('전체에서 찾기');
  await button(/^견적서, /);

  await tap('인사');
  await tap('새 서류');
  await tap('모든 서식 보기');
  expect(await screen.findByText('전체 서식 114개')).toBeOnTheScreen();
});
