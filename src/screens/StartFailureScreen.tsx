import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { StorageFault } from '@/lib/errors';

const UNTOUCHED = '저장된 데이터는 지우거나 바꾸지 않았습니다.';
const UNKNOWN = { title: '저장소를 열지 못했습니다', text: `${UNTOUCHED} 앱을 닫았다가 다시 열어 주십시오.` };

const EXPLANATIONS: Record<StorageFault, { title: string; text: string }> = {
  damaged: {
    title: '저장된 데이터가 손상되었습니다',
    text: `${UNTOUCHED} 앱을 삭제하면 함께 지워지니, 먼저 기기를 다시 켠 뒤 시도해 주십시오.`,
  },
  newerRelease: {
    title: '앱을 업데이트해 주십시오',
    text: `더 새로운 버전에서 저장한 데이터입니다. ${UNTOUCHED}`,
  },
  openElsewhere: {
    title: '다른 탭에서 열려 있습니다',
    text: '서류뚝딱은 한 번에 한 탭에서만 쓸 수 있습니다. 다른 탭을 닫고 다시 시도해 주십시오.',
  },
  diskFull: { title: '저장 공간이 부족합니다', text: `공간을 비운 뒤 다시 시도해 주십시오. ${UNTOUCHED}` },
  unreadableDocument: UNKNOWN,
  other: UNKNOWN,
};

export function StartFailureScreen({ fault, onRetry }: { fault: StorageFault; onRetry(): void }) {
  return (
    <ScreenFrame>
      <Column>
        <EmptyState
          icon="alert-circle-outline"
          {...EXPLANATIONS[fault]}
          action={{ label: '다시 시도', onPress: onRetry }}
        />
      </Column>
    </ScreenFrame>
  );
}
