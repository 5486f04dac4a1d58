import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { useShortScreen } from '@/components/useLayout';
import { STATEMENT } from '@/lib/billing/papers';
import { theme } from '@/theme/theme';
import type { DocumentSummary } from '@/types/document';

import { useBundleStatements } from './useBundleStatements';

type Props = { rows: DocumentSummary[]; selected: DocumentSummary[]; onOpen(id: string): void };

/** Under the list while selecting, so that no row moves when it comes. */
export function BundleBar({ rows, selected, onOpen }: Props) {
  const bundle = useBundleStatements(onOpen);
  const short = useShortScreen();
  if (![...rows, ...selected].some(({ templateId }) => templateId === STATEMENT)) return null;
  return (
    <Bar style={[styles.bar, short && styles.thin]}>
      <Button
        kind="solid"
        label="묶어서 청구하기"
        disabled={selected.length === 0}
        onPress={() => bundle(selected.map(({ id }) => id))}
      />
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: theme.gap.side,
    paddingTop: theme.gap.snug,
    // Clear of the button that rises out of the tab bar.
    paddingBottom: 28,
    borderTopWidth: 1,
    borderColor: theme.color.hairline,
  },
  thin: { paddingTop: 4, paddingBottom: 4 },
});
