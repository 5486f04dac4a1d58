import { type FilledForm, fillForm, placesIn } from '@/lib/document/fillForm';
import { type DraftSeed, numberValues } from '@/lib/document/newDraft';
import { fieldMeaning, nameOf, repeatingSection } from '@/lib/document/places';
import { SETTLED } from '@/lib/document/settled';
import { withFollowingTitle } from '@/lib/document/title';
import { cellKey, ITEMS, rowsOf, typedAt, withRows } from '@/lib/document/values';
import { dottedDate } from '@/lib/fields/dateText';
import { isMultiline, unitOf } from '@/lib/fields/fieldTypes';
import { withTodaysDetails } from '@/lib/profile/ownDetails';
import type { Draft, Values } from '@/types/document';

import { forNextDeal } from './carryOver';
import { renewedValues } from './renewedValues';

/** `original` is the paper that was copied, if it is still as it was then. */
export type RenewalSeed = Omit<DraftSeed, 'id'> & { original?: FilledForm };

/** Makes a copy a paper of its own, with today's date, details and period, a new number and its own title. */
export function renewDraft(copy: FilledForm, { now, serial, profile, original }: RenewalSeed): Draft {
  const { template, draft } = copy;
  const date = fieldMeaning(template, 'documentDate');
  const values = {
    ...renewedValues(copy, now, original),
    ...(date && { [date.key]: dottedDate(now) }),
    ...numberValues(template, now, serial),
  };
  const title = draft.titleTyped ? draft.title : '';
  const renewed = forNextDeal(template, { ...draft, values, title, offersRenewal: false });
  return withFollowingTitle(template, withTodaysDetails(template, renewed, profile));
}

/** What renewing would do besides the date and number: `지급기한 → 2027. 2. 5.` is moved, `요약` cleared. */
export function previewRenewal(copy: FilledForm, now: Date): { moved: string[]; cleared: string[] } {
  const { template, draft } = copy;
  const next = fillForm(template, { ...draft, values: renewedValues(copy, now) });
  const moved = new Set<string>();
  const cleared = new Set<string>();
  const billsStatements = rowsOf(draft.values, ITEMS).some((row) => row[SETTLED]);
  for (const place of placesIn(copy)) {
    const { key, field, section } = place;
    const { text } = next.read(key);
    if (field.derive || field.meaning === 'documentDate' || text === copy.read(key).text) continue;
    const { repeat } = section;
    if (repeat && template.renewal?.clears?.includes(repeat.key)) cleared.add(section.title);
    else if (repeat?.key === ITEMS && billsStatements) cleared.add('묶어서 청구한 거래명세서');
    else if (text === '') cleared.add(nameOf(template, { ...place, row: undefined }));
    else
      moved.add(
        `${field.label} → ${repeat || isMultiline(field) ? '지난 서류에서 이어받음' : text + unitOf(field)}`,
      );
  }
  return { moved: [...moved], cleared: [...cleared] };
}

/** `values` with the form's plans as the first draft of the next period's results. Null with no plans. */
export function plansAsResults(form: FilledForm, values = form.draft.values): Values | null {
  const results = form.template.sections.find(({ repeat }) => repeat?.followsOn);
  const { key, followsOn } = results?.repeat ?? {};
  const plans = followsOn && repeatingSection(form.template, followsOn);
  if (!results || !key || !plans || form.usedRows(plans).length === 0) return null;

  const rows = form
    .usedRows(plans)
    .map((row) =>
      Object.fromEntries(
        results.fields.map((field) => [
          field.key,
          typedAt(form.draft.values, cellKey(followsOn, row, field.key)),
        ]),
      ),
    );
  return withRows(withRows(values, key, rows), followsOn, [{}]);
}
