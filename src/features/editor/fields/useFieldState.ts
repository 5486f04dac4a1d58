import { useShallow } from 'zustand/react/shallow';

import { useEditorState } from '@/features/editor/state/editorContext';
import { problemAt, waitsForExport } from '@/lib/checks/problems';
import { isHidden } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { isSettledCell } from '@/lib/document/settled';
import { typedAt } from '@/lib/document/values';
import type { Problem } from '@/lib/fields/parsedValue';
import { isOnlyForBusiness } from '@/lib/profile/ownName';

export function useFieldState(place: Place) {
  const { key, field } = place;
  const { problemJson, ...state } = useEditorState(
    useShallow(({ form, checked, keyToShow, active, duplicateNumber }) => {
      const found = problemAt(form, place, duplicateNumber);
      const problem = waitsForExport(found) && !checked ? undefined : found;
      return {
        value: field.derive ? form.read(key).text : typedAt(form.draft.values, key),
        hidden: isHidden(form, field) || isSettledCell(form.draft.values, place),
        required: field.required && !isOnlyForBusiness(form, place),
        // As text, so that the same problem found anew redraws nothing.
        problemJson: problem && JSON.stringify(problem),
        requested: keyToShow === key,
        active: active === key,
      };
    }),
  );
  return { ...state, problem: problemJson ? (JSON.parse(problemJson) as Problem) : undefined };
}

export type FieldState = ReturnType<typeof useFieldState>;
