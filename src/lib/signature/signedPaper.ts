import { type FilledForm, placesIn } from '@/lib/document/fillForm';
import type { Draft } from '@/types/document';
import type { Signature } from '@/types/signature';

export const isSignedByOthers = ({ signatures = {} }: Draft): boolean =>
  Object.values(signatures).some(({ own }) => !own);

/** A draft's signatures that pass a test; undefined when none does. */
export function signaturesWhere(
  { signatures = {} }: Draft,
  isKept: (signature: Signature, line: string) => boolean,
): Draft['signatures'] {
  const kept = Object.entries(signatures).filter(([line, signature]) => isKept(signature, line));
  return kept.length > 0 ? Object.fromEntries(kept) : undefined;
}

/** Goes by what is read, so that a new title, an empty row or added commas change nothing. */
const contentOf = (form: FilledForm) =>
  JSON.stringify([
    form.draft.vatMode,
    placesIn(form).map(({ key, field }) => [field.key, form.read(key).text]),
  ]);

/** Whether an edit would leave another person's signature on something that they did not sign. */
export const altersSignedPaper = (before: FilledForm, after: FilledForm): boolean =>
  isSignedByOthers(before.draft) && isSignedByOthers(after.draft) && contentOf(before) !== contentOf(after);
