import type { ComponentProps } from 'react';

import { AppText } from '@/components/AppText';
import { useEditorState } from '@/features/editor/state/editorContext';
import type { FilledForm } from '@/lib/document/fillForm';

export type FigureOf = (form: FilledForm) => string;

/** A figure that follows the typing by itself, so that a key redraws nothing around it. */
export function Figure({ of, ...props }: ComponentProps<typeof AppText> & { of: FigureOf }) {
  const text = useEditorState(({ form }) => of(form));
  return text !== '' && <AppText {...props}>{text}</AppText>;
}
