import { formOf } from '@test/pages/paperOf';
import { sampleSignature } from '@test/pictures/sampleSignature';

import { type FilledForm, fillForm } from '@/lib/document/fillForm';
import { formSummaries } from '@/templates/catalogue';
import { findTemplate } from '@/templates/findTemplate';

import { layOutPages } from './layOutPages';
import { isLikelyOwn, signingLinesOf } from './signingLines';
import { layoutFaults } from '../../../scripts/samples/layoutFaults';
import { sampleForm } from '../../../scripts/samples/sampleForms';
import { sampleImages } from '../../../scripts/samples/sampleImages';

function signedOn(form: FilledForm, keys = signingLinesOf(form).map(({ key }) => key)) {
  const signatures = Object.fromEntries(keys.map((key) => [key, { strokes: sampleSignature, own: true }]));
  return fillForm(form.template, { ...form.draft, signatures });
}

const marksOf = (form: FilledForm) => layOutPages(form, sampleImages).sheets.flat();
const signatureCountOn = (form: FilledForm) =>
  marksOf(form).filter((mark) => mark.kind === 'path' && mark.stroke?.color === '#101a40').length;

test.each(formSummaries.map(({ id }) => id))(
  'every (인), (서명) and 담당 cell of %s can be signed, on as many sheets',
  (id) => {
    const form = sampleForm(findTemplate(id)!, 'typical');
    const keys = signingLinesOf(form).map(({ key }) => key);
    const plain = layOutPages(form, sampleImages);
    const places = plain.sheets
      .flat()
      .filter((mark) => mark.kind === 'text' && /\((인|서명|서명 또는 인)\)$/.test(mark.text));
    const approvalBoxes = form.template.sections.filter(({ print }) => print === 'approval');
    const count = places.length + approvalBoxes.length;
    const layout = layOutPages(signedOn(form), sampleImages);

    expect(new Set(keys).size).toBe(keys.length);
    expect(keys.length * (form.template.copies?.length ?? 1)).toBe(count);
    expect(signatureCountOn(signedOn(form))).toBe(count);
    expect([layoutFaults(layout), layout.sheets.length]).toEqual([[], plain.sheets.length]);
  },
);

test('a signature takes the place of the seal only on its own line', () => {
  const form = formOf('employment-contract');
  const isSealed = (key: string) => marksOf(signedOn(form, [key])).some((mark) => mark.kind === 'picture');
  expect([isSealed('issuerRepresentative'), isSealed('workerName')]).toEqual([false, true]);
});

test('a signature in a table never ends up beside another name', () => {
  const partners = [{ name: '홍길동' }, { name: '성춘향' }];
  const [first] = signingLinesOf(formOf('partnership-agreement', { partners }));
  const swapped = formOf('partnership-agreement', { partners: [...partners].reverse() });
  expect(signatureCountOn(signedOn(swapped, [first!.key]))).toBe(0);
});

test("the issuer's line, the writer's and one with the user's name start as the user's own", () => {
  const guesses = (form: FilledForm) =>
    signingLinesOf(form).map((line) => [line.role, isLikelyOwn(line, { representative: '심청' })]);
  expect(guesses(formOf('transaction-statement'))).toEqual([
    ['대표자', true],
    ['인수자', false],
  ]);
  expect(guesses(formOf('leave-request'))).toEqual([
    ['신청인', true],
    ['결재란 담당', true],
  ]);
  expect(guesses(formOf('loan-note', { lenderName: '심청' }))).toEqual([
    ['채권자', true],
    ['채무자', false],
  ]);
});

test("a line in another person's name starts as theirs, whatever its role", () => {
  const isOwn = (role: string, name: string) =>
    isLikelyOwn(
      { key: 'name', role, name, isIssuers: role === '대표자' },
      { representative: '홍길동', person: { name: '성춘' } },
    );
  expect([isOwn('신청인', '이몽룡'), isOwn('신청인', '성춘향'), isOwn('대표자', '홍길동')]).not.toContain(
    true,
  );
  expect([
    isOwn('인계자', '영업팀 성춘 대리'),
    isOwn('신청인', '성춘(영업팀)'),
    isOwn('신청인', ''),
  ]).not.toContain(false);
});

test("the writer's signature never stands in an approver's cell", () => {
  const countUnder = (...titles: string[]) =>
    signatureCountOn(
      signedOn(formOf('work-report', { approvers: titles.map((title) => ({ title })) }), ['approval']),
    );
  expect([countUnder('기안자', '팀장'), countUnder('팀장', '대표'), countUnder('팀장', '담당')]).toEqual([
    1, 0, 0,
  ]);
});
