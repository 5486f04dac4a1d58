import { penSpace } from '@/lib/fields/penBlanks';
import { withGap, blank, type Block, keepTogether } from '@/lib/page/blocks/block';
import { row } from '@/lib/page/blocks/row';
import { SIGNATURE, withSignature } from '@/lib/page/blocks/signature';
import { stack } from '@/lib/page/blocks/stack';
import { text, type TextStyle, widthFor } from '@/lib/page/blocks/text';
import { holdsSeal, type Paper, stretchBetween, SEAL_SIZES, sealOf, signingAt } from '@/lib/page/paper';
import { casesOf, chooseWording } from '@/lib/page/wording/conditions';
import { fillSentence, fillOrEmpty } from '@/lib/page/wording/sentence';
import { splitSigningMark } from '@/lib/page/wording/signingMark';
import { slotsIn } from '@/lib/page/wording/slots';
import type { Face } from '@/types/marks';
import type { Strokes } from '@/types/signature';
import type { Section, Sentence } from '@/types/template';

import { entriesOf, type Entry, scopesOf } from './entries';
import { alignedList, listWidthFor } from './list';
import { heading } from './prose';

/** `line` is the name with its place to sign; `details` are the party's address and the like. */
type Signer = { role: string; company: string; line: Entry; details: Entry[] };

const BETWEEN_PARTIES = 30;
const TALLEST_UNBROKEN_PARTY = 400;

/** Only a registered seal will do there. */
const SEAL_ONLY = /인감/;

/** The field that names the signer. In a table, a signature also goes by the name, so that it follows no moved row. */
function signingKeyOf(sentence: Sentence, name: string, place?: number): string {
  const wording = casesOf(sentence).at(-1)?.text ?? '';
  const field = slotsIn(wording).at(-1)?.references[0] ?? wording;
  return place === undefined ? field : `${field}.${place}.${name}`;
}

const signersIn = (section: Section) => ('signers' in section && section.signers) || [];

export function signersOf(paper: Paper, sealSize = SEAL_SIZES.plain): Signer[] {
  const { form } = paper;
  return form.template.sections.flatMap((section) =>
    scopesOf(paper, section).flatMap((scope, place) =>
      signersIn(section).map(({ role = '', name = '', label = '성명', mark: own = '(인)' }, at): Signer => {
        const { text: named, mark = '' } = splitSigningMark(fillOrEmpty(form, name, scope), own);
        const seal = at === 0 ? sealOf(paper, section, sealSize, Math.max(1, mark.length)) : undefined;
        const company = section.fields.find(({ prefillFrom }) => prefillFrom === 'companyName');
        const key = signingKeyOf(name, named, section.repeat && place);
        const signing = mark && !SEAL_ONLY.test(mark) && signingAt(paper, key);
        return {
          company: company ? form.read(company.key).text : '',
          role:
            fillOrEmpty(form, role, scope) ||
            fillSentence(form, chooseWording(form, role, scope).replace(/\{[^}]*\}/g, '')),
          line: { label, text: named, mark, seal, takesSeal: at === 0 && holdsSeal(section), ...signing },
          details: at === 0 && section.print === 'signature' ? entriesOf(paper, scope) : [],
        };
      }),
    ),
  );
}

const atRight = (paper: Paper, block: Block) => row([blank(paper.width - block.width), block]);

function party({ role, line, details }: Signer, width: number): Block {
  const list = alignedList([...details, line], width, { padY: 4 });
  return stack([
    role ? stack([heading(role, width), blank(width, 3, 'underline'), blank(width, 4)]) : undefined,
    list,
  ]);
}

/** Bare names line up at the right; parties with details stand two abreast. */
export function printSigners(paper: Paper, signers: Signer[]): Block {
  if (signers.every(({ details }) => details.length === 0)) {
    const lines = signers.map(({ role, line }) => ({ ...line, label: role }));
    const width = Math.min(paper.width, listWidthFor(lines, 15));
    return atRight(paper, alignedList(lines, width, { size: 15, padY: stretchBetween(paper, 6, 9) }));
  }
  const width = Math.floor((paper.width - BETWEEN_PARTIES) / 2);
  const parties = signers.map((signer) => party(signer, width));
  const pairs = parties.flatMap((left, at) => {
    const right = parties[at + 1];
    if (at % 2 === 1) return [];
    if (parties.length === 1) return atRight(paper, left);
    const pair = row([left, blank(BETWEEN_PARTIES), ...(right ? [right] : [])]);
    return withGap(18, keepTogether(pair, TALLEST_UNBROKEN_PARTY));
  });
  return stack(pairs);
}

function printSignedName({ role, line }: Signer, signature: Strokes, width: number, size: number): Block {
  const name = [role, line.text].filter(Boolean).join(' ');
  const style: TextStyle = { size, padX: 6, spacing: 0.08, align: 'right', face: 'sansBold' };
  const nameWidth = Math.min(width - SIGNATURE.width, widthFor(name, style));
  return row([
    blank(Math.floor((width - nameWidth - SIGNATURE.width) / 2)),
    text(name, nameWidth, { ...style, fit: { lines: 1, smallest: Math.round(size * 0.6) } }),
    withSignature(blank(SIGNATURE.width, SIGNATURE.height), signature),
  ]);
}

/** An issuer's name, large and centred, with the seal on its mark or else on its last character. */
export function printIssuerName(signer: Signer, width: number, size: number, face: Face = 'sansBold'): Block {
  const { role, company, line } = signer;
  if (line.signature) return printSignedName(signer, line.signature, width, size);
  const name = [role, line.text || penSpace(line.mark ? 8 : 0), line.mark].filter(Boolean).join(' ');
  const seal = name ? line.seal : undefined;
  const style: TextStyle = { size, seal, padX: 30, spacing: 0.08, align: 'center', face };
  // A long company name takes a line of its own rather than shrink the whole to small print.
  const isLong = widthFor(name, { ...style, size: size * 0.8 }) > width;
  const lines = isLong && name.startsWith(`${company} `) ? [company, name.slice(company.length + 1)] : [name];
  return text(lines.join('\n'), width, {
    ...style,
    fit: { lines: lines.length, smallest: Math.round(size * 0.6) },
  });
}

/** The issuer of a certificate: its details in the middle of the page, then its name. */
export function printIssuer(paper: Paper, signer: Signer): Block {
  const width = Math.min(paper.width, Math.max(300, listWidthFor(signer.details, 14)));
  const details = row([
    blank(Math.floor((paper.width - width) / 2)),
    alignedList(signer.details, width, { size: 14, padY: 3 }),
  ]);
  return stack([
    details,
    withGap(stretchBetween(paper, 26, 40), printIssuerName(signer, paper.width, 24)),
    blank(0, 24),
  ]);
}
