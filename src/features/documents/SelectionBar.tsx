import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { Wrap } from '@/components/Wrap';
import { theme } from '@/theme/theme';

import { countText } from './describeDocument';
import { useRemoveDocuments } from './useRemoveDocuments';
import type { Selection } from './useSelection';

/** What can be done with the ticked documents. */
export function SelectionBar({ selection: { selected, selectAll, end } }: { selection: Selection }) {
  const remove = useRemoveDocuments();
  return (
    <Bar style={styles.bar}>
      <Wrap style={styles.line}>
        <AppText aria-live="polite" look="control" style={styles.count}>
          {`${countText(selected.length)} 선택`}
        </AppText>
        <Button kind="plain" label="모두 선택" onPress={selectAll} />
        <Button
          kind="danger"
          label="삭제"
          disabled={selected.length === 0}
          onPress={async () => (await remove(selected)) && end()}
        />
      </Wrap>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: theme.gap.side, paddingBottom: 4 },
  line: { justifyContent: 'flex-end' },
  count: { marginLeft: 4, marginRight: 'auto' },
});
