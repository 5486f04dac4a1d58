import type { ComponentProps } from 'react';

import { Copy } from '@/components/Copy';
import type { FilledForm } from '@/lib/document/fillForm';

import { useEditorState } from './editorContext';

export type FigureOf = (form: FilledForm) => string;

/** A figure that follows the typing by itself, so that a key redraws nothing around it. */
export function Figure({ of, ...props }: ComponentProps<typeof Copy> & { of: FigureOf }) {
  const text = useEditorState(({ form }) => of(form));
  return text !== '' && <Copy {...props}>{text}</Copy>;
}
