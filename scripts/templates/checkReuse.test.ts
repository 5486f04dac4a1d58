import { madeUpTemplate } from '@test/logic/forms';

import { exportWarnings } from '@/lib/checks/problems';
import { fillForm, placesIn } from '@/lib/document/fillForm';
import { singleFieldsOf } from '@/lib/document/places';
import { ownDetailOf } from '@/lib/profile/ownDetails';
import { profileTypedIn } from '@/lib/profile/profile';
import { copyDraft } from '@/lib/reuse/copyDraft';
import { renewDraft } from '@/lib/reuse/renewDraft';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';

import { checkReuse } from './checkReuse';
import { formWith, sampleForm } from '../samples/sampleForms';

const forms = formSummaries.map(({ id }) => templateFor(id));

test('a renewal that names the wrong field, and a priced form with no side, are refused', () => {
  const fields = [{ key: 'note' }, { key: 'paid', type: 'won', meaning: 'received' }];
  const renewal = { keeps: ['note'], clears: ['gone'], bringsForward: { paid: 'nothing' } };
  expect(checkReuse(madeUpTemplate([{ fields }], { renewal, deal: {} }))).toEqual([
    expect.stringContaining('needs a side'),
    expect.stringContaining('counts twice'),
    ...['note', 'gone', 'paid'].map((name) => expect.stringContaining(`${name} names no field`)),
  ]);
});

test.each(forms.map((form) => [form.id, form] as const))(
  '%s, renewed half a year on, keeps no date or period but its declared facts, and gains no error',
  (_, template) => {
    const now = new Date(2027, 3, 14, 9);
    const source = sampleForm(template, 'typical');
    const copy = fillForm(template, copyDraft(source, 'copy', now));
    const next = fillForm(template, renewDraft(copy, { now, serial: 2, profile: null }));

    const unchanged = placesIn(next)
      .filter(
        ({ field }) => !field.derive && (field.type === 'date' || String(field.initial).startsWith('@')),
      )
      .filter(({ key }) => next.read(key).text !== '' && next.read(key).text === source.read(key).text)
      .map(({ key }) => key.replace(/\.\d+\./, '.'));
    expect(unchanged.filter((name) => !template.renewal?.keeps?.includes(name))).toEqual([]);
    expect(exportWarnings(next).filter(({ key, caution }) => !caution && next.read(key).text)).toEqual([]);
  },
);

test('only a field that is the company’s own is saved to the profile', () => {
  const own = forms.flatMap(singleFieldsOf).filter(ownDetailOf);
  // A new label here needs a decision: is it the company's own, or does it only start so (`prefillOnly`)?
  const OWN_LABEL =
    /^(상호( 또는 성명)?|회사명|회사·단체명|(수여|교육|수집)기관|기관명|발주처|(발신인|대표자) 성명|성명|대표자|(사업자)?등록번호|((회사|사업장|발신인|영수인) )?(주소|전화|연락처)|팩스|이메일|업태|종목|은행|예금주|계좌번호|도장|로고)$/;
  expect(own.map(({ label }) => label).filter((label) => !OWN_LABEL.test(label))).toEqual([]);

  const typedIn = (id: string, typed: Record<string, string>) =>
    profileTypedIn(formWith(templateFor(id), typed, { profile: null }));
  expect(typedIn('employment-contract', { issuerName: '가나상사', workplace: '제2공장' })).toEqual({
    companyName: '가나상사',
  });
  expect(typedIn('job-posting', { workplace: '제2공장', contact: '인사팀' })).toEqual({});
  expect(typedIn('emergency-contacts', { organisation: '영업팀' })).toEqual({});
});
