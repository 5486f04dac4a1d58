import { withGap, blank, type Block, keepWithPrevious } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { type Paper, sectionsOf } from '@/lib/page/paper';
import { printAddressee } from '@/lib/page/sections/addressee';
import { printClosing } from '@/lib/page/sections/closing';
import { entriesOf } from '@/lib/page/sections/entries';
import { printParties } from '@/lib/page/sections/grid';
import { dateLineOf, printHead } from '@/lib/page/sections/head';
import { alignedList } from '@/lib/page/sections/list';
import { printSections } from '@/lib/page/sections/printSections';
import { flowOverSheets, type Sheet } from '@/lib/page/sheets';
import { fillSentence } from '@/lib/page/wording/sentence';
import type { Meaning, SectionOf } from '@/types/template';

const PARTY_WIDTH = 384;
const GUTTER = 20;
const HEADLINES: (Meaning | undefined)[] = ['documentDate', 'partner.name', 'partner.honorific'];

/** The date, the addressee, the section's other lines, and its sentence level with the foot of the box. */
function printOpening(paper: Paper, section: SectionOf<'grid'>, height: number): Block {
  const { form, width } = paper;
  const lines = entriesOf(paper, { section }).filter(({ field }) => !HEADLINES.includes(field?.meaning));
  const top = stack([
    text(dateLineOf(paper), width, { size: 13 }),
    withGap(10, printAddressee(paper, width, 18)),
    withGap(6, alignedList(lines, width, { size: 12.5, padY: 1 })),
  ]);
  const sentence = text(fillSentence(form, section.text), width, { size: 14 });
  return stack([top, withGap(Math.max(8, height - top.height - sentence.height), sentence)]);
}

/** The first grid addresses the customer, beside the first party's box; the rest follow in order. */
export const tradeLayout = (blankPaper: Paper): Sheet[] =>
  flowOverSheets(blankPaper, (paper) => {
    const [opening] = sectionsOf(paper, 'grid');
    const issuer = sectionsOf(paper, 'party').slice(0, 1);
    const rest = paper.form.template.sections.filter(
      (section) => section !== opening && section !== issuer[0],
    );
    const box = printParties({ ...paper, width: PARTY_WIDTH }, issuer);
    const left =
      opening && printOpening({ ...paper, width: paper.width - PARTY_WIDTH - GUTTER }, opening, box.height);
    return stack([
      printHead(paper, 32, 0),
      withGap(12, keepWithPrevious(row([left ?? blank(0), blank(GUTTER), box]))),
      ...printSections(paper, rest),
      printClosing(paper),
    ]);
  });
