import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/Button';
import { useEditor, useEditorState } from '@/features/editor/state/editorContext';
import { rowsLeftIn } from '@/lib/document/rowEdits';
import { pricedFieldsOf } from '@/lib/paste/tableFields';
import { isBuying } from '@/lib/reuse/carryOver';
import { cellsOfPicked, type PickedItem } from '@/lib/suggestions/knownItems';
import { ask } from '@/shell/sheet';
import type { Section } from '@/types/template';

import { KnownItems } from './KnownItems';
import { useKnownItems } from './useKnownItems';

const TITLE = '여러 품목 고르기';

/** Shown once there is anything to pick. */
export function PickItemsButton({ section, style }: { section: Section; style: StyleProp<ViewStyle> }) {
  const { store, rows, documentId } = useEditor();
  const buying = useEditorState(({ form }) => isBuying(form));
  const paper = { documentId, buying };
  const known = useKnownItems(paper, '', 1);
  const quantityField = pricedFieldsOf(section.fields)?.quantity;
  if (!known?.length || !quantityField) return null;

  const pick = async () => {
    const { form } = store.getState();
    const { vatMode } = form.draft;
    const picked = await ask<PickedItem[]>(TITLE, (answer) => (
      <KnownItems
        paper={paper}
        vatMode={vatMode}
        quantityField={quantityField}
        room={rowsLeftIn(form, section)}
        onAdd={answer}
      />
    ));
    const cells = picked?.map((one) => cellsOfPicked(one, vatMode));
    if (cells) rows.addMany(section, cells, `${cells.length}줄을 넣었습니다.`);
  };

  return <Button icon="list-outline" label={TITLE} style={style} onPress={pick} />;
}
