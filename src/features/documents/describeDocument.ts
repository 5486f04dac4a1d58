import { dottedDate, longMonth, timeOfDay } from '@/lib/fields/dateText';
import { groupDigits } from '@/lib/money/digits';
import { findSummary } from '@/templates/catalogue';
import type { DocumentSummary } from '@/types/document';

import type { BadgeKind } from './Badge';

export const formNameOf = ({ templateId }: Pick<DocumentSummary, 'templateId'>) =>
  findSummary(templateId)?.name ?? '알 수 없는 서식';

export const titleOf = (document: DocumentSummary) => document.title.trim() || formNameOf(document);

export const countText = (count: number) => `${groupDigits(String(count))}건`;

export function badgesOf({ status, updatedAt, lastExportedAt }: DocumentSummary): BadgeKind[] {
  return lastExportedAt !== null && updatedAt > lastExportedAt ? [status, 'edited'] : [status];
}

/** 견적서 2027-001 · 오늘 14:05 */
export function detailsOf(document: DocumentSummary, now: Date): string {
  const moment = new Date(document.updatedAt);
  const day = dottedDate(moment) === dottedDate(now) ? '오늘' : dottedDate(moment);
  return `${`${formNameOf(document)} ${document.number}`.trim()} · ${day} ${timeOfDay(moment)}`;
}

/** What a row stands under: its month, or in a search where the match is. */
export function headingOf({ updatedAt, rank }: DocumentSummary, searching: boolean): string {
  if (!searching) return longMonth(new Date(updatedAt));
  return rank === 1 ? '제목·거래처·품목에서 찾음' : '내용에서 찾음';
}
