import { readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { withGap, blank, type Block, keepWithPrevious } from '@/lib/page/blocks/block';
import { INKS } from '@/lib/page/blocks/canvas';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { holdsSeal, type Paper, sectionsOf } from '@/lib/page/paper';
import { printAddressee } from '@/lib/page/sections/addressee';
import { dateLineOf, numberOf, titleBlock, titleOf } from '@/lib/page/sections/head';
import { besideLogo, printLogo } from '@/lib/page/sections/logo';
import { printSections } from '@/lib/page/sections/printSections';
import {
  CUT_SHEET_MARGIN,
  disclaimerOf,
  paginate,
  printableAreaOf,
  fitToHeight,
  type Sheet,
  sheetSizeOf,
} from '@/lib/page/sheets';

const COPY_INKS = [INKS.blue, INKS.red];
// 190 mm, and the space on each side of a cut.
const SLIP_HEIGHT = 718;
const CUT_MARGIN = { down: 20, across: 20 };

const labelsOf = ({ form }: Paper): string[] =>
  (form.template.copies ?? ['']).slice(0, readMeaning(form, 'firstCopyOnly').text ? 1 : 2);

/** A number and an addressee under the title, or a date and a number on either side of it. */
function printCopyHead(paper: Paper, label: string): Block {
  const { form, width, compact } = paper;
  const size = compact ? 11 : 13;
  const titled = (room: number) =>
    stack([
      titleBlock(titleOf(paper), room, compact ? 22 : 30),
      text(label && `(${label})`, room, { size, leading: 1.3, align: 'center', tone: 'label' }),
    ]);
  if (fieldMeaning(form.template, 'partner.name')?.printed === 'elsewhere') {
    const left = Math.round(width * 0.38);
    const line = row([text(numberOf(paper), left, { size }), printAddressee(paper, width - left, size + 4)]);
    return stack([besideLogo(paper, width, titled), withGap(8, line), blank(0, 2)]);
  }
  const side = Math.round(width * 0.29);
  const logo = printLogo(paper, Math.round(side * 0.7));
  const space = blank(0, logo?.height ?? (compact ? 26 : 40));
  return row([
    stack([logo ?? space, text(dateLineOf(paper), side, { size })]),
    titled(width - 2 * side),
    stack([space, text(numberOf(paper), side, { size, align: 'right' })]),
  ]);
}

/** The parties come first, the issuer's at the left, wherever the editor has them. */
function printCopyBody(paper: Paper): Block {
  const { template } = paper.form;
  const parties = sectionsOf(paper, 'party');
  const ordered = [
    ...parties.filter(holdsSeal),
    ...parties.filter((party) => !holdsSeal(party)),
    ...template.sections.filter(({ print }) => print !== 'party'),
  ];
  // A copy that is cut from its sheet takes the disclaimer with it.
  const disclaimer = paper.compact
    ? withGap(4, text(disclaimerOf(template), paper.width, { size: 9.5, tone: 'muted' }))
    : undefined;
  return stack([...printSections(paper, ordered), disclaimer]);
}

/** Each copy, padded up to the height. They share one body, so they cannot differ. */
function printCopies(paper: Paper, height: number): Block[] {
  const gap = paper.compact ? 5 : 14;
  const room = height - printCopyHead(paper, '').height - gap;
  const body = withGap(gap, keepWithPrevious(fitToHeight(paper, room, printCopyBody)));
  return labelsOf(paper).map((label, at) =>
    stack([printCopyHead(paper, label), body], { ink: COPY_INKS[at] }),
  );
}

function wholeSheets(paper: Paper): Sheet[] {
  const { height } = printableAreaOf(paper.form.template);
  return printCopies(paper, height).flatMap((copy) => paginate(copy, height));
}

const cutSheetHeightOf = ({ form }: Paper) => sheetSizeOf(form.template).height - 2 * CUT_SHEET_MARGIN;

/** Two copies above and below a cut across the middle of the sheet. */
export function halvesLayout(paper: Paper): Sheet[] {
  const half = cutSheetHeightOf(paper) / 2;
  const room = half - CUT_MARGIN.across;
  const [upper, lower] = printCopies({ ...paper, compact: true }, room);
  if (!upper || !lower || upper.height > room) return wholeSheets(paper);
  const cut = withGap(half - upper.height, blank(paper.width, CUT_MARGIN.across, 'cutAcross'));
  return [{ body: stack([upper, cut, lower]), toBeCut: true }];
}

/** Narrow slips side by side, to be cut apart. They grow longer before they give way to whole sheets. */
export function slipsLayout(paper: Paper): Sheet[] {
  const width = paper.width / 2 - CUT_MARGIN.down;
  const [left, right] = printCopies({ ...paper, width, compact: true }, SLIP_HEIGHT);
  if (!left || left.height + CUT_MARGIN.across >= cutSheetHeightOf(paper)) return wholeSheets(paper);
  const cut = blank(CUT_MARGIN.down, left.height + CUT_MARGIN.across, 'cutDown');
  const slips = row([left, blank(CUT_MARGIN.down), cut, right ?? blank(width)]);
  return [{ body: stack([slips, blank(paper.width, 1, 'cutAcross')]), toBeCut: true }];
}
