// The rules by which a field's value is legal but unlikely. lib/document/cautions.ts applies them.
import { z } from 'zod';

import { reference } from './paperSchema';

const rule = <Name extends string, Shape extends z.ZodRawShape>(name: Name, shape: Shape) =>
  z.strictObject({ rule: z.literal(name), ...shape });

const message = z.string().min(1);

export const caution = z.discriminatedUnion('rule', [
  rule('interestCap', { principal: reference }).describe('A yearly rate above the legal 20%'),
  rule('leaveDays', { from: reference, to: reference, kind: reference.optional() }).describe(
    'More days than the period has working days; a kind that says 반차 halves them',
  ),
  rule('breakLength', { hours: reference }).describe('Too few minutes of rest for the hours worked'),
  rule('leaveNoticeDay', { expires: reference, granted: reference }).describe(
    'A day outside those on which a notice to use annual leave must go out',
  ),
  rule('noticePeriod', {
    from: reference,
    days: z.int().positive(),
    unless: reference.optional(),
    message,
  }).describe('A day that is fewer than so many after another'),
  rule('endTime', {
    start: reference,
    hours: z.int().positive(),
    firstDay: reference.optional(),
    lastDay: reference.optional(),
  }).describe('An end on the next day, so many hours or more after the start, unless the days differ'),
  rule('wholeShares', { of: reference }).describe('A sum of percentages that rounding cannot make 100'),
  rule('notNegative', { message }).describe('Below zero; in a running balance, where it falls below'),
  rule('neededWith', {
    of: z.array(reference),
    words: z.array(z.string()).optional(),
    unless: reference.optional(),
    answers: z.array(z.string()).optional(),
    message,
  }).describe('Empty although another field holds a value other than 0, or one of the words'),
  rule('agreesWith', { of: reference, words: z.array(z.string()) }).describe(
    'A sentence whose verb is one of the words, but not the one that another field holds',
  ),
  rule('earlyEndMark', { rows: reference }).describe('A typed 끝. with attachments still to come'),
  rule('unanswered', {}).describe('An empty answer in a row that asks a question'),
]);
