import { typeOf } from '@/lib/fields/fieldTypes';
import { withGap, type Block, keepTogether, keepWithPrevious } from '@/lib/page/blocks/block';
import { stack } from '@/lib/page/blocks/stack';
import { text } from '@/lib/page/blocks/text';
import { type Paper, stretchBetween, SEAL_SIZES, sectionsOf } from '@/lib/page/paper';
import { fillSentence } from '@/lib/page/wording/sentence';

import { hasOwnCell } from './entries';
import { printIssuer, printSigners, signersOf } from './signers';

const TALLEST_UNBROKEN_CLOSING = 800;

/** 2026년 10월 14일, or room to write it. */
export function signingDateOf(paper: Paper): string {
  const [statement] = sectionsOf(paper, 'statement');
  const date = statement?.fields.find((field) => typeOf(field).eventDay && hasOwnCell(field));
  return date ? fillSentence(paper.form, `{${date.key}:long}`) : '';
}

/** The sentence, the date, who signs and to whom: kept together, and never alone on a sheet. */
export function printClosing(paper: Paper, formal = false): Block | undefined {
  const { form, width } = paper;
  const [statement] = sectionsOf(paper, 'statement');
  const sentence = fillSentence(form, statement?.text);
  const date = signingDateOf(paper);
  const to = fillSentence(form, statement?.to);
  const signers = signersOf(paper, formal ? SEAL_SIZES.large : SEAL_SIZES.plain);
  const [issuer] = signers;
  const size = formal ? 17 : 14.5;
  const gap = stretchBetween(paper, 12, formal ? 44 : 28);

  const parts = [
    sentence ? text(sentence, width, { size, leading: 1.7, align: 'center' }) : undefined,
    date ? text(date, width, { size, align: 'center' }) : undefined,
    issuer && (formal && signers.length === 1 ? printIssuer(paper, issuer) : printSigners(paper, signers)),
    to ? text(to, width, { size: 19, face: 'sansBold' }) : undefined,
  ].flatMap((part) => (part ? withGap(gap, part) : []));
  if (parts.length === 0) return undefined;
  const closing = keepTogether(stack(parts, { role: 'closing' }), TALLEST_UNBROKEN_CLOSING);
  return withGap(stretchBetween(paper, 20, formal ? 60 : 40), keepWithPrevious(closing));
}
