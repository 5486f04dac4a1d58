import path from 'node:path';

import { referencesOfRule } from '@/lib/checks/cautions';
import { fieldMeaning, repeatingSection, singleFieldsOf } from '@/lib/document/places';
import { holdsOption, holdsPicture, holdsText } from '@/lib/fields/fieldTypes';
import { casesOf } from '@/lib/page/wording/conditions';
import { isFormatName } from '@/lib/page/wording/formats';
import { isParticle } from '@/lib/page/wording/particles';
import { fieldReferredTo, SLOT, slotsIn } from '@/lib/page/wording/slots';
import categories from '@/templates/categories.json';
import type { Condition, FieldDef, FormTemplate, Section, SectionOf, Sentence } from '@/types/template';

const UNDECIDED_PARTICLE = /을\(를\)|를\(을\)|이\(가\)|은\(는\)|[와과]\([와과]\)|\(으\)로/;
const PARTICLE_AFTER_SLOT = /\{([^{}|:]*)(?::once)?\}(?:\([^()]*\))?(?:을|를|은|는|이|가|와|과|으로|로)[ ,]/g;

const present = <Value>(values: (Value | undefined)[]) => values.filter((value) => value !== undefined);
const repeated = (keys: string[]) => keys.filter((key, at) => keys.indexOf(key) !== at);

function inputsOf({ derive }: FieldDef): string[] {
  const operands = Object.entries(derive ?? {}).filter(([name]) => name !== 'op' && name !== 'table');
  return operands.flatMap(([, value]) => value).filter((value) => typeof value === 'string');
}

/** Any section, seen with every key that holds a sentence or a reference in some kind. */
type AnySection = Omit<SectionOf<'grid'>, 'print'> &
  Pick<SectionOf<'table'>, 'sumLabel'> &
  Pick<SectionOf<'clauses'>, 'clauses'> &
  Pick<SectionOf<'statement'>, 'signers' | 'to'>;

const paperCellsOf = ({ paperRows = [], pen = [] }: AnySection) =>
  [...paperRows.flat(), ...pen].filter((cell) => typeof cell !== 'string');

const conditionsOf = (section: AnySection): Condition[] => [section, ...paperCellsOf(section)];

function sentencesOf(section: AnySection): Sentence[] {
  const { heading, text, note, sumLabel, repeat, to, band } = section;
  return present([
    ...[heading, text, note, sumLabel, repeat?.rowAs, to, band?.label],
    ...section.fields.flatMap(({ printLabel, printAs, sumAs }) => [printLabel, printAs, sumAs]),
    ...paperCellsOf(section).flatMap((cell) => [cell.label, cell.text]),
    ...(section.clauses ?? []).flatMap((clause) =>
      'paragraphs' in clause ? clause.paragraphs : [clause.text],
    ),
    ...(section.signers ?? []).flatMap(({ role, name }) => [role, name]),
  ]);
}

const referencesOf = ({ fields, band, portrait, paperRows = [], repeat }: AnySection): string[] =>
  present([
    ...[band?.of, portrait, repeat?.requires, repeat?.inOneLine],
    ...paperRows.flat().filter((cell) => typeof cell === 'string'),
    ...(repeat?.initialRows ?? []).flatMap(Object.keys),
    ...fields.flatMap(inputsOf),
    ...fields.flatMap(({ caution }) => (caution ? referencesOfRule(caution) : [])),
    ...fields.flatMap(({ check, counter, showWhen, hideWhen, pickFrom }) => [
      check?.atLeast,
      check?.atMost,
      counter?.limit,
      counter?.basis,
      showWhen,
      hideWhen,
      pickFrom,
    ]),
  ]);

const unknownAmong = (template: FormTemplate, references: string[], rows?: Section) =>
  references.filter((name) => !fieldReferredTo(template, name, rows) && !repeatingSection(template, name));

const conditionFaults = (
  template: FormTemplate,
  { printWhen = [], printUnless = [] }: Condition,
  rows?: Section,
) =>
  unknownAmong(template, [...printWhen, ...printUnless], rows).map(
    (name) => `the condition ${name} names no field`,
  );

