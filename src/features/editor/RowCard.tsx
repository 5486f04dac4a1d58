import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/IconButton';
import { Wrap } from '@/components/Wrap';
import { cellKey, ITEMS } from '@/lib/document/values';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { RowStoreContext, useEditor, useEditorState } from './editorContext';
import { FieldGroup } from './FieldGroup';

type Props = { section: Section; repeat: Repeat; row: number; last: boolean; onRemove(row: number): void };

function ItemAmount({ row }: { row: number }) {
  const amount = useEditorState(({ form }) => form.read(cellKey(ITEMS, row, 'amount')).text);
  return (
    <Copy look="title" tone="brand">
      {amount && `${amount}원`}
    </Copy>
  );
}

export function RowCard({ section, repeat, row, last, onRemove }: Props) {
  const { moveRow, storeOfRow } = useEditor();
  const [rowStore] = useState(() => storeOfRow(repeat.key, row));
  const name = `${repeat.rowName} ${row + 1}`;
  return (
    <RowStoreContext value={rowStore}>
      <Card>
        <Wrap style={styles.heading}>
          <Copy look="control">{name}</Copy>
          {repeat.key === ITEMS && <ItemAmount row={row} />}
          <View style={styles.tools}>
            <IconButton
              icon="arrow-up-outline"
              tone="softInk"
              label={`${name} 위로`}
              disabled={row === 0}
              onPress={() => moveRow(repeat, row, row - 1)}
            />
            <IconButton
              icon="arrow-down-outline"
              tone="softInk"
              label={`${name} 아래로`}
              disabled={last}
              onPress={() => moveRow(repeat, row, row + 1)}
            />
            <IconButton
              icon="trash-outline"
              tone="softInk"
              label={`${name} 삭제`}
              onPress={() => onRemove(row)}
            />
          </View>
        </Wrap>
        <FieldGroup section={section} row={row} />
      </Card>
    </RowStoreContext>
  );
}

const styles = StyleSheet.create({
  heading: { columnGap: theme.gap.snug, rowGap: 0, marginBottom: -theme.gap.tight },
  tools: { flexDirection: 'row', marginLeft: 'auto', marginRight: -theme.gap.snug },
});
