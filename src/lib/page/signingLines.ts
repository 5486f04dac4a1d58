import type { FilledForm } from '@/lib/document/fillForm';
import { readPerson } from '@/lib/people/people';
import { isIssuedByPerson } from '@/lib/profile/ownName';
import type { IssuerProfile } from '@/types/document';

import type { Paper } from './paper';
import { writersCellOf } from './sections/approval';
import { entriesOf, type Entry, scopesOf } from './sections/entries';
import { printedSectionsOf } from './sections/printSections';
import { signersOf } from './sections/signers';

/** A place on the paper that can be signed. `key` is its key in a draft's `signatures`. */
export type SigningLine = { key: string; role: string; name: string; isIssuers: boolean };

/** Those who sign a paper that they write themselves. */
const WRITERS = /^(작성|신청|제출|지원|보고|요청|출장|정산|지시)[자인]$|^결재란 /;

function approvalLinesOf(paper: Paper): SigningLine[] {
  const cell = writersCellOf(paper);
  if (!cell) return [];
  const { writer } = paper.form.template;
  const name = (writer && readPerson(paper.form, writer).name) ?? '';
  return [{ key: cell.signingKey, role: `결재란 ${cell.title}`, name, isIssuers: false }];
}

/** Read off the same entries that the page prints, so no form declares anything for it. */
export function signingLinesOf(form: FilledForm): SigningLine[] {
  const issuer = isIssuedByPerson(form) ? '발행인' : '대표자';
  const paper: Paper = { form, images: {}, width: 0, spare: 0 };
  const lineOf = ({ signingKey: key, text: name, takesSeal = false }: Entry, role: string) =>
    key ? { key, role, name, isIssuers: takesSeal } : [];
  const cells = printedSectionsOf(paper, form.template.sections)
    .filter(({ repeat }) => !repeat)
    .flatMap((section) => scopesOf(paper, section).flatMap((scope) => entriesOf(paper, scope)))
    .flatMap((entry) => lineOf(entry, entry.takesSeal ? issuer : (entry.field?.label ?? entry.label)));
  const signers = signersOf(paper).flatMap(({ line, role }) => lineOf(line, role || issuer));
  return [...cells, ...signers, ...approvalLinesOf(paper)];
}

const asWords = (text: string) =>
  ` ${text
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean)
    .join(' ')} `;

/**
 * Only a first guess, which the pad shows and lets the user change. The name counts before the role, since a
 * clerk fills in a colleague's 휴가신청서, and hands the phone to the 대표자.
 */
export function isLikelyOwn(
  { role, name, isIssuers }: SigningLine,
  { person, representative }: Pick<IssuerProfile, 'person' | 'representative'>,
): boolean {
  const ownName = person?.name?.trim();
  if (name && ownName) return asWords(name).includes(asWords(ownName));
  return isIssuers || WRITERS.test(role) || (name !== '' && name === representative);
}
