import { templateFor } from '@/lib/workspace/formOf';

import { usualPeriods } from './usualPeriods';

const periodsOn = (formId: string, today: Date) =>
  usualPeriods(templateFor(formId), today).map(({ label, from, to }) => `${label} ${from} ~ ${to}`);

test("a report's week runs from Monday to Friday, also when it is written on Sunday", () => {
  expect(periodsOn('work-report', new Date(2027, 0, 3))).toEqual([
    '이번 주 2026. 12. 28. ~ 2027. 1. 1.',
    '지난주 2026. 12. 21. ~ 2026. 12. 25.',
    '이번 달 2027. 1. 1. ~ 2027. 1. 31.',
    '지난달 2026. 12. 1. ~ 2026. 12. 31.',
  ]);
});

test("a ledger's week ends on Sunday, and the month before a 31st is the short one", () => {
  const [week, , , lastMonth] = periodsOn('cash-book', new Date(2027, 2, 31));
  expect([week, lastMonth]).toEqual([
    '이번 주 2027. 3. 29. ~ 2027. 4. 4.',
    '지난달 2027. 2. 1. ~ 2027. 2. 28.',
  ]);
});
