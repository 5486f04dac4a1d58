import { useRef, useState } from 'react';
import type { TextInputSelectionChangeEvent } from 'react-native';

import { continueTyping, startTyping, type Typing } from '@/lib/fields/typing';
import type { FieldDef } from '@/types/template';

/** Keeps a box's text as typed until it is left, whatever is stored for it meanwhile. */
export function useTyping(field: FieldDef, value: string, now: () => Date) {
  const [last, setLast] = useState<Typing>();
  const selectedLength = useRef(0);
  // A value that came from elsewhere, such as the calendar, replaces what was being typed.
  const typing = last?.stored === value ? last : undefined;
  const shown = typing?.shown ?? value;

  return {
    shown,
    /** Returns the text to store. */
    type(text: string): string {
      // 1,5 pasted over all of 1,500 would look like two deleted zeros.
      const replacesAll = selectedLength.current === shown.length;
      const before = replacesAll
        ? startTyping(field, '', now())
        : (typing ?? startTyping(field, value, now()));
      const next = continueTyping(field, before, text, now());
      selectedLength.current = 0;
      setLast(next);
      return next.stored;
    },
    select({ nativeEvent: { selection } }: TextInputSelectionChangeEvent) {
      selectedLength.current = selection.end - selection.start;
    },
    stop: () => setLast(undefined),
  };
}
