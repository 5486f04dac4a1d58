import { withGap, type Block, keepWithPrevious } from '@/lib/page/blocks/block';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { hasValueIn, fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import type { Section } from '@/types/template';

import { printBand } from './band';
import { printClauses } from './clauses';
import { entriesOf } from './entries';
import { printGrid, printParties } from './grid';
import { priceRemark, printItems } from './items';
import { alignedList } from './list';
import { heading, PARAGRAPH, printProse, printText } from './prose';
import { printStrip } from './strip';
import { printTable } from './table';

type Printer = (paper: Paper, section: Section) => Block | undefined;

const printList: Printer = (paper, section) => {
  const entries = entriesOf(paper, { section });
  return entries.length > 0
    ? alignedList(entries, paper.width, { size: 14, padY: stretchBetween(paper, 2, 4) })
    : undefined;
};

/** The head and the closing print the kinds that are missing here. */
const printers: Partial<Record<Section['print'], Printer>> = {
  grid: printGrid,
  party: (paper, section) => printParties(paper, [section]),
  list: printList,
  strip: printStrip,
  prose: printProse,
  text: printText,
  table: printTable,
  items: printItems,
  clauses: printClauses,
};

function isPrinted({ form }: Paper, section: Section): boolean {
  if (section.printWhen && !hasValueIn(form, section.printWhen)) return false;
  if (section.printed !== 'whenFilled') return true;
  if (section.repeat) return form.usedRows(section).length > 0;
  return section.fields.some(({ key }) => form.read(key).text !== '');
}

/** A heading, a paragraph and a band above the section's own body, and a note below. */
function printSection(paper: Paper, section: Section): Block | undefined {
  const { form, width, compact } = paper;
  const { print, band, align } = section;
  const body = printers[print]?.(paper, section);
  const headsItself = print === 'party' || (print === 'clauses' && section.repeat);
  const title = headsItself ? '' : fillSentence(form, section.heading);
  const paragraph = fillSentence(form, section.text);
  if (!body && !paragraph && !band) return undefined;

  const small: TextStyle = { size: compact ? 10 : 11.5, tone: 'muted', hanging: true };
  const isPriced = print === 'items';
  const note = fillOrEmpty(form, section.note);
  const remark = isPriced ? priceRemark(paper, section) : '';
  const gaps = band && !compact ? { remark: 8, body: 10 } : { remark: 2, body: 5 };
  const needsTotal = isPriced && !form.template.copies && !form.template.sections.some((other) => other.band);
  const parts = [
    title ? heading(title, width) : undefined,
    paragraph
      ? withGap(
          4,
          text(paragraph, width, {
            ...PARAGRAPH,
            ...(compact && { size: 12 }),
            align: align ?? PARAGRAPH.align,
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

export const printedSectionsOf = (paper: Paper, sections: readonly Section[]): Section[] =>
  sections.filter((section) => printers[section.print] && isPrinted(paper, section));

function gapAbove(paper: Paper, { print }: Section): number {
  if (paper.compact) return 5;
  return print === 'clauses' ? stretchBetween(paper, 10, 14) : stretchBetween(paper, 12, 18);
}

/** The body of a paper, in the template's order. Two parties in a row stand side by side. */
export function printSections(paper: Paper, sections: readonly Section[]): Block[] {
  const printed = printedSectionsOf(paper, sections);
  const waiting = [
    ...printed.filter(({ printLast }) => !printLast),
    ...printed.filter(({ printLast }) => printLast),
  ];
  const blocks: Block[] = [];
  for (let section = waiting.shift(); section; section = waiting.shift()) {
    const paired = section.print === 'party' && waiting[0]?.print === 'party';
    const block = paired
      ? printParties(paper, [section, ...waiting.splice(0, 1)])
      : printSection(paper, section);
    const gap = gapAbove(paper, section);
    // The title never stands alone on a first sheet.
    if (block) blocks.push({ ...block, gap, keepWithPrevious: blocks.length === 0 });
  }
  return blocks;
}
