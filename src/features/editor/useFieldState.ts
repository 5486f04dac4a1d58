import { useShallow } from 'zustand/react/shallow';

import { isHidden } from '@/lib/document/fillForm';
import type { Place } from '@/lib/document/places';
import { MISSING, problemAt } from '@/lib/document/problems';
import { typedAt } from '@/lib/document/values';

import { useEditorState } from './editorContext';

export function useFieldState(place: Place) {
  const { key, field } = place;
  const { message, severity, ...state } = useEditorState(
    useShallow(({ form, checked, wanted, active }) => {
      const found = problemAt(form, place);
      const problem = found === MISSING && !checked ? undefined : found;
      return {
        value: field.derive ? form.read(key).text : typedAt(form.draft.values, key),
        hidden: isHidden(form, field),
        message: problem?.message,
        severity: problem?.severity,
        wanted: wanted === key,
        active: active === key,
      };
    }),
  );
  return { ...state, problem: message && severity ? { message, severity } : undefined };
}

export type FieldState = ReturnType<typeof useFieldState>;
