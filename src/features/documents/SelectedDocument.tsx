import { StyleSheet, View } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { PagesPane } from '@/sharedFeatures/pages/PagesPane';
import { DocumentGate } from '@/shell/DocumentGate';
import { theme } from '@/theme/theme';
import type { DocumentSummary } from '@/types/document';

type Props = { document: DocumentSummary; onOpen(id: string): void; onPreview(id: string): void };

/** The right half of the split view. */
export function SelectedDocument({ document: { id, updatedAt }, onOpen, onPreview }: Props) {
  return (
    <View style={styles.pane}>
      <Bar style={styles.actions}>
        <Button icon="create-outline" label="열기" onPress={() => onOpen(id)} />
        <Button kind="solid" icon="share-outline" label="내보내기" onPress={() => onPreview(id)} />
      </Bar>
      <DocumentGate key={`${id} ${updatedAt}`} id={id}>
        {(form) => <PagesPane form={form} />}
      </DocumentGate>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, borderLeftWidth: 1, borderColor: theme.color.hairline },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: theme.gap.snug,
    padding: theme.gap.snug,
  },
});
