import { Card } from '@/components/Card';
import { FieldGrid } from '@/components/fields/FieldGrid';
import { TypedField } from '@/components/fields/TypedField';
import { cleanLine } from '@/lib/fields/fieldTypes';
import { TITLE_FIELD } from '@/lib/fields/plainField';

import { useEditor, useEditorState } from './editorContext';

export function TitleCard() {
  const { store, setTitle, edit, focusOrder } = useEditor();
  const title = useEditorState(({ form }) => form.draft.title);
  const typed = useEditorState(({ form }) => form.draft.titleTyped);
  return (
    <Card>
      <FieldGrid>
        <TypedField
          field={TITLE_FIELD}
          look="title"
          value={title}
          proposed={!typed}
          onChange={setTitle}
          onFocus={() => store.setState({ active: null })}
          onBlur={() => (title === '' || cleanLine(title) !== title) && edit({ title: cleanLine(title) })}
          onNext={() => focusOrder.focusAfter()}
        />
      </FieldGrid>
    </Card>
  );
}
