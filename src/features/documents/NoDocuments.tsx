import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import type { ListStatus } from '@/lib/workspace/documentFinder';

import { type DocumentList, hasChoices, isSearching } from './useDocumentList';

const ALL_CLEAR: Partial<Record<ListStatus, string>> = {
  unpaid: '입금을 기다리는 청구서가 없습니다',
  overdue: '기한이 지난 청구서가 없습니다',
  unbilled: '청구하지 않은 거래명세서가 없습니다',
};

/** Why the list is empty, and the way on. */
export function NoDocuments({ list, onBrowse }: { list: DocumentList; onBrowse(): void }) {
  const { loadedFilter, failed } = list;
  if (failed) return null;
  if (!loadedFilter) return <Spinner />;
  if (hasChoices(loadedFilter)) {
    const { status, ...others } = loadedFilter;
    const allClear = status && !hasChoices(others) && !isSearching(others) ? ALL_CLEAR[status] : undefined;
    return (
      <EmptyState
        icon="funnel-outline"
        title={allClear ?? '일치하는 서류가 없습니다'}
        text="위에서 고른 조건에 맞는 서류만 찾고 있습니다."
        action={{ label: '조건 지우기', onPress: list.clearChoices }}
      />
    );
  }
  if (isSearching(loadedFilter)) {
    return (
      <EmptyState
        icon="search-outline"
        title="일치하는 서류가 없습니다"
        text="제목, 서식 이름, 입력한 내용에서 찾습니다. 내 정보는 찾지 않습니다."
        action={{ label: '검색어 지우기', onPress: () => list.change({ text: '' }) }}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title="아직 작성한 서류가 없습니다"
      text="서식을 골라 쓰면 여기에 자동으로 저장됩니다."
      action={{ label: '서식 고르러 가기', onPress: onBrowse }}
    />
  );
}

export function ListFailure({ onRetry }: { onRetry(): void }) {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="서류를 불러오지 못했습니다"
      text="저장된 서류는 그대로 있습니다."
      action={{ label: '다시 시도', onPress: onRetry }}
    />
  );
}
