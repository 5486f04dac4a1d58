import { useShallow } from 'zustand/react/shallow';

import { placeOf } from '@/lib/document/places';
import { problemAt, waitsForExport } from '@/lib/document/problems';
import { type RowSummary, summarizeRow } from '@/lib/document/rowSummary';
import type { Section } from '@/types/template';

import { useEditorState } from './editorContext';
import type { EditorState } from './editorState';

/** A closed row's words. `flag` names the fields that have a problem, and `wrong` says that one is an error. */
export type RowFace = RowSummary & { flag: string; wrong: boolean };

function faceOf({ form, checked }: EditorState, section: Section, row: number): RowFace {
  const flagged = section.fields.flatMap((field) => {
    const problem = problemAt(form, placeOf(section, field, row));
    return problem && (checked || !waitsForExport(problem)) ? [{ ...problem, label: field.label }] : [];
  });
  return {
    ...summarizeRow(form, section, row),
    flag: flagged.length > 0 ? `${flagged.map(({ label }) => label).join(', ')} 확인 필요` : '',
    wrong: flagged.some(({ severity }) => severity === 'error'),
  };
}

export const useRowFace = (section: Section, row: number) =>
  useEditorState(useShallow((state) => faceOf(state, section, row)));
