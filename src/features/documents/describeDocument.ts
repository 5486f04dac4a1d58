import { dottedDate, timeOfDay } from '@/lib/fields/dateText';
import { findSummary } from '@/templates/catalogue';
import type { DocumentSummary } from '@/types/document';

export const formNameOf = ({ templateId }: DocumentSummary) =>
  findSummary(templateId)?.name ?? '알 수 없는 서식';

export const titleOf = (document: DocumentSummary) => document.title.trim() || formNameOf(document);

export const editedSinceExport = ({ updatedAt, lastExportedAt }: DocumentSummary) =>
  lastExportedAt !== null && updatedAt > lastExportedAt;

export function updatedText({ updatedAt }: DocumentSummary, now: Date): string {
  const moment = new Date(updatedAt);
  const day = dottedDate(moment);
  return `${day === dottedDate(now) ? '오늘' : day} ${timeOfDay(moment)}`;
}
