import { filled, TODAY } from '@test/logic/forms';

import { readPaste } from './readPaste';

/** Each row's cells in the table's order. */
function pasted(table: string, text: string): string[] {
  const fields = filled('resume').template.sections.find(({ title }) => title === table)?.fields ?? [];
  const { rows } = readPaste(text.replaceAll('→', '\t'), { fields, room: 100, today: TODAY });
  return rows.map(({ cells }) => fields.map(({ key }) => cells[key] ?? '').join('|'));
}

test.each([
  ['2011.03 ~ 2014.02 가나고등학교 졸업', '가나고등학교|2011. 3.|2014. 2.||졸업'],
  [
    '- 2014년 3월 - 2019년 2월 다라대학교 경영학과 졸업 예정',
    '다라대학교|2014. 3.|2019. 2.|경영학과|졸업예정',
  ],
  ['2025. 3. ~ 마바대학교 대학원 마케팅 재학 중', '마바대학교 대학원|2025. 3.||마케팅|재학'],
  ['다라대학교 경영학과 (2014.03-2019.02) 졸업', '다라대학교|2014. 3.|2019. 2.|경영학과|졸업'],
  [
    '재학기간→학교→학과→학점→구분\n2025.03 ~ 현재→마바대학교→마케팅→3.8/4.5→재학중',
    '마바대학교|2025. 3.||마케팅|재학',
  ],
])('reads the school %j', (text, row) => {
  expect(pasted('학력', text)).toEqual([row]);
});

test.each([
  ['가나상사 / 2019.03~2021.02 / 사원 / 광고 운영', '가나상사|2019. 3.|2021. 2.|사원|광고 운영'],
  ['다라물산 (2021.03 ~ 재직중) 대리', '다라물산|2021. 3.||대리|'],
  [
    '2021.03~2023.08 (2년 6개월) 다라물산 영업팀 대리 수주, 정산',
    '다라물산 영업팀|2021. 3.|2023. 8.|대리|수주, 정산',
  ],
  ['2019. 3. 4. ~ 2021. 2. 28. (주)가나 상사', '(주)가나 상사|2019. 3.|2021. 2.||'],
  ['2019년 3월 4일 ~ 2021년 2월 28일 가나상사', '가나상사|2019. 3.|2021. 2.||'],
  ['가나상사, 2019.03-2021.02, 사원, 광고 운영', '가나상사|2019. 3.|2021. 2.|사원|광고 운영'],
  [
    '회사명→근무기간→부서→직급→주요업무\n다라물산→2021.03 ~ 2023.08 (2년 6개월)→영업팀→대리→수주',
    '다라물산|2021. 3.|2023. 8.|대리|수주',
  ],
])('reads the job %j', (text, row) => {
  expect(pasted('경력', text)).toEqual([row]);
});

test('a licence may be dated by its day or only by its month', () => {
  const text =
    '자격증명→취득일자→발급기관\n전산회계→2018.06→가나자격원\n운전면허→150120→다라청\n영어→2025년 8월→마바원';
  expect(pasted('자격·어학', text)).toEqual([
    '전산회계||2018. 6.|가나자격원',
    '운전면허||2015. 1. 20.|다라청',
    '영어||2025. 8.|마바원',
  ]);
});

test('a heading is no job, and the bullets under one are its duties', () => {
  const text =
    '경력사항\n2016.01 ~ 2016.06 사아전자 인턴\n - 재고 정리, 발주\n - 주문 접수\n다라물산 (2017.03 ~ 2018.02)';
  expect(pasted('경력', text)).toEqual([
    '사아전자|2016. 1.|2016. 6.|인턴|- 재고 정리, 발주\n- 주문 접수',
    '다라물산|2017. 3.|2018. 2.||',
  ]);
});
