import { readMeaning } from '@/lib/document/fillForm';
import { isTaxFree } from '@/lib/money/price';
import type { Block } from '@/lib/page/blocks/block';
import { ruledRow } from '@/lib/page/blocks/row';
import { framed } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import type { BodySection } from '@/types/template';

import { labelWidthOf } from './grid';

/** The headline figure holds its VAT in either mode, so it never says 별도. */
function taxRemark({ form }: Paper, of: string): string {
  if (form.pricing().withholding) return of === 'totals.total' ? '(원천징수 전)' : '(원천징수 후)';
  if (form.template.vatMode === 'none') return '';
  const { lines } = form.pricing();
  const isAllTaxFree = lines.some(Boolean) && lines.every((line) => !line || isTaxFree(line.share));
  if (form.draft.vatMode !== 'none' && !isAllTaxFree) return '(부가세 포함)';
  // What was owed before may hold VAT of its own.
  const holdsArrears = of !== 'totals.total' && readMeaning(form, 'owedBefore').hundredths;
  return holdsArrears ? '(미수금 포함)' : '(부가세 없음)';
}

/** A headline amount in words and digits. */
export function printBand(paper: Paper, { label, of }: NonNullable<BodySection['band']>): Block {
  const { form, compact } = paper;
  const name = [fillSentence(form, label), taxRemark(paper, of)].join(compact ? ' ' : '\n').trim();
  const labelWidth = compact ? 150 : labelWidthOf(paper);
  const minHeight = compact ? 28 : stretchBetween(paper, 42, 48);
  return framed([
    ruledRow([
      text(name, labelWidth, {
        size: compact ? 11 : 13,
        leading: 1.3,
        padY: 4,
        align: 'center',
        border: 'cell',
        shaded: true,
        tone: 'label',
        face: 'sansBold',
      }),
      text(fillOrEmpty(form, `{${of}:words}`), paper.width - labelWidth, {
        size: compact ? 14 : 18,
        minHeight,
        padX: 12,
        padY: 3,
        align: 'center',
        border: 'cell',
        face: 'sansBold',
        fit: { lines: 1, smallest: 12 },
      }),
    ]),
  ]);
}
