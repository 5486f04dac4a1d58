import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatWon } from '@/lib/money/digits';
import type { ListFilter } from '@/lib/workspace/documentFinder';
import type { Tally } from '@/types/repository';

import { countText } from './describeDocument';
import { overdueText, owedText } from './describeStanding';
import type { useTally } from './useTally';

function summaryOf({ count, sum, differsFromListed }: Tally): string {
  if (sum === null) return countText(count);
  return `${countText(count)} · 합계 ${formatWon(sum)}${differsFromListed ? ' (전잔금·입금 등 반영 전)' : ''}`;
}

/** How many documents the filter finds and, for one form, what they come to; and what is owed on them. */
export function ListSummary({ filter, tally }: { filter: ListFilter; tally: ReturnType<typeof useTally> }) {
  const owed = tally?.owed?.sum === '0' ? undefined : tally?.owed;
  // Beside a list of what is owed, the papers' own totals would only be a second figure to mistake for it.
  const isAllOwed = filter.status === 'unpaid' || filter.status === 'overdue';
  const parts = tally
    ? [isAllOwed ? countText(tally.count) : summaryOf(tally), owed && owedText(owed)]
    : [' '];
  return (
    <View style={styles.summary}>
      <AppText aria-live="polite" look="control">
        {parts.filter(Boolean).join(isAllOwed ? ' · ' : '\n')}
      </AppText>
      {owed && owed.overdueCount > 0 && filter.status !== 'overdue' && (
        <AppText look="control" tone="error">
          {overdueText(owed)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { marginLeft: 4 } });
