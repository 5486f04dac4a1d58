import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { usePasteRows } from '@/features/editor/paste/usePasteRows';
import { SectionCard } from '@/features/editor/SectionCard';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import type { FilledForm } from '@/lib/document/fillForm';
import { personalColumns, withSingleRecipient } from '@/lib/people/recipients';
import { numbersOf, recipientRows } from '@/lib/people/sheetForms';
import type { Section } from '@/types/template';

const FOR_MANY = '여러 명에게 주기';

function describeSheets(form: FilledForm): string {
  const count = recipientRows(form).length;
  const numbers = numbersOf(form);
  if (count < 2) return '';
  const range = numbers.length > 0 ? `\n번호: ${numbers[0]} ~ ${numbers.at(-1)}` : '';
  return `${count}명에게 한 장씩, 모두 PDF 하나에 담습니다.${range}`;
}

/** A certificate's list of recipients, which is only a button until it has some. */
export function RecipientList({ section }: { section: Section }) {
  const { template, store, rows } = useEditor();
  const hasRows = useEditorState(({ rowIds }) => Boolean(rowIds[section.repeat?.key ?? '']?.length));
  const sheets = useEditorState(({ form }) => describeSheets(form));
  const undo = useEditorState(({ rowsUndo }) => rowsUndo?.undo);
  const pasteRows = usePasteRows(section, FOR_MANY, (pasted) =>
    withSingleRecipient(template, store.getState().form.draft.values, pasted),
  );

  function emptyList() {
    // Whoever was typed in before the list was made would come back, and head the next one.
    const nobody = Object.fromEntries(personalColumns(template).map((key) => [key, null]));
    rows.replaceAll(section, [], '명단을 비웠습니다.', nobody);
  }

  if (!hasRows) {
    return (
      <>
        <Button icon="people-outline" label={FOR_MANY} onPress={() => pasteRows()} />
        {undo && <Button kind="quiet" icon="arrow-undo-outline" label="비운 명단 되돌리기" onPress={undo} />}
      </>
    );
  }
  return (
    <>
      {sheets !== '' && (
        <Notice text={sheets}>
          <Button kind="plain" label="명단 비우기" onPress={emptyList} />
        </Notice>
      )}
      <SectionCard section={section} />
    </>
  );
}
