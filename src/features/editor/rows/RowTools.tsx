import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { useEditor } from '@/features/editor/state/editorContext';
import { ask } from '@/shell/sheet';
import type { Section } from '@/types/template';

import { RowMenu, type RowMenuAnswer } from './RowMenu';

// A field cannot take the focus from a sheet that is still fading.
const SHEET_LEAVES_MS = Platform.OS === 'web' ? 50 : 350;

type Props = {
  section: Section;
  name: string;
  row: number;
  last: boolean;
  onMoved(): void;
  onRemove(row: number): void;
};

/** The buttons in an open row's heading. They do all that dragging does. */
export function RowTools({ section, name, row, last, onMoved, onRemove }: Props) {
  const { rows } = useEditor();

  function moveTo(place: number) {
    rows.move(section, row, place);
    onMoved();
  }

  async function showMenu() {
    const count = rows.countIn(section);
    const answer = await ask<RowMenuAnswer>(name, (reply) => (
      <RowMenu row={row} count={count} onAnswer={reply} />
    ));
    if (answer?.act === 'move') moveTo(answer.at);
    if (answer?.act === 'duplicate') rows.duplicate(section, row);
    if (answer?.act === 'insert') setTimeout(() => rows.add(section, answer.at), SHEET_LEAVES_MS);
  }

  return (
    <View style={styles.tools}>
      {(row > 0 || !last) && (
        <>
          <IconButton
            icon="arrow-up-outline"
            tone="softInk"
            label={`${name} 위로`}
            disabled={row === 0}
            repeatable
            onPress={() => moveTo(row - 1)}
          />
          <IconButton
            icon="arrow-down-outline"
            tone="softInk"
            label={`${name} 아래로`}
            disabled={last}
            repeatable
            onPress={() => moveTo(row + 1)}
          />
        </>
      )}
      <IconButton icon="trash-outline" tone="softInk" label={`${name} 삭제`} onPress={() => onRemove(row)} />
      <IconButton icon="ellipsis-horizontal" tone="softInk" label={`${name} 메뉴`} onPress={showMenu} />
    </View>
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', marginLeft: 'auto' } });
