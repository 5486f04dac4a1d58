import { withGap, type Block, keepWithPrevious } from '@/lib/page/blocks/block';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { meetsCondition } from '@/lib/page/wording/conditions';
import { fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import type { BodySection, Section, SectionOf } from '@/types/template';

import { printBand } from './band';
import { printClauses } from './clauses';
import { entriesOf } from './entries';
import { printGrid, printParties } from './grid';
import { priceRemark, printItems } from './items';
import { alignedList } from './list';
import { heading, PARAGRAPH, printProse, printText } from './prose';
import { printStrip } from './strip';
import { printTable } from './table';

function printList(paper: Paper, section: SectionOf<'list'>): Block | undefined {
  const entries = entriesOf(paper, { section });
  return entries.length > 0
    ? alignedList(entries, paper.width, { size: 14, padY: stretchBetween(paper, 2, 4) })
    : undefined;
}

function printBody(paper: Paper, section: BodySection): Block | undefined {
  switch (section.print) {
    case 'grid':
      return printGrid(paper, section);
    case 'party':
      return printParties(paper, [section]);
    case 'list':
      return printList(paper, section);
    case 'strip':
      return printStrip(paper, section);
    case 'prose':
      return printProse(paper, section);
    case 'text':
      return printText(paper, section);
    case 'table':
      return printTable(paper, section);
    case 'items':
      return printItems(paper, section);
    case 'clauses':
      return printClauses(paper, section);
  }
}

/** The head and the closing print the other kinds. */
const isInBody = (section: Section): section is BodySection =>
  !['statement', 'signature', 'approval', 'none'].includes(section.print);

/** A heading, a paragraph and a band above the section's own body, and a note below. */
function printSection(paper: Paper, section: BodySection): Block | undefined {
  const { form, width, compact } = paper;
  const { print, band } = section;
  const body = printBody(paper, section);
  const headsItself = print === 'party' || (print === 'clauses' && section.repeat);
  const title = headsItself ? '' : fillSentence(form, section.heading);
  const paragraph = fillSentence(form, section.text);
  if (!body && !paragraph && !band) return undefined;

  const small: TextStyle = { size: compact ? 10 : 11.5, tone: 'muted', hanging: true };
  const isPriced = print === 'items';
  const note = fillOrEmpty(form, section.note);
  const remark = isPriced ? priceRemark(paper, section) : '';
  const gaps = band && !compact ? { remark: 8, body: 10 } : { remark: 2, body: 5 };
  const hasBand = form.template.sections.filter(isInBody).some((other) => other.band);
  const needsTotal = isPriced && !form.template.copies && !hasBand;
  const parts = [
    title ? heading(title, width) : undefined,
    paragraph
      ? withGap(
          4,
          text(paragraph, width, {
            ...PARAGRAPH,
            ...(compact && { size: 12 }),
            align: isPriced ? 'center' : PARAGRAPH.align,
          }),
        )
      : undefined,
    band && withGap(6, printBand(paper, band)),
    remark ? withGap(gaps.remark, text(remark, width, { ...small, align: 'right' })) : undefined,
    body && withGap(remark ? 3 : gaps.body, body),
    needsTotal ? withGap(8, printBand(paper, { label: '합계금액', of: 'totals.total' })) : undefined,
    note
      ? withGap(compact ? 3 : 5, text(note, width, { ...small, align: isPriced ? 'right' : 'left' }))
      : undefined,
  ];
  return stack(parts.map((part) => part && keepWithPrevious(part)));
}

export const printedSectionsOf = (paper: Paper, sections: readonly Section[]): BodySection[] =>
  sections.filter(isInBody).filter((section) => meetsCondition(paper.form, section));

function gapAbove(paper: Paper, { print }: Section): number {
  if (paper.compact) return 5;
  return print === 'clauses' ? stretchBetween(paper, 10, 14) : stretchBetween(paper, 12, 18);
}

/** The body of a paper, in the template's order. Two parties in a row stand side by side. */
export function printSections(paper: Paper, sections: readonly Section[]): Block[] {
  const printed = printedSectionsOf(paper, sections);
  const ordered = [
    ...printed.filter(({ printLast }) => !printLast),
    ...printed.filter(({ printLast }) => printLast),
  ];
  const blocks: Block[] = [];
  let pairedParty: Section | undefined;
  for (const [at, section] of ordered.entries()) {
    if (section === pairedParty) continue;
    const next = ordered[at + 1];
    const isPair = section.print === 'party' && next?.print === 'party';
    if (isPair) pairedParty = next;
    const block = isPair ? printParties(paper, [section, next]) : printSection(paper, section);
    const gap = gapAbove(paper, section);
    // The title never stands alone on a first sheet.
    if (block) blocks.push({ ...block, gap, keepWithPrevious: blocks.length === 0 });
  }
  return blocks;
}
