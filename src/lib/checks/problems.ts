import { billedTwice } from '@/lib/billing/billedTwice';
import { type FilledForm, isHidden, placesIn } from '@/lib/document/fillForm';
import { nameOf, type Place } from '@/lib/document/places';
import { isSettledCell } from '@/lib/document/settled';
import { cellKey } from '@/lib/document/values';
import { countWithAndWithoutSpaces } from '@/lib/fields/characters';
import { cautionOf, errorOf, type Problem, type ParsedValue } from '@/lib/fields/parsedValue';
import { formatWon } from '@/lib/money/digits';
import { addUp, MAX_TOTAL } from '@/lib/money/totals';
import { isGivenByList } from '@/lib/people/sheetForms';
import { misplacedFigure, pricingProblemAt, whyNoTotal } from '@/lib/pricing/pricingProblems';
import { isOnlyForBusiness } from '@/lib/profile/ownName';

import { cautionAt, UNANSWERED } from './cautions';
import { type DuplicateNumber, duplicateNumberCaution } from './duplicateNumber';
import { leftFromOriginal } from './leftFromOriginal';
import { missingNumberCaution } from './missingNumber';
import { outsidePeriod, repeatedRecipient } from './strayRows';

const MISSING = errorOf('필수 항목입니다.');
export const TOTAL_KEY = 'totals.total';

const OVER_LIMIT = errorOf(`합계금액은 ${formatWon(MAX_TOTAL)}을 넘을 수 없습니다.`);

function magnitudeOf(parsedValues: ParsedValue[]): bigint | undefined {
  if (parsedValues.some(({ unreadable }) => unreadable)) return undefined;
  const magnitudes = parsedValues.flatMap(
    ({ hundredths, day, minutes }) => hundredths ?? day?.getTime() ?? minutes ?? [],
  );
  return magnitudes.length > 0 ? addUp(magnitudes.map((value) => BigInt(value))) : undefined;
}

function failedCheck(form: FilledForm, place: Place): Problem | undefined {
  const { check } = place.field;
  const value = check && magnitudeOf([form.read(place.key)]);
  if (!check || value === undefined) return undefined;
  const bound = (reference?: string) =>
    (reference ? magnitudeOf(form.lookUp(reference, place)) : undefined) ?? value;
  return value < bound(check.atLeast) || value > bound(check.atMost) ? errorOf(check.message) : undefined;
}

function overCount(form: FilledForm, place: Place): Problem | undefined {
  const { counter } = place.field;
  const limit = counter && form.lookUp(counter.limit, place)[0]?.hundredths;
  if (!counter || !limit) return undefined;
  const basis = form.lookUp(counter.basis, place)[0]?.text || '공백 포함';
  const counts = countWithAndWithoutSpaces(form.read(place.key).text);
  const excess = (basis === '공백 제외' ? counts.withoutSpaces : counts.withSpaces) - Number(limit / 100n);
  return excess > 0 ? cautionOf(`글자 수 제한(${basis})을 ${excess}자 넘었습니다.`) : undefined;
}

const lacksItsRow = (form: FilledForm, { repeat }: Place['section']) =>
  repeat?.requires !== undefined &&
  form.lookUp(`${repeat.key}.${repeat.requires}`).every(({ text }) => !text);

function isNeeded(form: FilledForm, { field, section, row }: Place): boolean {
  const used = form.usedRows(section);
  if (row === (used[0] ?? 0) && field.key === section.repeat?.requires && lacksItsRow(form, section))
    return true;
  if (isOnlyForBusiness(form, { section, field })) return false;
  return (
    field.required && !field.derive && (row === undefined ? !isGivenByList(form, field) : used.includes(row))
  );
}

export function problemAt(
  form: FilledForm,
  place: Place,
  duplicate: DuplicateNumber | null = null,
): Problem | undefined {
  // The editor has no way to mend a field that it does not show.
  if (isHidden(form, place.field) || isSettledCell(form.draft.values, place)) return undefined;
  const parsed = form.read(place.key);
  if (parsed.problem?.severity === 'error') return misplacedFigure(form, place) ?? parsed.problem;
  if (parsed.text === '')
    return isNeeded(form, place)
      ? MISSING
      : (parsed.problem ??
          missingNumberCaution(form, place) ??
          pricingProblemAt(form, place) ??
          cautionAt(form, place));
  return (
    pricingProblemAt(form, place) ??
    failedCheck(form, place) ??
    parsed.problem ??
    overCount(form, place) ??
    duplicateNumberCaution(form, place, duplicate) ??
    billedTwice(form, place) ??
    outsidePeriod(form, place) ??
    repeatedRecipient(form, place) ??
    leftFromOriginal(form, place) ??
    cautionAt(form, place)
  );
}

/** True of every new paper, so the editor says nothing of it until the user has tried to export. */
export const waitsForExport = (problem?: Problem) => problem === MISSING || problem === UNANSWERED;

export function totalProblem(form: FilledForm): Problem | undefined {
  const { state, totals: { total = 0n } = {} } = form.pricing();
  // The other refusals are said beside the field that causes them.
  if (state === 'settledWithVat') return errorOf(whyNoTotal(form));
  return total > MAX_TOTAL || -total > MAX_TOTAL ? OVER_LIMIT : undefined;
}

export type ExportWarning = { key: string; name: string; message: string; caution?: true };

/** The errors and cautions that export warns about, in the editor's order. */
export function exportWarnings(form: FilledForm, duplicate: DuplicateNumber | null = null): ExportWarning[] {
  const warnings = form.template.sections.flatMap((section): ExportWarning[] => {
    const { repeat } = section;
    if (repeat?.requires && form.usedRows(section).length === 0) {
      return [
        {
          key: cellKey(repeat.key, 0, repeat.requires),
          name: section.title,
          message: '하나 이상 필요합니다.',
        },
      ];
    }
    return placesIn(form, [section]).flatMap((place) => {
      const problem = problemAt(form, place, duplicate);
      if (!problem || problem.severity === 'warning') return [];
      const warning = { key: place.key, name: nameOf(form.template, place), message: problem.message };
      return [problem.severity === 'caution' ? { ...warning, caution: true } : warning];
    });
  });
  const problem = totalProblem(form);
  return problem ? [...warnings, { key: TOTAL_KEY, name: '합계금액', message: problem.message }] : warnings;
}