function wordingFaults(template: FormTemplate, sentence: string, rows?: Section): string[] {
  const faults = slotsIn(sentence).flatMap(({ references, format }) => [
    ...(isFormatName(format) || isParticle(format) ? [] : [`there is no format :${format}`]),
    ...unknownAmong(template, references, rows).map((name) => `{${name}} names no field`),
  ]);
  if (/[{}]|\[\[/.test(sentence.replace(SLOT, '').replace(/\[\[[^]*?\]\]/g, '')))
    faults.push('unmatched bracket');
  for (const [, name = ''] of sentence.matchAll(PARTICLE_AFTER_SLOT)) {
    const field = fieldReferredTo(template, name, rows);
    if (field && holdsText(field))
      faults.push(`a particle follows the typed text {${name}}: write it as {${name}:은/는}`);
  }
  return faults.map((fault) => `${fault} in "${sentence}"`);
}

const sentenceFaults = (template: FormTemplate, sentence: Sentence, rows?: Section): string[] =>
  casesOf(sentence).flatMap((each) => [
    ...conditionFaults(template, each, rows),
    ...wordingFaults(template, each.text, rows),
  ]);

function derivesFromItself(template: FormTemplate, field: FieldDef, trail: FieldDef[] = []): boolean {
  if (trail.includes(field)) return true;
  const rows = template.sections.find(({ repeat, fields }) => repeat && fields.includes(field));
  return present(inputsOf(field).map((name) => fieldReferredTo(template, name, rows))).some((input) =>
    derivesFromItself(template, input, [...trail, field]),
  );
}

function sectionFaults(template: FormTemplate, section: Section): string[] {
  const { print, repeat, fields } = section;
  const rows = repeat && section;
  const isTable = print === 'table' || print === 'items';
  return [
    ...(isTable && fields.some(holdsPicture) ? ['a table cannot hold an image'] : []),

    ...(repeat ? repeated(fields.map(({ key }) => key)) : []).map((key) => `the key ${key} is used twice`),
    ...fields
      .filter((field) => holdsOption(field) && !field.options)
      .map(({ key }) => `${key} needs options`),
    ...fields
      .filter((field) => derivesFromItself(template, field))
      .map(({ key }) => `${key} derives from itself`),
    ...referencesOf(section)
      .filter((name) => !fieldReferredTo(template, name, rows))
      .map((name) => `${name} names no field`),
    ...conditionsOf(section).flatMap((condition) => conditionFaults(template, condition, rows)),
    ...sentencesOf(section).flatMap((sentence) => sentenceFaults(template, sentence, rows)),
  ].map((fault) => `${section.title}: ${fault}`);
}

/** What the schema cannot see. `file` is the form's path under templates/forms. */
export function checkTemplate(template: FormTemplate, file: string): string[] {
  const { id, categoryId, sections } = template;
  const source = JSON.stringify(template);
  const keys = sections.flatMap(({ repeat, fields }) => (repeat ? repeat.key : fields.map(({ key }) => key)));
  const hasSeal = singleFieldsOf(template).some(({ picture }) => picture === 'seal');
  const faults = [
    !categories.some((category) => category.id === categoryId) && `there is no category ${categoryId}`,
    file !== path.join(categoryId, `${id}.json`) && `the file should be ${categoryId}/${id}.json`,
    template.hasLineItems !== sections.some(({ print }) => print === 'items') && 'hasLineItems is wrong',
    sections.filter(({ print }) => print === 'statement').length > 1 && 'a form has one statement at most',
    hasSeal && !fieldMeaning(template, 'showSeal') && 'a seal needs a checkbox with the meaning showSeal',
    /주민\s*(등록)?\s*번호/.test(source) && 'no form may ask for 주민등록번호',
    UNDECIDED_PARTICLE.test(source) && 'reword so that no particle is left undecided',
  ];
  return [
    ...faults.filter((fault) => fault !== false),
    ...repeated(keys).map((key) => `the key ${key} is used twice`),
    ...present([template.paperTitle, template.subtitle]).flatMap((sentence) =>
      sentenceFaults(template, sentence),
    ),
    ...sections.flatMap((section) => sectionFaults(template, section)),
  ];
}
