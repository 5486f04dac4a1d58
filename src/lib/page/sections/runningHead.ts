import { readMeaning } from '@/lib/document/fillForm';
import { charactersOf } from '@/lib/fields/characters';
import type { Paper } from '@/lib/page/paper';

import { numberOf, titleOf } from './head';

// Three such parts fit one line of small print.
const LONGEST_PART = 20;

function shortened(part: string): string {
  const characters = charactersOf(part.replace(/\s+/g, ' '));
  return characters.slice(0, LONGEST_PART).join('') + (characters.length > LONGEST_PART ? '…' : '');
}

/** What a later sheet says of itself, so that it can be put back with its first: 견적서 (계속) · 다라물산 · No. 12 */
export function runningHeadOf(paper: Paper): string {
  const { form } = paper;
  // A letter is headed by its sender's name.
  const title = form.template.layoutId === 'letter' ? form.template.name : titleOf(paper);
  const party = readMeaning(form, 'partner.name').text || readMeaning(form, 'subject').text;
  const number = numberOf(paper) || readMeaning(form, 'documentNumber').text;
  return [`${shortened(title)} (계속)`, shortened(party), shortened(number)].filter(Boolean).join(' · ');
}
