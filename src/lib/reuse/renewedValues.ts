import { type FilledForm, readMeaning } from '@/lib/document/fillForm';
import { initialRows, initialValues } from '@/lib/document/newDraft';
import { locate, placeOf } from '@/lib/document/places';
import { SETTLED } from '@/lib/document/settled';
import { rowsOf, typedAt, withRows } from '@/lib/document/values';
import { dottedDate, dottedMonth } from '@/lib/fields/dateText';
import { typeOf } from '@/lib/fields/fieldTypes';
import type { Values } from '@/types/document';
import type { FieldDef, FormTemplate, Repeat, Section } from '@/types/template';

import { dayOrMonthAfter, deadlineAfter, type Interval, periodAfter } from './moveOn';

/** A field's name in a form's `renewal`. */
const declaredName = ({ repeat }: Section, { key }: FieldDef) => (repeat ? `${repeat.key}.${key}` : key);

/** A date is about last time unless the form says that it is a fact; anything else is the other way round. */
function startsAfresh({ renewal }: FormTemplate, section: Section, field: FieldDef): boolean {
  const name = declaredName(section, field);
  if (field.derive || renewal?.keeps?.includes(name)) return false;
  return typeOf(field).eventDay || String(field.initial).startsWith('@') || !!renewal?.clears?.includes(name);
}

function movedPeriod({ template, read }: FilledForm, interval: Interval): Values {
  const { period, bringsForward } = template.renewal ?? {};
  const from = period && read(period.from).day;
  if (!period || !from) return {};
  const to = (period.to && read(period.to).day) || undefined;
  const fewest = period.mayRepeat ? 0 : 1;

  const start = locate(template, period.from);
  if (start && typeOf(start.field).monthOnly) {
    return { [period.from]: dottedMonth(dayOrMonthAfter('month', from, interval, fewest)) };
  }
  if (!period.to || !to || to.getTime() === from.getTime()) {
    const day = dottedDate(dayOrMonthAfter('day', from, interval, fewest));
    return { [period.from]: day, ...(period.to && to && { [period.to]: day }) };
  }
  // A figure that is brought forward belongs to the very next period, however late that is written up.
  const next = periodAfter(
    { from, to },
    bringsForward ? { ...interval, then: interval.now } : interval,
    fewest,
  );
  return next ? { [period.from]: dottedDate(next.from), [period.to]: dottedDate(next.to) } : {};
}

function movedDeadlines({ template, read }: FilledForm, interval: Interval): Values {
  const moved = (template.renewal?.deadlines ?? []).flatMap((key) => {
    const { day } = read(key);
    return day && day >= interval.then ? [[key, dottedDate(deadlineAfter(day, interval))]] : [];
  });
  return Object.fromEntries(moved);
}

function broughtForward(form: FilledForm): Values {
  const { sections, renewal } = form.template;
  const figures = sections.flatMap((section) =>
    section.fields.flatMap((field) => {
      const reference = renewal?.bringsForward?.[declaredName(section, field)];
      if (!reference) return [];
      return (section.repeat ? form.usedRows(section) : [undefined]).flatMap((row) => {
        const place = placeOf(section, field, row);
        const closing = form.lookUp(reference, place).at(-1);
        return closing ? [[place.key, closing.unreadable ? '' : closing.text]] : [];
      });
    }),
  );
  return Object.fromEntries(figures);
}

/** The values that follow from last time's. */
function movedOn(original: FilledForm, now: Date): Values {
  const dated = readMeaning(original, 'documentDate').day;
  const interval = { then: dated ?? new Date(original.draft.createdAt), now };
  return {
    ...movedPeriod(original, interval),
    ...movedDeadlines(original, interval),
    ...broughtForward(original),
  };
}

function clearedRows(copy: FilledForm, original: FilledForm, section: Section, repeat: Repeat, now: Date) {
  const { template } = copy;
  const rows = rowsOf(copy.draft.values, repeat.key);
  const before = rowsOf(original.draft.values, repeat.key);
  const isSame = (a: Values, b: Values) => (field: FieldDef) =>
    typedAt(a, field.key) === typedAt(b, field.key);

  if (template.renewal?.clears?.includes(repeat.key)) {
    const added = rows.filter((row) => !before.some((old) => section.fields.every(isSame(row, old))));
    return added.length > 0 ? added : initialRows(section, repeat, now);
  }
  const initial = initialValues(section, now);
  const columns = section.fields.filter((field) => startsAfresh(template, section, field));
  // A line that bills a statement is of last time alone: kept, it would bill that statement again.
  const lasting = rows.filter((row) => !row[SETTLED]);
  if (lasting.length === 0 && rows.length > 0) return initialRows(section, repeat, now);
  return lasting.map((row) => {
    const stale = columns.filter((field) => before.some((old) => isSame(row, old)(field)));
    return { ...row, ...Object.fromEntries(stale.map(({ key }) => [key, initial[key] ?? null])) };
  });
}

/**
 * A copy's values as its form's `renewal` has them for a new paper. What differs from `original` was typed
 * for the new paper already, and stays.
 */
export function renewedValues(copy: FilledForm, now: Date, original = copy): Values {
  const { template, draft } = copy;
  const ifUntouched = (values: Values): Values =>
    Object.fromEntries(
      Object.entries(values).filter(
        ([key]) => typedAt(draft.values, key) === typedAt(original.draft.values, key),
      ),
    );

  const cleared = template.sections.reduce((values, section) => {
    const { repeat, fields } = section;
    if (repeat) return withRows(values, repeat.key, clearedRows(copy, original, section, repeat, now));
    const initial = initialValues(section, now);
    const stale = fields.filter((field) => startsAfresh(template, section, field));
    return {
      ...values,
      ...ifUntouched(Object.fromEntries(stale.map(({ key }) => [key, initial[key] ?? null]))),
    };
  }, draft.values);
  return { ...cleared, ...ifUntouched(movedOn(original, now)) };
}
