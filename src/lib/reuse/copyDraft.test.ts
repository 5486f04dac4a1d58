import { filled, seedOf, TWO_ITEMS } from '@test/logic/forms';

import { editDraft } from '@/lib/document/editDraft';
import { fillForm } from '@/lib/document/fillForm';
import { withCopyTitleUntyped, withTypedTitle } from '@/lib/document/title';
import type { Draft, Values } from '@/types/document';

import { copyDraft } from './copyDraft';
import { renewDraft } from './renewDraft';

const LATER = new Date(2028, 4, 5, 12);
const { template, draft } = filled('invoice', {
  partnerName: '다라물산',
  number: '2027-001',
  items: TWO_ITEMS,
});
const exported = {
  ...draft,
  title: '1월 대금',
  titleTyped: true,
  status: 'exported',
  lastExportedAt: draft.updatedAt,
} as const;

test('a copy is a new draft with the same values, date and number included', () => {
  expect(copyDraft(fillForm(template, exported), 'copy', LATER)).toEqual({
    ...exported,
    id: 'copy',
    title: '1월 대금 사본',
    titleTyped: false,
    nameWhenCopied: '다라물산',
    copiedFrom: { subject: '', date: '2027. 1. 6.' },
    status: 'draft',
    createdAt: LATER.toISOString(),
    updatedAt: LATER.toISOString(),
    lastExportedAt: null,
    sourceDocumentId: draft.id,
    offersRenewal: true,
  });
});

describe('a title that was typed on the original', () => {
  const copy = copyDraft(fillForm(template, exported), 'copy', LATER);
  const forAnother = (from: Draft) =>
    editDraft(template, { ...from, values: { ...from.values, partnerName: '마바유통' } }, LATER);
  const renewed = (from: Draft) => renewDraft(fillForm(template, from), seedOf({ now: LATER }));

  test('survives an edit', () => expect(editDraft(template, copy, LATER).title).toBe('1월 대금 사본'));

  test('does not go out with another customer’s paper, or a renewed one', () => {
    expect(forAnother(copy).title).toBe('마바유통');
    expect(JSON.stringify(forAnother(copy))).not.toContain('다라물산');
    expect(renewed(copy).title).toBe('다라물산');
  });

  test('stays once it is typed on the copy', () => {
    expect(renewed(forAnother(withTypedTitle(copy, '2월 대금 사본'))).title).toBe('2월 대금 사본');
  });
});

test('a document whose title was emptied is copied under the name that the list shows', () => {
  expect(copyDraft(fillForm(template, { ...draft, title: '' }), 'copy', LATER).title).toBe('청구서 사본');
});

describe('a title that the user did not type', () => {
  const copy = copyDraft(fillForm(template, draft), 'copy', LATER);
  const named = editDraft(template, draft, LATER);
  const titleAfter = (from: Draft, typed: Values) =>
    editDraft(template, { ...from, values: { ...from.values, ...typed } }, LATER).title;

  test('stays "… 사본" until the name changes', () => {
    const first = copyDraft(fillForm(template, named), 'copy', LATER);
    const second = copyDraft(fillForm(template, first), 'second', LATER);
    expect(titleAfter(first, { note: '급함' })).toBe('다라물산 사본');
    expect(titleAfter(second, { note: '급함' })).toBe('다라물산 사본 사본');
    expect(titleAfter(second, { partnerName: '마바유통' })).toBe('마바유통');
    expect(titleAfter(first, { partnerName: '다라' })).toBe('다라');
  });

  test('is told from a typed one in a copy that version 1.1.0 stored', () => {
    const opened = (title: string) =>
      withCopyTitleUntyped(template, {
        ...copy,
        title,
        titleTyped: true,
        nameWhenCopied: undefined,
        asksWhenInDoubt: undefined,
      });
    expect(titleAfter(opened('다라물산 사본'), { partnerName: '마바유통' })).toBe('마바유통');
    expect(titleAfter(opened('급한 건 사본'), { note: '급함' })).toBe('급한 건 사본');
    expect(titleAfter(opened('급한 건'), { partnerName: '마바유통' })).toBe('급한 건');
  });
});
