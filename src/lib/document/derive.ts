import { addDays } from 'date-fns/addDays';

import { holdsMoney } from '@/lib/fields/fieldTypes';
import { EMPTY, type ParsedValue, UNKNOWN } from '@/lib/fields/parsedValue';
import { parsedDate, isInCalendar } from '@/lib/fields/readDate';
import { parsedNumber } from '@/lib/fields/readNumber';
import { type Line, price, type Split } from '@/lib/money/price';
import { divideHalfUp, productInWon } from '@/lib/money/rounding';
import { addUp } from '@/lib/money/totals';
import { headcountOf } from '@/lib/people/headcount';
import type { Derivation, FieldDef } from '@/types/template';

import { ageText, careerText, daysCountingBothEnds, minutesFromTo, type Period, tenureText } from './periods';

type Inputs = {
  /** One value for a field, one per used row for a column. */
  lookUp(reference: string): ParsedValue[];
  /** The same column in the used row above. */
  above(): ParsedValue | undefined;
  /** The figures of the paper that this one was made from. */
  settled?(): Split | undefined;
};

const numbersIn = (parsedValues: ParsedValue[]) => parsedValues.flatMap(({ hundredths }) => hundredths ?? []);

const counted = (count: number) => (count > 0 ? parsedNumber(BigInt(count * 100)) : EMPTY);

const parsedHours = (exactHours: bigint): ParsedValue => ({
  ...parsedNumber(divideHalfUp(exactHours, 60n)),
  exactHours,
});

const exactHoursIn = (parsedValues: ParsedValue[]) =>
  addUp(parsedValues.map(({ exactHours, hundredths = 0n }) => exactHours ?? hundredths * 60n));

function net(added: ParsedValue[], taken: ParsedValue[]): ParsedValue {
  // Three times 1 hour 20 is 4 hours, although each of them shows as 1.33.
  if ([added, taken].some((parsedValues) => parsedValues.some(({ exactHours }) => exactHours !== undefined)))
    return parsedHours(exactHoursIn(added) - exactHoursIn(taken));
  const plus = numbersIn(added);
  const minus = numbersIn(taken);
  return plus.length + minus.length === 0 ? EMPTY : parsedNumber(addUp(plus) - addUp(minus));
}

function compute(rule: Derivation, field: FieldDef, { lookUp, above, settled }: Inputs): ParsedValue {
  const all = (references: string[]) => references.flatMap(lookUp);
  const one = (reference?: string) => (reference && lookUp(reference)[0]) || EMPTY;
  const number = (reference: string) => net(lookUp(reference), []).hundredths;
  const between = (from: string, to: string, describe: (from: Date, to: Date) => ParsedValue) => {
    const start = one(from).day;
    const end = one(to).day;
    if (!start || !end) return EMPTY;
    return start <= end ? describe(start, end) : UNKNOWN;
  };

  switch (rule.op) {
    case 'sum':
      return net(all(rule.of), []);
    case 'difference':
      // Money can be owed from nothing, but a distance or a stock with no figure is not yet known.
      if (!holdsMoney(field) && numbersIn(all(rule.of)).length === 0) return EMPTY;
      return net(all(rule.of), all(rule.minus));
    case 'balance':
      return net([above() ?? one(rule.opening), ...all(rule.of)], all(rule.minus));
    case 'product': {
      const a = number(rule.of);
      const b = number(rule.by);
      if (a === undefined || b === undefined) return b === undefined ? EMPTY : UNKNOWN;
      return parsedNumber(holdsMoney(field) ? productInWon(a, b) * 100n : divideHalfUp(a * b, 100n));
    }
    case 'ratio': {
      const part = number(rule.of);
      const whole = number(rule.over);
      if (part === undefined || whole === undefined || whole <= 0n) return EMPTY;
      return parsedNumber(divideHalfUp(part * 1000n, whole) * 10n);
    }
    case 'count':
      return counted(lookUp(rule.of).filter(({ text }) => text).length);
    case 'headcount':
      return counted(lookUp(rule.of).reduce((people, { text }) => people + headcountOf(text), 0));
    case 'vat':
    case 'supply': {
      const sum = net(all(rule.of), []).hundredths;
      const exempt = one(rule.exempt).hundredths ?? 0n;
      if (sum === undefined) return EMPTY;
      if (exempt > sum) return UNKNOWN;
      const charged = one(rule.includedIf).text ? 'included' : 'separate';
      const mode = one(rule.unless).text ? 'none' : charged;
      const own = settled?.();
      const isAsMade = own && mode === 'included' && own.total * 100n === sum && own.exempt * 100n === exempt;
      const lines: Line[] = isAsMade
        ? [{ settled: own }]
        : [{ amount: (sum - exempt) / 100n }, { amount: exempt / 100n, taxFree: true }];
      return parsedNumber(price(lines, mode).totals[rule.op] * 100n);
    }
    case 'addDays': {
      const day = one(rule.date).day;
      const days = number(rule.days);
      if (!day || days === undefined) return EMPTY;
      const later = addDays(day, Number(days / 100n));
      return days % 100n === 0n && isInCalendar(later.getFullYear()) ? parsedDate(later) : UNKNOWN;
    }
    case 'days':
      return between(rule.from, rule.to, (from, to) =>
        parsedNumber(BigInt(daysCountingBothEnds(from, to) * 100)),
      );
    case 'hours': {
      const from = one(rule.from).minutes;
      const to = one(rule.to).minutes;
      if (from === undefined || to === undefined) return EMPTY;
      const worked = BigInt(minutesFromTo(from, to) * 100) - (one(rule.breakMinutes).hundredths ?? 0n);
      return worked < 0n ? UNKNOWN : parsedHours(worked);
    }
    case 'age':
      return between(rule.birth, rule.on, (birth, on) => ({ text: ageText(birth, on) }));
    case 'tenure':
      return between(rule.from, rule.to, (from, to) => ({ text: tenureText(from, to) }));
    case 'career': {
      const ends = lookUp(rule.to);
      const on = one(rule.on).day;
      const periods: Period[] = [];
      for (const [row, { day: from, text }] of lookUp(rule.from).entries()) {
        if (!text && !ends[row]?.text) continue;
        const end = ends[row]?.day;
        // What lies ahead of the paper's date is no career yet.
        const to = end && !(on && on < end) ? end : on;
        if (!from || !to || (end && from > end)) return UNKNOWN;
        if (from <= to) periods.push({ from, to });
      }
      return { text: careerText(periods) };
    }
    case 'lookup': {
      const { text } = one(rule.of);
      return { text: Object.entries(rule.table).find(([option]) => option === text)?.[1] ?? '' };
    }
  }
}

/** A derived value. It is unknown, never a partial figure, when anything it reads is unreadable. */
export function derive(rule: Derivation, field: FieldDef, inputs: Inputs): ParsedValue {
  let unreadable = false;
  const watch = <Found extends ParsedValue | undefined>(parsed: Found) => {
    unreadable ||= Boolean(parsed?.unreadable);
    return parsed;
  };
  const result = compute(rule, field, {
    ...inputs,
    lookUp: (reference) => inputs.lookUp(reference).map(watch),
    above: () => watch(inputs.above()),
  });
  return unreadable ? UNKNOWN : result;
}
