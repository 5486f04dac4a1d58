import { dottedDate, longMonth, timeOfDay } from '@/lib/fields/dateText';
import { groupDigits } from '@/lib/money/digits';
import { findSummary } from '@/templates/catalogue';
import type { DocumentSummary } from '@/types/document';

import { type BadgeFace, BADGES } from './Badge';

export const formNameOf = ({ templateId }: Pick<DocumentSummary, 'templateId'>) =>
  findSummary(templateId)?.name ?? '알 수 없는 서식';

export const titleOf = (document: DocumentSummary) => document.title.trim() || formNameOf(document);

export const countText = (count: number) => `${groupDigits(String(count))}건`;

export function badgesOf({ status, updatedAt, lastExportedAt }: DocumentSummary): BadgeFace[] {
  const isEdited = lastExportedAt !== null && updatedAt > lastExportedAt;
  return isEdited ? [BADGES[status], BADGES.edited] : [BADGES[status]];
}

function dayOf(moment: Date, now: Date, underItsMonth: boolean): string {
  if (dottedDate(moment) === dottedDate(now)) return '오늘';
  const isYearKnown = underItsMonth || moment.getFullYear() === now.getFullYear();
  return isYearKnown ? `${moment.getMonth() + 1}월 ${moment.getDate()}일` : dottedDate(moment);
}

/** 견적서 2027-001 · 오늘 14:05. The day and the time stay on one line. */
export function detailsOf(document: DocumentSummary, now: Date, underItsMonth: boolean): string {
  const moment = new Date(document.updatedAt);
  const when = `${dayOf(moment, now, underItsMonth)} ${timeOfDay(moment)}`.replaceAll(' ', '\u00a0');
  return `${`${formNameOf(document)} ${document.number}`.trim()} · ${when}`;
}

/** What a row stands under: its month, or in a search where the match is. */
export function headingOf({ updatedAt, rank }: DocumentSummary, searching: boolean): string {
  if (!searching) return longMonth(new Date(updatedAt));
  return rank === 1 ? '제목·거래처·품목에서 찾음' : '내용에서 찾음';
}
