import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { groupDigits } from '@/lib/money/digits';
import type { Progress } from '@/lib/workspace/reindexDocuments';
import { theme } from '@/theme/theme';

/** Shown while many documents of an earlier format are indexed. */
export function UpgradeScreen({ done, total }: Progress) {
  return (
    <ScreenFrame>
      <Column>
        <EmptyState
          icon="folder-open-outline"
          title="저장된 서류를 정리하고 있습니다"
          text="업데이트 뒤에 한 번만 합니다. 도중에 앱을 닫아도 다음에 이어서 합니다."
        />
        <View
          accessible
          role="progressbar"
          aria-label="정리한 서류"
          aria-valuemin={0}
          aria-valuemax={total}
          aria-valuenow={done}
          style={styles.track}
        >
          <View style={[styles.filled, { width: `${(100 * done) / total}%` }]} />
        </View>
        <AppText look="detail" tone="softInk" style={styles.count}>
          {`${groupDigits(String(total - done))}건 남았습니다`}
        </AppText>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: theme.corner.round, backgroundColor: theme.color.desk },
  filled: { height: theme.gap.tight, backgroundColor: theme.color.brand },
  count: { textAlign: 'center' },
});
