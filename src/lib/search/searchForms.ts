import type { FormSummary } from '@/types/template';

import { foldForSearch } from './foldForSearch';
import { initialsOf, keystrokesOf } from './hangulKeys';

type Spelling = { folded: string; keystrokes: string; initials: string };

function spell(typed: string): Spelling {
  // 3.3% is 3.3, although a bare % is no match for it.
  const text = typed.replace(/[()]|(\.\d)%/g, '$1');
  return { folded: foldForSearch(text), keystrokes: keystrokesOf(text), initials: initialsOf(text) };
}

const spellings = new WeakMap<FormSummary, Spelling[]>();

/** The name, then the keywords. */
function termsOf(form: FormSummary): Spelling[] {
  const terms = spellings.get(form) ?? [form.name, ...form.keywords].map(spell);
  spellings.set(form, terms);
  return terms;
}

function closeness(term: string, query: string): number {
  if (term === query) return 0;
  if (term.startsWith(query)) return 1;
  return term.includes(query) ? 2 : Infinity;
}

const KEYWORD_PENALTY = 1.5;
const HALF_TYPED_PENALTY = 4;
const SEPARATE_WORDS_PENALTY = 8;

/** Lower is better; Infinity is no match. */
function distance(form: FormSummary, query: Spelling): number {
  const onlyInitials = /^[ㄱ-ㅎ]+$/.test(query.keystrokes);
  const distances = termsOf(form).map((term, index) => {
    const near = onlyInitials
      ? closeness(term.initials, query.keystrokes)
      : Math.min(
          closeness(term.folded, query.folded),
          closeness(term.keystrokes, query.keystrokes) + HALF_TYPED_PENALTY,
        );
    return near + (index > 0 ? KEYWORD_PENALTY : 0);
  });
  return Math.min(...distances);
}

/** Best match first; forms that match equally keep their order. */
export function searchForms(forms: readonly FormSummary[], text: string): readonly FormSummary[] {
  // Spelling loads the Hangul library, which start-up can do without.
  if (text === '') return forms;
  const whole = spell(text);
  if (whole.folded === '') return forms;
  const words = text.trim().split(/\s+/).map(spell);
  return forms
    .map((form) => {
      const apart = words.length > 1 ? Math.max(...words.map((word) => distance(form, word))) : Infinity;
      return { form, rank: Math.min(distance(form, whole), apart + SEPARATE_WORDS_PENALTY) };
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ form }) => form);
}
