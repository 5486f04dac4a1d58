import { useState } from 'react';

import { AnswerRow } from '@/components/AnswerRow';
import { TypedField } from '@/components/fields/TypedField';
import { TITLE_FIELD } from '@/lib/fields/plainField';
import { cleanLine } from '@/lib/fields/readText';
import { useFocusInSheet } from '@/shell/useFocusInSheet';

export function RenameForm({ initial, onAnswer }: { initial: string; onAnswer(title?: string): void }) {
  const [title, setTitle] = useState(initial);
  const input = useFocusInSheet();
  const save = () => onAnswer(cleanLine(title));
  return (
    <>
      <TypedField ref={input} last field={TITLE_FIELD} value={title} onChange={setTitle} onNext={save} />
      <AnswerRow no={{ label: '취소', onPress: () => onAnswer() }} yes={{ label: '저장', onPress: save }} />
    </>
  );
}
