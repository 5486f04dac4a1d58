import { filled, seedOf, TODAY, withTyping } from '@test/logic/forms';

import { fillForm } from '@/lib/document/fillForm';
import { newDraft } from '@/lib/document/newDraft';
import { EMPTY_PROFILE } from '@/lib/profile/profile';
import { answered, keptFrom, partsToOffer } from '@/lib/profile/profileOffer';
import { copyDraft } from '@/lib/reuse/copyDraft';
import { renewDraft } from '@/lib/reuse/renewDraft';
import { templateFor } from '@/lib/workspace/formOf';
import { formSummaries } from '@/templates/catalogue';
import type { IssuerProfile } from '@/types/document';

import { readPerson } from './people';

const ME = {
  name: '성춘향',
  department: '영업팀',
  position: '대리',
  phone: '010-0000-5678',
  email: 'chunhyang@example.com',
  address: '경기도 마바시 사아로 34',
  birth: '1995. 3. 15.',
};
const COMPANY = {
  companyName: '가나상사',
  phone: '02-000-1234',
  email: 'gana@example.com',
  address: '가나구 12',
};
const profile: IssuerProfile = { ...EMPTY_PROFILE, ...COMPANY, person: ME };

const started = (id: string, from = profile) =>
  fillForm(templateFor(id), newDraft(templateFor(id), seedOf({ profile: from })));
const textsOf = (id: string) => Object.values(started(id).draft.values).join('\n');

describe('a new paper', () => {
  it('takes the user where it is about them', () => {
    const { name, department, position, phone } = ME;
    expect(started('leave-request').draft.values).toMatchObject({ name, department, position, phone });
    expect(started('work-report').draft.values).toMatchObject({ reporter: '성춘향 대리', department });
    expect(started('official-letter').draft.values.issuerContact).toBe('영업팀 성춘향');
  });

  it.each(['employment-certificate', 'award-certificate', 'payslip', 'dismissal-notice', 'quotation'])(
    'leaves the user out of %s',
    (id) => expect(textsOf(id)).not.toMatch(/성춘향|영업팀|5678/),
  );

  it.each(['resume', 'self-introduction', 'career-description'])('keeps the employer out of %s', (id) => {
    expect(textsOf(id)).toContain('성춘향');
    expect(textsOf(id)).not.toMatch(/가나|gana|02-000|영업팀|대리/);
  });

  it('gives back, in every form, the details that it took', () => {
    for (const form of formSummaries.map(({ id }) => started(id))) {
      const { writer } = form.template;
      if (!writer) continue;
      const taken = Object.entries(ME).filter(([detail]) => detail in writer);
      expect([form.template.id, readPerson(form, writer)]).toEqual([
        form.template.id,
        Object.fromEntries(taken),
      ]);
    }
  });

  it('starts blank with a profile from version 1.1.0', () => {
    expect(started('leave-request', { ...EMPTY_PROFILE, ...COMPANY }).read('name').text).toBe('');
  });
});

describe('the offer to keep the details', () => {
  const report = filled('work-report', { reporter: '성춘향 대리', department: '영업팀' });

  it('is made once, also to a user who has answered for the company', () => {
    const old = { ...EMPTY_PROFILE, keepOfferAnswered: true };
    expect(partsToOffer(report, old)).toEqual(['person']);
    expect(partsToOffer(report, { ...old, ...answered(['person'], old) })).toEqual([]);
    expect(partsToOffer(report, profile)).toEqual([]);
  });

  it('is not made for a blank name or for somebody else', () => {
    expect(partsToOffer(filled('work-report'), EMPTY_PROFILE)).toEqual([]);
    expect(partsToOffer(filled('employment-certificate', { name: '이몽룡' }), EMPTY_PROFILE)).toEqual([]);
  });

  it('tells the 직위 from the name, and leaves what 설정 has', () => {
    expect(keptFrom(report, ['person'], { ...EMPTY_PROFILE, person: { phone: ME.phone } })).toEqual({
      person: { name: '성춘향', position: '대리', department: '영업팀', phone: ME.phone },
    });
  });

  it("does not keep the office's phone as an employee's own", () => {
    const office = { ...EMPTY_PROFILE, representative: '홍길동', phone: '02-000-1111' };
    const keptFor = (name: string) =>
      keptFrom(filled('leave-request', { name, phone: '020001111' }), ['person'], office).person;
    expect(keptFor('성춘향')).toEqual({ name: '성춘향' });
    expect(keptFor('홍길동')).toEqual({ name: '홍길동', phone: office.phone });
  });
});

describe('a renewed copy', () => {
  const promoted = { ...profile, person: { ...ME, position: '과장' } };

  function renewed(id: string, typing = {}) {
    const { template, draft } = started(id);
    const original = fillForm(template, { ...draft, values: withTyping(draft.values, typing) });
    return renewDraft(fillForm(template, copyDraft(original, 'copy', TODAY)), seedOf({ profile: promoted }));
  }

  it("takes today's 직위, and can give the old one back", () => {
    const draft = renewed('leave-request', { phone: '' });
    expect(draft.values).toMatchObject({ position: '과장', phone: '' });
    expect(draft.replacedDetails).toEqual({ position: '대리' });
    expect(renewed('work-report').values.reporter).toBe('성춘향 과장');
  });

  it("is left alone in a colleague's name", () => {
    expect(renewed('leave-request', { name: '이몽룡' }).values).toMatchObject({
      name: '이몽룡',
      position: '대리',
    });
  });
});
