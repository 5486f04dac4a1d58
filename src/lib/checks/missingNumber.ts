import type { FilledForm } from '@/lib/document/fillForm';
import { NUMBER_NOT_TAKEN } from '@/lib/document/newDraft';
import type { Place } from '@/lib/document/places';
import { cautionOf, type Problem } from '@/lib/fields/parsedValue';

const CAUTION: Problem = {
  ...cautionOf('저장 공간이 부족해 번호를 매기지 못했습니다. 직접 입력해 주십시오.'),
  answers: [{ label: '번호 없이 쓰기', text: '', alsoSets: { [NUMBER_NOT_TAKEN]: null } }],
};

/** For the empty number of a paper that was started or renewed on a full disk. */
export const missingNumberCaution = ({ draft }: FilledForm, { field }: Place): Problem | undefined =>
  field.meaning === 'documentNumber' && draft.values[NUMBER_NOT_TAKEN] ? CAUTION : undefined;
