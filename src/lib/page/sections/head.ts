import { fieldMeaning } from '@/lib/document/places';
import { withGap, blank, type Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { isWordedNumber } from '@/lib/page/wording/numbering';
import { fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import type { Face } from '@/types/marks';

import { approvalBox } from './approval';
import { labelOf } from './entries';
import { besideLogo, logoOf } from './logo';

const TITLE_SPACING = [0, 0, 1.2, 0.9, 0.6, 0.45, 0.3, 0.2, 0.12, 0.08];

export const titleOf = ({ form }: Paper): string =>
  fillOrEmpty(form, form.template.paperTitle) || form.template.name;

/** The document's number, where the template gives it no cell. */
export function numberOf({ form }: Paper): string {
  const field = fieldMeaning(form.template, 'documentNumber');
  if (field?.printed !== 'elsewhere') return '';
  const typed = form.read(field.key).text;
  return isWordedNumber(typed) ? typed : fillOrEmpty(form, field.printAs ?? `No. {${field.key}}`);
}

/** 견적일 : 2026년 10월 14일 */
export function dateLineOf(paper: Paper): string {
  const { form } = paper;
  const date = fieldMeaning(form.template, 'documentDate');
  return date ? `${labelOf(paper, date)} : ${fillSentence(form, `{${date.key}:long}`)}` : '';
}

export function titleBlock(title: string, width: number, size: number, face: Face = 'sansBold'): Block {
  const spacing = TITLE_SPACING[title.length] ?? 0;
  const fit = { lines: 1, smallest: Math.min(size, 20) };
  return text(title, width, {
    size,
    spacing,
    fit,
    leading: 1.35,
    align: 'center',
    face,
    tone: 'label',
    role: 'title',
  });
}

/** The number at top left, or opposite a logo, the title, and the approval box level with it. */
export function printHead(paper: Paper, size = 30, gap = 4): Block {
  const approval = approvalBox(paper);
  const number = numberOf(paper);
  const subtitle = fillOrEmpty(paper.form, paper.form.template.subtitle);
  // The title keeps to the middle of the page wherever the box leaves it room.
  const inset = approval && paper.width - 2 * approval.width > 420 ? approval.width : 0;
  const width = paper.width - inset - (approval?.width ?? 0);
  const title = besideLogo(paper, width, (room) => titleBlock(titleOf(paper), room, size));
  const under = subtitle ? withGap(4, text(subtitle, width, { size: 15, align: 'center' })) : undefined;
  const titles = stack([title, under], { stretches: true });
  return stack([
    number ? text(number, paper.width, { size: 12.5, align: logoOf(paper) ? 'right' : 'left' }) : undefined,
    withGap(gap, approval ? row([blank(inset), titles, approval]) : titles),
    blank(paper.width, stretchBetween(paper, 4, 12)),
  ]);
}
