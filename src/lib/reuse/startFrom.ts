import type { FilledForm } from '@/lib/document/fillForm';
import { withFollowingTitle } from '@/lib/document/title';
import { withRows } from '@/lib/document/values';
import { knownTexts, personTexts, readPerson } from '@/lib/people/people';
import { withTodaysDetails } from '@/lib/profile/ownDetails';
import type { Draft, IssuerProfile, Values } from '@/types/document';
import type { FormTemplate } from '@/types/template';

/** `fields` maps each `rows.column` of the new paper to one of the earlier paper's. */
function withRowsFrom(values: Values, earlier: FilledForm, fields: [string, string][]): Values {
  const rows: Values[] = [];
  for (const [to, from] of fields) {
    const [, column = ''] = to.split('.');
    earlier.lookUp(from).forEach(({ text }, row) => (rows[row] = { ...rows[row], [column]: text }));
  }
  const [table] = fields[0]?.[0].split('.') ?? [];
  return table && rows.length > 0 ? withRows(values, table, rows) : values;
}

/** A new draft with what its form's `startsFrom` takes from an earlier paper: a 자기소개서 from the 이력서. */
export function startFrom(
  template: FormTemplate,
  draft: Draft,
  earlier: FilledForm,
  profile: IssuerProfile,
): Draft {
  const { writer, startsFrom } = template;
  const person = earlier.template.writer && readPerson(earlier, earlier.template.writer);
  if (!writer || !startsFrom || !person?.name) return draft;

  // A paper written for someone else must not be completed with the user's own details.
  const details = (person.name === profile.person?.name?.trim() ? knownTexts : personTexts)(writer, person);
  const fields = Object.entries(startsFrom.fields);
  const columns = fields.filter(([to]) => to.includes('.'));
  const singles = fields.flatMap(([to, from]) => (to.includes('.') ? [] : [[to, earlier.read(from).text]]));
  const values = { ...draft.values, ...details, ...Object.fromEntries(singles) };
  const started = { ...draft, values: withRowsFrom(values, earlier, columns) };
  return withFollowingTitle(template, withTodaysDetails(template, started, profile));
}
