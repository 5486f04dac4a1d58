import path from 'node:path';

import { referencesOfRule } from '@/lib/checks/cautions';
import { repeatingSection } from '@/lib/document/places';
import { isFormatName } from '@/lib/page/wording/formats';
import { isParticle } from '@/lib/page/wording/particles';
import { fieldReferredTo, SLOT, slotsIn } from '@/lib/page/wording/slots';
import categories from '@/templates/categories.json';
import type { FieldDef, FormTemplate, Section } from '@/types/template';

const UNDECIDED_PARTICLE = /을\(를\)|를\(을\)|이\(가\)|은\(는\)|[와과]\([와과]\)|\(으\)로/;
const PARTICLE_AFTER_SLOT = /\{([^{}|:]*)(?::once)?\}(?:\([^()]*\))?(?:을|를|은|는|이|가|와|과|으로|로)[ ,]/g;

const present = <Value>(values: (Value | undefined)[]) => values.filter((value) => value !== undefined);
const repeated = (keys: string[]) => keys.filter((key, at) => keys.indexOf(key) !== at);

function inputsOf({ derive }: FieldDef): string[] {
  const operands = Object.entries(derive ?? {}).filter(([name]) => name !== 'op' && name !== 'table');
  return operands.flatMap(([, value]) => value).filter((value) => typeof value === 'string');
}

function sentencesOf(section: Section): string[] {
  const { heading, text, note, printWhen, sumLabel, rowAs, to, band } = section;
  const cells = [...(section.paperRows ?? []).flat(), ...(section.pen ?? [])];
  return present([
    ...[heading, text, note, printWhen, sumLabel, rowAs, to, band?.label],
    ...section.fields.flatMap(({ printLabel, printAs, sumAs }) => [printLabel, printAs, sumAs]),
    ...cells.flatMap((cell) => (typeof cell === 'string' ? [] : [cell.label, cell.text])),
    ...(section.clauses ?? []).map((clause) => clause.text),
    ...(section.signers ?? []).flatMap(({ role, name }) => [role, name]),
  ]);
}

const referencesOf = ({ fields, band, portrait, paperRows = [], repeat }: Section): string[] =>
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

function sentenceFaults(template: FormTemplate, sentence: string, rows?: Section): string[] {
  const faults = slotsIn(sentence).flatMap(({ references, format }) => [
    ...(isFormatName(format) || isParticle(format) ? [] : [`there is no format :${format}`]),
    ...references
      .filter((name) => !fieldReferredTo(template, name, rows) && !repeatingSection(template, name))
      .map((name) => `{${name}} names no field`),
  ]);
  if (/[{}]|\[\[/.test(sentence.replace(SLOT, '').replace(/\[\[[^]*?\]\]/g, '')))
    faults.push('unmatched bracket');
  for (const [, name = ''] of sentence.matchAll(PARTICLE_AFTER_SLOT)) {
    const type = fieldReferredTo(template, name, rows)?.type;
    if (type === 'text' || type === 'multiline')
      faults.push(`a particle follows the typed text {${name}}: write it as {${name}:은/는}`);
  }
  return faults.map((fault) => `${fault} in "${sentence}"`);
}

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
    ...((isTable || print === 'approval') && !repeat ? [`a ${print} section needs "repeat"`] : []),
    ...(isTable && fields.some(({ type }) => type === 'image') ? ['a table cannot hold an image'] : []),
    ...(print === 'signature' && !section.signers ? ['a signature section needs "signers"'] : []),
    ...(repeat ? repeated(fields.map(({ key }) => key)) : []).map((key) => `the key ${key} is used twice`),
    ...fields
      .filter(({ type, options }) => type === 'choice' && !options)
      .map(({ key }) => `${key} needs options`),
    ...fields
      .filter((field) => derivesFromItself(template, field))
      .map(({ key }) => `${key} derives from itself`),
    ...referencesOf(section)
      .filter((name) => !fieldReferredTo(template, name, rows))
      .map((name) => `${name} names no field`),
    ...sentencesOf(section).flatMap((sentence) => sentenceFaults(template, sentence, rows)),
  ].map((fault) => `${section.title}: ${fault}`);
}

/** What the schema cannot see. `file` is the form's path under templates/forms. */
export function checkTemplate(template: FormTemplate, file: string): string[] {
  const { id, categoryId, sections } = template;
  const source = JSON.stringify(template);
  const keys = sections.flatMap(({ repeat, fields }) => (repeat ? repeat.key : fields.map(({ key }) => key)));
  const rules: [broken: boolean, fault: string][] = [
    [!categories.some((category) => category.id === categoryId), `there is no category ${categoryId}`],
    [file !== path.join(categoryId, `${id}.json`), `the file should be ${categoryId}/${id}.json`],
    [template.hasLineItems !== sections.some(({ print }) => print === 'items'), 'hasLineItems is wrong'],
    [sections.filter(({ print }) => print === 'statement').length > 1, 'a form has one statement at most'],
    [/주민\s*(등록)?\s*번호/.test(source), 'no form may ask for 주민등록번호'],
    [UNDECIDED_PARTICLE.test(source), 'reword so that no particle is left undecided'],
  ];
  return [
    ...rules.flatMap(([broken, fault]) => (broken ? fault : [])),
    ...repeated(keys).map((key) => `the key ${key} is used twice`),
    ...present([template.paperTitle, template.subtitle]).flatMap((sentence) =>
      sentenceFaults(template, sentence),
    ),
    ...sections.flatMap((section) => sectionFaults(template, section)),
  ];
}
