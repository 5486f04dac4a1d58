import { Keyboard, type TextInputInstance } from 'react-native';

import type { FilledForm } from '@/lib/document/fillForm';
import { placeOf } from '@/lib/document/places';
import { rowCountOf } from '@/lib/document/values';

export type FocusOrder = ReturnType<typeof createFocusOrder>;

function keysInScreenOrder({ template, draft }: FilledForm): string[] {
  return template.sections.flatMap((section) => {
    const fields = [
      ...section.fields.filter(({ folded }) => !folded),
      ...section.fields.filter(({ folded }) => folded),
    ];
    const length = section.repeat ? rowCountOf(draft.values, section.repeat.key) : 1;
    return Array.from({ length }, (_, row) => fields.map((field) => placeOf(section, field, row).key)).flat();
  });
}

/** Knows which text fields are on screen, so that the next key skips what is folded away. */
export function createFocusOrder(currentForm: () => FilledForm) {
  const inputs = new Map<string, TextInputInstance>();
  return {
    register(key: string, input: TextInputInstance | null) {
      if (input) inputs.set(key, input);
      else inputs.delete(key);
    },
    focus: (key: string) => inputs.get(key)?.focus(),
    leave: (key: string) => inputs.get(key)?.blur(),
    /** Without a key, the first field. */
    focusAfter(key = '') {
      const keys = keysInScreenOrder(currentForm());
      const next = keys.slice(keys.indexOf(key) + 1).find((later) => inputs.has(later));
      if (next) inputs.get(next)?.focus();
      else Keyboard.dismiss();
    },
  };
}
