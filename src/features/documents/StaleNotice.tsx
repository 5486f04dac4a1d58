import { useQuery } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { reportFailure } from '@/shell/toast';
import { useWorkspace } from '@/shell/workspaceContext';
import { theme } from '@/theme/theme';

import { countText } from './describeDocument';

/** For a start that could not index every old document, as on a full disk. */
export function StaleNotice({ live }: { live: boolean }) {
  const { countStale, reindex } = useWorkspace();
  const { data: count } = useQuery({
    queryKey: ['documents', 'stale'],
    queryFn: () => countStale(),
    enabled: live,
    meta: { failure: '목록을 불러오지 못했습니다.' },
  });
  if (!count) return null;
  return (
    <View style={styles.notice}>
      <Notice
        text={`예전 서류 ${countText(count)}을 아직 정리하지 못해 검색, 필터, 합계에서 빠질 수 있습니다. 내용은 그대로 있습니다.`}
      >
        <Button
          label="이어서 정리하기"
          onPress={() => reindex().catch(reportFailure('정리하지 못했습니다.'))}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: theme.gap.snug } });
