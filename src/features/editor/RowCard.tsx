import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Copy } from '@/components/Copy';
import { IconButton } from '@/components/IconButton';
import { Wrap } from '@/components/Wrap';
import type { FilledForm } from '@/lib/document/fillForm';
import { cellKey, ITEMS } from '@/lib/document/values';
import { styleHints } from '@/platform/styleHints';
import { theme } from '@/theme/theme';
import type { Repeat, Section } from '@/types/template';

import { RowStoreContext, useEditor } from './editorContext';
import { FieldGroup } from './FieldGroup';
import { Figure } from './Figure';

type Props = { section: Section; repeat: Repeat; row: number; last: boolean; onRemove(row: number): void };

function amountText(form: FilledForm, row: number): string {
  const { text } = form.read(cellKey(ITEMS, row, 'amount'));
  return text && `${text}원`;
}

export function RowCard({ section, repeat, row, last, onRemove }: Props) {
  const { moveRow, storeOfRow } = useEditor();
  const [rowStore] = useState(() => storeOfRow(repeat.key, row));
  const name = `${repeat.rowName} ${row + 1}`;
  return (
    <RowStoreContext value={rowStore}>
      <Card style={styles.card}>
        <Wrap style={styles.heading}>
          <Copy look="control">{name}</Copy>
          {repeat.key === ITEMS && <Figure of={(form) => amountText(form, row)} look="title" tone="brand" />}
          <View style={styles.tools}>
            <IconButton
              icon="arrow-up-outline"
              tone="softInk"
              label={`${name} 위로`}
              disabled={row === 0}
              repeatable
              onPress={() => moveRow(repeat, row, row - 1)}
            />
            <IconButton
              icon="arrow-down-outline"
              tone="softInk"
              label={`${name} 아래로`}
              disabled={last}
              repeatable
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
  card: styleHints.isolated(theme.size.typicalRow),
  heading: { columnGap: theme.gap.snug, rowGap: 0, marginBottom: -theme.gap.tight },
  tools: { flexDirection: 'row', marginLeft: 'auto', marginRight: -theme.gap.snug },
});
