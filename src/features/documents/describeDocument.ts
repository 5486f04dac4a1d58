import { parseISO } from 'date-fns/parseISO';

import { STATEMENT } from '@/lib/billing/papers';
import { dottedDate, isoDate, longMonth, timeOfDay } from '@/lib/fields/dateText';
import { groupDigits } from '@/lib/money/digits';
import { findSummary } from '@/templates/catalogue';
import type { DocumentSummary } from '@/types/document';

import { type BadgeProps, BADGES } from './Badge';

export const formNameOf = ({ templateId }: Pick<DocumentSummary, 'templateId'>) =>
  findSummary(templateId)?.name ?? '알 수 없는 서식';

export const titleOf = (document: DocumentSummary) => document.title.trim() || formNameOf(document);

export const countText = (count: number) => `${groupDigits(String(count))}건`;

/** Statements are billed by the day of the deal, which the time of the last edit does not always tell. */
function dealBadgesOf({ templateId, documentDate, updatedAt }: DocumentSummary): BadgeProps[] {
  if (templateId !== STATEMENT || !documentDate || documentDate === isoDate(new Date(updatedAt))) return [];
  return [{ label: `거래일 ${dottedDate(parseISO(documentDate))}`, look: 'plain' }];
}

export function badgesOf(document: DocumentSummary): BadgeProps[] {
  const { status, updatedAt, lastExportedAt } = document;
  const isEdited = lastExportedAt !== null && updatedAt > lastExportedAt;
  return [BADGES[status], ...(isEdited ? [BADGES.edited] : []), ...dealBadgesOf(document)];
}

function dayOf(moment: Date, now: Date, underItsMonth: boolean): string {
  if (dottedDate(moment) === dottedDate(now)) return '오늘';
  const isYearKnown = underItsMonth || moment.getFullYear() === now.getFullYear();
  return isYearKnown ? `${moment.getMonth() + 1}월 ${moment.getDate()}일` : dottedDate(moment);
}

/** 견적서 2027-001 · 오늘 14:05, in the parts that each stay on one line. */
export function detailsOf(document: DocumentSummary, now: Date, underItsMonth: boolean): string[] {
  const moment = new Date(document.updatedAt);
  const when = `${dayOf(moment, now, underItsMonth)} ${timeOfDay(moment)}`.replaceAll(' ', '\u00a0');
  const form = formNameOf(document);
  return document.number ? [form, `${document.number} ·`, when] : [`${form} ·`, when];
}

/** What a row stands under: its month, or in a search where the match is. */
export function headingOf({ updatedAt, rank }: DocumentSummary, searching: boolean): string {
  if (!searching) return longMonth(new Date(updatedAt));
  return rank === 1 ? '제목·거래처·품목에서 찾음' : '내용에서 찾음';
}
