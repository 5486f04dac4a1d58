import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/Copy';
import { formatWon } from '@/lib/money/digits';
import type { ListFilter } from '@/lib/workspace/bookkeeper';
import { useWorkspace } from '@/shell/workspaceContext';
import type { Tally } from '@/types/repository';

import { countText } from './describeDocument';
import { overdueText, owedText } from './describeStanding';
import { isSearching } from './useDocumentList';

const TYPING_PAUSE_MS = 250;

function summaryOf({ count, sum, differsFromListed }: Tally): string {
  if (sum === null) return countText(count);
  return `${countText(count)} · 합계 ${formatWon(sum)}${differsFromListed ? ' (전잔금·입금 등 반영 전)' : ''}`;
}

/** How many documents the filter finds and, for one form, what they come to; and what is owed on them. */
export function ListSummary({ filter, live }: { filter: ListFilter; live: boolean }) {
  const { tally } = useWorkspace();
  const { data } = useQuery({
    queryKey: ['documents', 'tally', filter],
    async queryFn({ signal }) {
      // Counting is a second search, which the next key must not have to wait behind.
      if (isSearching(filter)) await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? null : tally(filter);
    },
    placeholderData: keepPreviousData,
    enabled: live,
    meta: { failure: '건수와 합계를 불러오지 못했습니다.' },
  });
  const owed = data?.owed?.sum === '0' ? undefined : data?.owed;
  // Beside a list of what is owed, the papers' own totals would only be a second figure to mistake for it.
  const isAllOwed = filter.status === 'unpaid' || filter.status === 'overdue';
  const parts = data ? [isAllOwed ? countText(data.count) : summaryOf(data), owed && owedText(owed)] : [' '];
  return (
    <View style={styles.summary}>
      <Copy aria-live="polite" look="control">
        {parts.filter(Boolean).join(isAllOwed ? ' · ' : '\n')}
      </Copy>
      {owed && owed.overdueCount > 0 && filter.status !== 'overdue' && (
        <Copy look="control" tone="error">
          {overdueText(owed)}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { marginLeft: 4 } });
