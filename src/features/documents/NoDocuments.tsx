import { EmptyState } from '@/components/EmptyState';
import { Waiting } from '@/components/Waiting';

import type { Listing } from './useDocumentList';

type Props = { listing?: Listing; onRetry(): void; onClearSearch(): void; onBrowse(): void };

/** Why the list is empty, and the way on. */
export function NoDocuments({ listing, onRetry, onClearSearch, onBrowse }: Props) {
  if (!listing) return <Waiting />;
  if (listing.failed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="서류를 불러오지 못했습니다"
        text="저장된 서류는 그대로 있습니다."
        action={{ label: '다시 시도', onPress: onRetry }}
      />
    );
  }
  if (listing.text.trim() !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title="일치하는 서류가 없습니다"
        text="제목, 서식 이름, 입력한 내용에서 찾습니다."
        action={{ label: '검색어 지우기', onPress: onClearSearch }}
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
