import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Wrap } from '@/components/Wrap';
import { KeepApprovalButton } from '@/features/editor/offers/KeepApprovalButton';
import { PASTE_TABLE, usePasteRows } from '@/features/editor/paste/usePasteRows';
import { useEditor } from '@/features/editor/state/editorContext';
import { PickItemsButton } from '@/features/editor/suggestions/PickItemsButton';
import { ITEMS } from '@/lib/document/values';
import type { Repeat, Section } from '@/types/template';

/** The ways to add rows, under each table. */
export function TableTools({ section, repeat }: { section: Section; repeat: Repeat }) {
  const { rows } = useEditor();
  const pasteRows = usePasteRows(section);
  return (
    <Wrap>
      <Button
        icon="add"
        label={`${repeat.rowName} 추가`}
        style={styles.tool}
        onPress={() => rows.add(section)}
      />
      {section.print !== 'approval' && (
        <Button
          icon="clipboard-outline"
          label={PASTE_TABLE}
          accessibilityHint={section.title}
          style={styles.tool}
          onPress={() => pasteRows()}
        />
      )}
      {section.print === 'approval' && <KeepApprovalButton section={section} repeat={repeat} />}
      {repeat.key === ITEMS && <PickItemsButton section={section} style={styles.tool} />}
    </Wrap>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1 } });
