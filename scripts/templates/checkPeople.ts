import { peopleOf, tableOf } from '@/lib/document/personFields';
import { fieldReferredTo } from '@/lib/page/wording/slots';
import type { FormTemplate } from '@/types/template';

/** What the schema cannot see of a form's `writer`, `people` and `startsFrom`. */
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
  return [
    ...unknown.map((reference) => `people: ${reference} names no typed field of a person`),
    ...scattered.map(({ name }) => `people: the details of ${name} must be in the same row as it`),
    ...(writer && tableOf(writer) ? ['the writer cannot be a row'] : []),
    ...(startsFrom && !writer ? ['"startsFrom" needs a writer'] : []),
  ];
}
