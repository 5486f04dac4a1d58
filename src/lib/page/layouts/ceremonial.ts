import { readMeaning } from '@/lib/document/fillForm';
import { fieldMeaning } from '@/lib/document/places';
import { withGap, blank, type Block } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { stack } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { type Paper, SEAL_SIZES } from '@/lib/page/paper';
import { signingDateOf } from '@/lib/page/sections/closing';
import { entriesOf } from '@/lib/page/sections/entries';
import { numberOf, titleBlock, titleOf } from '@/lib/page/sections/head';
import { alignedList } from '@/lib/page/sections/list';
import { printIssuerName, signersOf } from '@/lib/page/sections/signers';
import { printableAreaOf, type Sheet, sheetSizeOf } from '@/lib/page/sheets';
import { fillOrEmpty } from '@/lib/page/wording/sentence';
import type { Section, SectionOf } from '@/types/template';

import { ornamentalFrame } from './ornament';

// Clear of the frame's corners.
const INSET = { side: 56, top: 62, bottom: 84 };
const face = 'serif';
const SCALE_STEP = 0.92;
// Small enough for the longest text that every field can hold at once.
const SMALLEST_SCALE = 0.2;

type Scale = (size: number) => number;

/** The prize at the left, and who receives it at the right, the last line largest. */
function printRecipient(paper: Paper, section: SectionOf<'party'>, scaled: Scale): Block {
  const prize = fillOrEmpty(paper.form, section.heading);
  const lines = entriesOf(paper, { section }).map(({ text: line }, at, all) => {
    const isName = at === all.length - 1;
    const size = scaled(isName ? 32 : 21);
    const spacing = isName && line.length <= 4 ? 0.4 : 0;
    return text(line, paper.width, {
      face,
      size,
      spacing,
      align: 'right',
      fit: { lines: 1, smallest: scaled(14) },
    });
  });
  return stack([prize ? text(prize, paper.width, { face, size: scaled(27), padY: 4 }) : undefined, ...lines]);
}

/** Centred lines of about the same length: as narrow as they can be without taking another. */
function balancedLines(content: string, width: number, size: number): Block {
  const within = (padX: number) => text(content, width, { face, size, padX, leading: 1.95, align: 'center' });
  const { height } = within(0);
  let padX = 0;
  while (padX < width / 4 && within(padX + size / 2).height === height) padX += size / 2;
  return within(padX);
}

function printPart(paper: Paper, section: Section, scaled: Scale): Block[] {
  if (section.print === 'party') return [printRecipient(paper, section, scaled)];
  const entries = entriesOf(paper, { section });
  if (section.print === 'list')
    return [alignedList(entries, paper.width, { face, size: scaled(20), padY: scaled(4) })];
  if (section.print !== 'text') return [];
  return entries.map(({ text: citation }) => {
    // Line breaks typed to fill a page would otherwise push the certificate on to a second.
    const content = scaled(100) < 60 ? citation.replace(/\s*\n\s*/g, ' ') : citation;
    return balancedLines(content, paper.width, scaled(27));
  });
}

function arrange(paper: Paper, height: number, scale: number): Block {
  const scaled: Scale = (size) => Math.round(size * scale);
  const { width } = paper;
  const parts = paper.form.template.sections.flatMap((section) => printPart(paper, section, scaled));
  const blocks = [
    stack([
      text(numberOf(paper), width, { face, size: Math.max(10, scaled(16)), padX: 14 }),
      withGap(scaled(36), titleBlock(titleOf(paper), width, Math.max(44, scaled(68)), face)),
    ]),
    ...parts,
    stack([
      text(signingDateOf(paper), width, { face, size: Math.max(12, scaled(23)), align: 'center' }),
      ...signersOf(paper, SEAL_SIZES.large).map((signer) =>
        withGap(scaled(44), printIssuerName(signer, width, Math.max(16, scaled(32)), face)),
      ),
    ]),
  ];
  const gap = Math.floor((height - stack(blocks).height) / (blocks.length - 1));
  return stack(blocks.map((block) => withGap(Math.max(scaled(26), gap), block)));
}

/** One framed sheet in serif type, which shrinks as far as it must: there is never a second. */
export function ceremonialLayout(blankPaper: Paper): Sheet[] {
  const { form } = blankPaper;
  const paper = { ...blankPaper, width: blankPaper.width - 2 * INSET.side };
  const height = printableAreaOf(form.template).height - INSET.top - INSET.bottom;
  let body = arrange(paper, height, 1);
  for (let scale = SCALE_STEP; body.height > height && scale >= SMALLEST_SCALE; scale *= SCALE_STEP) {
    body = arrange(paper, height, scale);
  }
  const isFramed = !fieldMeaning(form.template, 'showFrame') || readMeaning(form, 'showFrame').text !== '';
  return [
    {
      body: stack([blank(0, INSET.top), row([blank(INSET.side), body])]),
      ornament: isFramed ? ornamentalFrame(sheetSizeOf(form.template)) : [],
    },
  ];
}
