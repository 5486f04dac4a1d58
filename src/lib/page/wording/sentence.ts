import type { FilledForm } from '@/lib/document/fillForm';
import { repeatingSection } from '@/lib/document/places';
import { holdsNumber } from '@/lib/fields/fieldTypes';
import { EMPTY, type ParsedValue, UNKNOWN } from '@/lib/fields/parsedValue';
import { parsedNumber } from '@/lib/fields/readNumber';
import { addUp } from '@/lib/money/totals';
import type { FieldDef, Section, Sentence } from '@/types/template';

import { chooseWording } from './conditions';
import { blankFor, formats, isFormatName } from './formats';
import { isParticle, particleAfter } from './particles';
import { isInNeighbour, joinWithoutRepeats, type Piece } from './repeats';
import { fieldReferredTo, parseSlot, type Scope, SLOT, type Slot } from './slots';

type FilledText = Piece & { filled: boolean };
/** A piece of a sentence. Only a slot has a format. */
type Run = FilledText & { format?: string };
type Part = { optional: boolean; runs: Run[] };

const OPTIONAL_PART = /\[\[([^]*?)\]\](?!\])/;

/** A whole column as one value: figures added up, anything else listed. */
function combineColumn(parsedValues: ParsedValue[], field: FieldDef): ParsedValue {
  if (!holdsNumber(field)) return { text: parsedValues.flatMap(({ text }) => text || []).join(', ') };
  if (parsedValues.some(({ unreadable }) => unreadable)) return UNKNOWN;
  const figures = parsedValues.flatMap(({ hundredths }) => hundredths ?? []);
  return figures.length > 0 ? parsedNumber(addUp(figures)) : EMPTY;
}

function fillReference(form: FilledForm, reference: string, formatName: string, scope?: Scope): FilledText {
  const field = fieldReferredTo(
    form.template,
    reference,
    scope?.row === undefined ? undefined : scope.section,
  );
  if (!field) {
    const rows = repeatingSection(form.template, reference);
    const phrases = rows ? rowPhrasesOf(form, rows) : [];
    return { text: phrases.join(', '), filled: phrases.length > 0 };
  }
  const format = isFormatName(formatName) ? formatName : 'plain';
  const parsedValues = form.lookUp(reference, scope);
  const parsed = reference.includes('.') ? combineColumn(parsedValues, field) : (parsedValues[0] ?? EMPTY);
  if (isParticle(formatName)) return { text: particleAfter(parsed.text, formatName), filled: true };
  const empty = parsed.text === '';
  return {
    text: empty ? blankFor(field, format) : formats[format](parsed, field),
    field,
    filled: format === 'boxes' || !empty,
  };
}

function fillSlot(form: FilledForm, { references, format, fallback }: Slot, scope?: Scope): FilledText {
  const [from = '', to] = references;
  const start = fillReference(form, from, format, scope);
  if (to === undefined)
    return start.filled || fallback === undefined ? start : { text: fallback, filled: true };

  const end = fillReference(form, to, format, scope);
  if (start.filled && start.text === end.text) return start;
  const last = end.filled || !start.filled ? end.text : fallback;
  if (last === '') return start;
  const between = form.lookUp(from, scope)[0]?.minutes === undefined ? ' ~ ' : '~';
  return {
    text: (start.text + between + (last ?? '')).trimEnd(),
    filled: start.filled || end.filled,
  };
}

// Only the template's own words are split, so that what the user typed is never read as a sentence.
const partsOf = (form: FilledForm, wording: string, scope?: Scope): Part[] =>
  wording.split(OPTIONAL_PART).map((source, at) => ({
    optional: at % 2 === 1,
    runs: source.split(SLOT).map((text, place) => {
      if (place % 2 === 0) return { text, filled: true };
      const slot = parseSlot(text);
      return { ...fillSlot(form, slot, scope), format: slot.format };
    }),
  }));

/** Whether a `:once` value has been said by the nearest of the sentence's other values. */
function isRepeated(run: Run, runs: Run[]): boolean {
  if (run.format !== 'once') return false;
  const values = runs.filter(
    (other) => other === run || (other.field && other.text && other.format !== 'once'),
  );
  const at = values.indexOf(run);
  return isInNeighbour(run, values[at - 1]?.text ?? '', values[at + 1]?.text ?? '');
}

const slotsOf = ({ runs }: Part) => runs.filter(({ format }) => format !== undefined);

function fillParts(form: FilledForm, sentence: Sentence, scope?: Scope): FilledText {
  const parts = partsOf(form, chooseWording(form, sentence, scope), scope);
  const complete = parts.filter(({ optional, runs }) => !optional || runs.every(({ filled }) => filled));
  const runs = complete.flatMap((part) => part.runs);
  const kept = complete.filter((part) => !part.optional || !part.runs.some((run) => isRepeated(run, runs)));
  const text = joinWithoutRepeats(kept.flatMap((part) => part.runs));
  const hasValue = complete.some(
    (part) => part.optional || slotsOf(part).some(({ filled, format = '' }) => filled && !isParticle(format)),
  );
  return {
    text: text.replace(/^\n+/, '').trimEnd(),
    filled: hasValue || parts.flatMap(slotsOf).length === 0,
  };
}

/** A sentence with its values in place, and a blank for the pen where a needed one is empty. */
export const fillSentence = (form: FilledForm, sentence: Sentence = '', scope?: Scope): string =>
  fillParts(form, sentence, scope).text;

/** As `fillSentence`, but empty when none of its values is filled, as a cell should be. */
export function fillOrEmpty(form: FilledForm, sentence: Sentence = '', scope?: Scope): string {
  const { text, filled } = fillParts(form, sentence, scope);
  return filled ? text : '';
}

/** Each used row of a repeating section as a phrase. */
export function rowPhrasesOf(form: FilledForm, section: Section): string[] {
  const phrase = section.repeat?.rowAs ?? section.fields.map(({ key }) => `[[{${key}} ]]`).join('');
  return form.usedRows(section).map((row) => fillOrEmpty(form, phrase, { section, row }));
}
