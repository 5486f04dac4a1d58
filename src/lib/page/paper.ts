import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import type { Section, SectionOf } from '@/types/template';

import type { Seal } from './blocks/drawLine';

/** What every part of a page is laid out against. */
export type Paper = {
  form: FilledForm;
  images: Record<string, string>;
  width: number;
  /** From 0 to 1: how much of the blank rows and breathing space that it would like the page can afford. */
  spare: number;
  /** Small type and low rows, for a copy that shares its sheet with another. */
  compact?: boolean;
};

export const stretchBetween = ({ spare }: Paper, tight: number, loose: number) =>
  Math.round(tight + (loose - tight) * spare);

/** The least height and the padding of a small copy's row. It is squeezed only when nothing else is left to give. */
export const compactRow = ({ spare }: Paper, minHeight: number) =>
  spare > 0 ? { minHeight, padY: 3 } : { minHeight: 18, padY: 2 };

export const sectionsOf = <Print extends Section['print']>({ form }: Paper, print: Print) =>
  form.template.sections.filter((section): section is SectionOf<Print> => section.print === print);

export function imageNamed({ images }: Paper, name: string): string | undefined {
  const uri = Object.hasOwn(images, name) ? images[name] : undefined;
  return uri?.startsWith('data:image/') ? uri : undefined;
}

/** 15 mm in a ruled box, 17 mm on a signing line, 27 mm on certificates and letters. */
export const SEAL_SIZES = { boxed: 58, plain: 64, large: 102 };

const sealFieldOf = ({ fields }: Section) => fields.find(({ picture }) => picture === 'seal');

export const holdsSeal = (section: Section) => sealFieldOf(section) !== undefined;

/** The user's switches leave the seal on this paper. */
export const showsSeal = (form: FilledForm): boolean =>
  readMeaning(form, 'showSeal').text !== '' && readMeaning(form, 'sealOmitted').text === '';

/** A signing line's key, with the signature on it if there is one. */
export const signingAt = ({ form }: Paper, signingKey: string) => ({
  signingKey,
  signature: form.draft.signatures?.[signingKey]?.strokes,
});

/** Only the section that holds the seal is ever stamped, which keeps it off the other party's line. */
export function sealOf(paper: Paper, section: Section, size: number, characters: number): Seal | undefined {
  const field = sealFieldOf(section);
  const uri = field && showsSeal(paper.form) && imageNamed(paper, paper.form.read(field.key).text);
  return uri ? { uri, size, characters } : undefined;
}
