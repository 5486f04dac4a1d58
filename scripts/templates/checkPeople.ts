import { locate, repeatingSection, singleFieldsOf } from '@/lib/document/places';
import { fieldReferredTo } from '@/lib/page/wording/slots';
import { peopleOf, tableOf } from '@/lib/people/personFields';
import { recipientsSection } from '@/lib/people/recipients';
import type { FormTemplate } from '@/types/template';

function sheetEachFaults(template: FormTemplate): string[] {
  if (!template.sheetEach) return [];
  const columns = recipientsSection(template)?.fields.map(({ key }) => key) ?? [];
  const fits = template.layoutId === 'ceremonial' && columns.includes('name');
  return fits && columns.every((key) => locate(template, key))
    ? []
    : ['"sheetEach" needs the ceremonial layout, and a table of "name" and other fields of the form'];
}

/** What the schema cannot see of a form's `writer`, `people`, `sheetEach` and `startsFrom`. */
export function checkPeople(template: FormTemplate): string[] {
  const { writer, startsFrom } = template;
  const named = [...peopleOf(template).flatMap(Object.values), ...Object.keys(startsFrom?.fields ?? {})];
  const unknown = named.filter((reference) => {
    const field = fieldReferredTo(template, reference);
    return !field || field.derive || field.prefillFrom;
  });
  const scattered = peopleOf(template).filter((fields) =>
    Object.values(fields).some((name) => tableOf({ name }) !== tableOf(fields)),
  );
  const unowned = singleFieldsOf(template)
    .flatMap(({ owns = [] }) => owns)
    .filter((key) => !locate(template, key) && !repeatingSection(template, key));
  return [
    ...unowned.map((key) => `owns: ${key} names no field or table`),
    ...unknown.map((reference) => `people: ${reference} names no typed field of a person`),
    ...scattered.map(({ name }) => `people: the details of ${name} must be in the same row as it`),
    ...(writer && tableOf(writer) ? ['the writer cannot be a row'] : []),
    ...sheetEachFaults(template),
    ...(startsFrom && !writer ? ['"startsFrom" needs a writer'] : []),
  ];
}
