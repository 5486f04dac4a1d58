import { StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { STATEMENT } from '@/lib/billing/papers';
import { theme } from '@/theme/theme';
import type { DocumentSummary } from '@/types/document';

import { useBundleStatements } from './useBundleStatements';
import { usePayment } from './usePayment';
import type { Selection } from './useSelection';

type Props = { rows: DocumentSummary[]; selection: Selection; overTabBar: boolean; onOpen(id: string): void };

const isStatement = ({ templateId }: DocumentSummary) => templateId === STATEMENT;
const isUnpaid = ({ standing }: DocumentSummary) => standing?.state === 'unpaid';

/** Bills the ticked statements, or marks the ticked invoices paid. Under the list, so that no row moves when it comes. */
export function BillingBar({ rows, selection: { selected, end }, overTabBar, onOpen }: Props) {
  const bundle = useBundleStatements(onOpen);
  const payment = usePayment();
  const inSight = [...rows, ...selected];
  if (!inSight.some(isStatement) && !inSight.some(isUnpaid)) return null;
  const canMarkPaid = selected.length > 0 && selected.every(isUnpaid);
  return (
    <Bar style={[styles.bar, !overTabBar && styles.thin]}>
      {canMarkPaid || !inSight.some(isStatement) ? (
        <Button
          kind="solid"
          label="입금 확인"
          disabled={!canMarkPaid}
          onPress={() => payment.confirm(selected, end)}
        />
      ) : (
        <Button
          kind="solid"
          label="묶어서 청구하기"
          disabled={selected.length === 0}
          onPress={() => bundle(selected.map(({ id }) => id))}
        />
      )}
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
