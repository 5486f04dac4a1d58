import { blank, type Block } from '@/lib/page/blocks/block';
import { ruledRow } from '@/lib/page/blocks/row';
import { withSignature } from '@/lib/page/blocks/signature';
import { framed, stack } from '@/lib/page/blocks/stack';
import { type Paper, sectionsOf, signingAt } from '@/lib/page/paper';
import { rowPhrasesOf } from '@/lib/page/wording/sentence';

import { labelCell, sideLabel } from './cells';

// About 18 × 15 mm for a stamp.
const STAMP = { width: 66, height: 56 };
const WRITERS_TITLE = /^(담\s*당|작\s*성|기\s*안|신\s*청|보\s*고)\s*[자인]?$/;

const titlesOf = (paper: Paper) =>
  sectionsOf(paper, 'approval').flatMap((section) => rowPhrasesOf(paper.form, section));

/** The cell that the writer signs before handing the paper in. Those who approve it sign later, with a pen. */
export function writersCellOf(paper: Paper) {
  const [title = ''] = titlesOf(paper);
  return WRITERS_TITLE.test(title) ? { title, ...signingAt(paper, 'approval') } : undefined;
}

export function approvalBox(paper: Paper): Block | undefined {
  const titles = titlesOf(paper);
  if (titles.length === 0) return undefined;
  const signature = writersCellOf(paper)?.signature;
  const empty = blank(STAMP.width, STAMP.height, 'cell');
  const cells = stack([
    ruledRow(titles.map((title) => labelCell(title, STAMP.width, { size: 12, padY: 3, minHeight: 23 }, 3))),
    ruledRow(titles.map((_, at) => (at === 0 && signature ? withSignature(empty, signature) : empty))),
  ]);
  return framed([ruledRow([sideLabel('결재', 26, 12), cells])]);
}
