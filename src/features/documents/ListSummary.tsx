import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Copy } from '@/components/Copy';
import { formatWon } from '@/lib/money/digits';
import { useWorkspace } from '@/shell/workspaceContext';
import type { DocumentFilter, Tally } from '@/types/repository';

import { countText } from './describeDocument';
import { isSearching } from './useDocumentList';

const TYPING_PAUSE_MS = 250;

function summaryOf({ count, sum, differsFromListed }: Tally): string {
  if (sum === null) return countText(count);
  return `${countText(count)} · 합계 ${formatWon(sum)}${differsFromListed ? ' (전잔금·입금 등 반영 전)' : ''}`;
}

/** How many documents the filter finds and, for one form, what they come to. */
export function ListSummary({ filter, live }: { filter: DocumentFilter; live: boolean }) {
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
  return (
    <Copy aria-live="polite" look="control" style={styles.summary}>
      {data ? summaryOf(data) : ' '}
    </Copy>
  );
}

const styles = StyleSheet.create({ summary: { marginLeft: 4 } });
