import { categoryNameOf } from '@/templates/catalogue';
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

/** 회계·경리 is named by either word, or by both. */
function categoryWordsOf(form: FormSummary): string[] {
  const name = categoryNameOf(form);
  return [foldForSearch(name), ...name.split('·')];
}

function closeness(term: string, query: string): number {
  if (term === query) return 0;
  if (term.startsWith(query)) return 1;
  return term.includes(query) ? 2 : Infinity;
}

const KEYWORD_PENALTY = 1.5;
const HALF_TYPED_PENALTY = 4;
const SEPARATE_WORDS_PENALTY = 8;
const CATEGORY_PENALTY = 16;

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

/** 총무 or 경리 finds that category's forms, after every form that has the word itself. */
const categoryDistance = (form: FormSummary, query: Spelling) =>
  categoryWordsOf(form).includes(query.folded) ? CATEGORY_PENALTY : Infinity;

function ranked(forms: readonly FormSummary[], words: string[]): FormSummary[] {
  const whole = spell(words.join(' '));
  const each = words.map(spell);
  return forms
    .map((form) => {
      const distanceTo = (query: Spelling) => Math.min(distance(form, query), categoryDistance(form, query));
      const apart = each.length > 1 ? Math.max(...each.map(distanceTo)) : Infinity;
      return { form, rank: Math.min(distanceTo(whole), apart + SEPARATE_WORDS_PENALTY) };
    })
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ form }) => form);
}

/** What people add to a form's name, as they would in a web search. */
const FILLERS = ['양식', '서식', '샘플', '예시', '템플릿', '무료', '만들기'];
const ANY_FILLER = new RegExp(FILLERS.join('|'), 'g');

const startsFiller = (text: string) =>
  FILLERS.some((filler) => keystrokesOf(filler).startsWith(keystrokesOf(text)));

/** So that the results stay while 양식 is being typed after a name. */
function withoutBegunFiller(text: string): string {
  const halfTyped = [3, 2, 1].find((length) => length < text.length && startsFiller(text.slice(-length)));
  return halfTyped ? text.slice(0, -halfTyped) : text;
}

function matches(forms: readonly FormSummary[], text: string): readonly FormSummary[] {
  return spell(text).folded === '' ? forms : ranked(forms, text.trim().split(/\s+/));
}

/** Best match first; forms that match equally keep their order. */
export function searchForms(forms: readonly FormSummary[], text: string): readonly FormSummary[] {
  // Spelling loads the Hangul library, which start-up can do without.
  if (text === '') return forms;
  const query = text.normalize('NFC').replace(ANY_FILLER, ' ').trim();
  const found = matches(forms, query);
  return found.length > 0 ? found : matches(forms, withoutBegunFiller(query));
}
