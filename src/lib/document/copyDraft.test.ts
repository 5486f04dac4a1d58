import { filled, TWO_ITEMS } from '@test/logic/forms';

import { copyDraft, renewalValues } from './copyDraft';
import { editDraft } from './editDraft';
import { fillForm } from './fillForm';

const LATER = new Date(2028, 4, 5, 12);
const { template, draft } = filled('invoice', {
  partnerName: '다라물산',
  number: '2027-001',
  items: TWO_ITEMS,
});
const exported = {
  ...draft,
  title: '1월 대금',
  status: 'exported',
  lastExportedAt: draft.updatedAt,
} as const;

test('a copy is a new draft with the same values, date and number included', () => {
  expect(copyDraft(fillForm(template, exported), 'copy', LATER)).toEqual({
    ...exported,
    id: 'copy',
    title: '1월 대금 사본',
    titleTyped: true,
    status: 'draft',
    createdAt: LATER.toISOString(),
    updatedAt: LATER.toISOString(),
    lastExportedAt: null,
    sourceDocumentId: draft.id,
    offersRenewal: true,
  });
});

test('its title survives an edit', () => {
  const copy = copyDraft(fillForm(template, exported), 'copy', LATER);
  expect(editDraft(template, copy, LATER).title).toBe('1월 대금 사본');
});

test('a document whose title was emptied is copied under the name that the list shows', () => {
  expect(copyDraft(fillForm(template, { ...draft, title: '' }), 'copy', LATER).title).toBe('청구서 사본');
});

test('renewing gives the date and, if there is one, the number', () => {
  expect(renewalValues(template, LATER, 12)).toEqual({ date: '2028. 5. 5.', number: '2028-012' });
  expect(renewalValues(template, LATER, null)).toEqual({ date: '2028. 5. 5.' });
});
