import { withGap, blank, type Block, keepTogether, keepWithPrevious } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween, SEAL_SIZES, sectionsOf } from '@/lib/page/paper';
import { entriesOf } from '@/lib/page/sections/entries';
import { besideLogo } from '@/lib/page/sections/logo';
import { printIssuerName, signersOf } from '@/lib/page/sections/signers';
import { flowOverSheets, printableAreaOf, type Sheet } from '@/lib/page/sheets';
import { numberedItem } from '@/lib/page/wording/numbering';
import { hasEndMark, outlineOf } from '@/lib/page/wording/outline';
import { fillOrEmpty, rowPhrasesOf } from '@/lib/page/wording/sentence';
import { tabbedTablesIn } from '@/lib/page/wording/tabbedTables';
import type { Section, SectionOf } from '@/types/template';

const SIZE = 15;
const BODY: TextStyle = { size: SIZE, leading: 1.75, hanging: true, alignTop: true };
const LABEL_WIDTH = 46;
const BETWEEN_COLUMNS = 24;
// No-break spaces keep the mark on the line of the words before it.
const END_MARK = '\u00a0\u00a0끝.';
const TALLEST_UNBROKEN_FOOT = 560;

const labelled = (label: string, content: Block, style: TextStyle = BODY) =>
  row([text(label, LABEL_WIDTH, style), content]);

/** The company's name, then 수신, 참조 and 제목 without colons, over a rule. */
function printHead(paper: Paper, section: Section): Block {
  const { form, width } = paper;
  const company = fillOrEmpty(form, form.template.paperTitle);
  const lines = entriesOf(paper, { section }).map(({ label, text: content, field }) => {
    const style: TextStyle = { ...BODY, padY: 2, face: field?.meaning === 'subject' ? 'sansBold' : 'sans' };
    return labelled(label, text(content, width - LABEL_WIDTH, style), style);
  });
  return stack([
    besideLogo(paper, width, (room) =>
      text(company, room, {
        size: 30,
        spacing: 0.2,
        align: 'center',
        face: 'sansBold',
        tone: 'label',
        role: 'title',
        fit: { lines: 1, smallest: 18 },
      }),
    ),
    withGap(stretchBetween(paper, 20, 40), stack(lines)),
    keepWithPrevious(blank(width, 8, 'underline')),
  ]);
}

/** A line of a table, in the table's columns. Undefined where they would pass the margin. */
function inColumns(line: string, table: string[][], width: number): Block | undefined {
  const widths = (table[0] ?? []).map(
    (_, column) => Math.max(...table.map((cells) => widthFor(cells[column] ?? '', BODY))) + BETWEEN_COLUMNS,
  );
  const widthOf = (columns: number[]) => columns.reduce((sum, column) => sum + column, 0);
  if (widthOf(widths) > width) return undefined;
  const cells = line.split('\t');
  // The last cell takes the rest of the line, since 끝. may follow it.
  const before = widths.slice(0, cells.length - 1);
  return row(cells.map((cell, column) => text(cell, before[column] ?? width - widthOf(before), BODY)));
}

function printBody(paper: Paper, body: string, ending: string): Block[] {
  const lines = outlineOf(body);
  const tables = tabbedTablesIn(lines.map((line) => line.text));
  return lines.map(({ text: content, depth, under, opensParagraph, centred }, at) => {
    const indent = depth * SIZE + widthFor(under, BODY) - widthFor('', BODY);
    const words = content + (at === lines.length - 1 && content ? ending : '');
    const width = paper.width - indent;
    const table = tables[at];
    const block = row([
      blank(indent),
      (table && inColumns(words, table, width)) ??
        text(words, width, { ...BODY, align: centred ? 'center' : 'justify' }),
    ]);
    return {
      ...block,
      gap: opensParagraph ? stretchBetween(paper, 6, 14) : 0,
      keepWithPrevious: lines[at - 1]?.centred,
    };
  });
}

/** Numbered only when there are two or more. */
function printAttachments(paper: Paper, attachments: string[], ending: string): Block | undefined {
  if (attachments.length === 0) return undefined;
  const lines = attachments.map((name, at) => (attachments.length > 1 ? numberedItem(at + 1, name) : name));
  return withGap(24, labelled('붙임', text(lines.join('\n') + ending, paper.width - LABEL_WIDTH, BODY)));
}

/** The sender under the seal, then the small type that a reply will quote. */
function printFoot(paper: Paper, section: SectionOf<'signature'>): Block {
  const { form, width } = paper;
  const senders = signersOf(paper, SEAL_SIZES.large).map((signer) => printIssuerName(signer, width, 27));
  const recipients = fillOrEmpty(form, section.text);
  // A line none of whose values is filled takes no room.
  const contacts = fillOrEmpty(form, section.note).replace(/\n+/g, '\n');
  const parts = [
    ...senders,
    blank(width, 36),
    recipients ? text(recipients, width, { size: 13, padY: 2 }) : undefined,
    blank(width, 6, 'thickUnderline'),
    withGap(8, text(contacts, width, { size: 12, leading: 1.75 })),
  ];
  return keepTogether(stack(parts, { role: 'closing' }), TALLEST_UNBROKEN_FOOT);
}

/** A letter to another organisation: a `list` heads it, `text` is its body, and rows are its attachments. */
export const letterLayout = (blankPaper: Paper): Sheet[] =>
  flowOverSheets(blankPaper, (paper) => {
    const { form } = paper;
    const attachments = form.template.sections.flatMap((section) => rowPhrasesOf(form, section));
    const body = sectionsOf(paper, 'text')
      .flatMap((section) => entriesOf(paper, { section }).map((entry) => entry.text))
      .join('\n');
    const ending = [body, ...attachments].some(hasEndMark) ? '' : END_MARK;
    const letter = stack([
      ...sectionsOf(paper, 'list').map((section) => printHead(paper, section)),
      withGap(
        stretchBetween(paper, 14, 24),
        keepWithPrevious(stack(printBody(paper, body, attachments.length > 0 ? '' : ending))),
      ),
      printAttachments(paper, attachments, ending),
    ]);
    const foot = stack(sectionsOf(paper, 'signature').map((section) => printFoot(paper, section)));
    const left = printableAreaOf(form.template).height - letter.height - foot.height;
    return stack([letter, withGap(Math.max(48, left), keepWithPrevious(foot))]);
  });
