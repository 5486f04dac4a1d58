import { problemAt, waitsForExport } from '@/lib/checks/problems';
import type { FilledForm } from '@/lib/document/fillForm';
import { placeOf } from '@/lib/document/places';
import { type RowSummary, summarizeRow } from '@/lib/document/rowSummary';
import type { Section } from '@/types/template';

/** A closed row's words. `flag` names the fields that have a problem, and `wrong` says that one is an error. */
export type RowDisplay = RowSummary & { flag: string; wrong: boolean };

/** `checked`: the user has tried to export, so what is missing counts too. */
export function rowDisplayOf(form: FilledForm, section: Section, row: number, checked: boolean): RowDisplay {
  const flagged = section.fields.flatMap((field) => {
    const problem = problemAt(form, placeOf(section, field, row));
    return problem && (checked || !waitsForExport(problem)) ? [{ ...problem, label: field.label }] : [];
  });
  return {
    ...summarizeRow(form, section, row),
    flag: flagged.length > 0 ? `${flagged.map(({ label }) => label).join(', ')} 확인 필요` : '',
    wrong: flagged.some(({ severity }) => severity === 'error'),
  };
}
