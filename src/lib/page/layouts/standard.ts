import { withGap, blank } from '@/lib/page/blocks/block';
import { stack } from '@/lib/page/blocks/stack';
import { type Paper, stretchBetween } from '@/lib/page/paper';
import { printClosing } from '@/lib/page/sections/closing';
import { printHead } from '@/lib/page/sections/head';
import { printSections } from '@/lib/page/sections/printSections';
import { flowOverSheets, printableAreaOf, type Sheet } from '@/lib/page/sheets';

/** The title, the sections in order, and the closing. */
export const standardLayout = (blankPaper: Paper): Sheet[] =>
  flowOverSheets(blankPaper, (paper) =>
    stack([printHead(paper), ...printSections(paper, paper.form.template.sections), printClosing(paper)]),
  );

/** The same with more ceremony: a larger title, and the issuer centred under a large seal. */
export const certificateLayout = (blankPaper: Paper): Sheet[] =>
  flowOverSheets(blankPaper, (paper) => {
    const { template } = paper.form;
    const head = stack([
      printHead(paper, 36, stretchBetween(paper, 8, 30)),
      blank(0, stretchBetween(paper, 0, 20)),
    ]);
    const body = stack([head, ...printSections(paper, template.sections)]);
    const closing = printClosing(paper, true);
    // A short certificate lets its closing down the page rather than leave the lower half bare.
    const left = Math.max(0, printableAreaOf(template).height - stack([body, closing]).height);
    return stack([body, closing && withGap((closing.gap ?? 0) + Math.floor(left / 2), closing)]);
  });
