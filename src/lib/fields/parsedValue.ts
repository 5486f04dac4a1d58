import type { Values } from '@/types/document';

/**
 * All three show beside their field. Errors are listed before export, and so are cautions, which are
 * legal but unlikely values. A warning is not.
 */
type Severity = 'error' | 'caution' | 'warning';

/** What the user may have meant, one tap away. */
export type Answer = {
  label: string;
  /** Replaces the field's text. */
  text: string;
  /** Other values of the paper that belong to the answer, by key. */
  alsoSets?: Values;
  /** For an answer that erases those: what the toast says that offers to undo it. */
  undoNotice?: string;
};

export type Problem = { message: string; severity: Severity; answers?: Answer[] };

/** What a typed or derived value means. */
export type ParsedValue = {
  /** The clean form; the typed text where that is unreadable; empty for no value. */
  text: string;
  /** Any number, won included, times 100. */
  hundredths?: bigint;
  /** Hours times 6,000, which is exact where `hundredths` had to be rounded. */
  exactHours?: bigint;
  /** Local midnight. A year and month is its first day. */
  day?: Date;
  /** A time of day, since midnight. */
  minutes?: number;
  /** There is a value but it is not known, so whatever is computed from it stays blank. */
  unreadable?: true;
  problem?: Problem;
  /** What the text means today, such as 12/28 with its year. It is stored, since another day would guess differently. */
  presumed?: string;
};

export const EMPTY: ParsedValue = { text: '' };
export const UNKNOWN: ParsedValue = { text: '', unreadable: true };

export const errorOf = (message: string): Problem => ({ message, severity: 'error' });
export const cautionOf = (message: string): Problem => ({ message, severity: 'caution' });
export const warningOf = (message: string): Problem => ({ message, severity: 'warning' });

export const refuse = (typed: string, message: string): ParsedValue => ({
  text: typed,
  unreadable: true,
  problem: errorOf(message),
});

/** For a text that could mean several things. It has no value until the user has said which. */
export const askWhich = (typed: string, message: string, answers: Answer[]): ParsedValue => ({
  ...refuse(typed, message),
  problem: { ...errorOf(message), ...(answers.length > 0 && { answers }) },
});

const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Control characters and the direction marks that contacts and calculator apps copy along. */
export const withoutInvisibles = (typed: string): string => typed.replace(INVISIBLE, '');

// NFKC would turn 10² into 102.
const ALL_BUT_RAISED_AND_CIRCLED = /[^²³¹\u2070-\u209f\u2460-\u24ff\u3251-\u325f\u32b1-\u32bf]+/g;

/** Undoes full-width forms, every kind of dash, and the quotes that a spreadsheet puts on a cell. */
export const toPlainSymbols = (typed: string): string =>
  withoutInvisibles(typed)
    .replace(ALL_BUT_RAISED_AND_CIRCLED, (run) => run.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212\u1173]/g, '-')
    .trim()
    .replace(/^["“]([^]*)["”]$|^['‘’]([^]*)$/, '$1$2')
    .trim();
