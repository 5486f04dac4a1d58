import { useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Spinner';
import { useShortScreen } from '@/components/useLayout';
import { PagesPane } from '@/sharedFeatures/pages/PagesPane';
import { theme } from '@/theme/theme';

import { loadSample } from './loadSample';

function Sheets({ templateId }: { templateId: string }) {
  const { data, isError, refetch } = useQuery({
    queryKey: ['sample', templateId],
    queryFn: () => loadSample(templateId),
  });
  if (data) return <PagesPane form={data.form} images={data.images} />;
  if (!isError) return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title="예시를 열 수 없습니다"
      text="서식은 그대로 쓸 수 있습니다."
      action={{ label: '다시 시도', onPress: () => void refetch() }}
    />
  );
}

/** A form's filled sample. All that can be done with it is to start a paper of one's own. */
export function SamplePaper({ templateId, onStart }: { templateId: string; onStart(): void }) {
  const { bottom } = useSafeAreaInsets();
  const short = useShortScreen();
  return (
    <>
      <Sheets templateId={templateId} />
      <Bar style={[styles.bar, short && styles.oneLine, { paddingBottom: bottom + theme.gap.snug }]}>
        <AppText look="note" tone="softInk">
          예시의 내용은 새 서류에 들어가지 않습니다.
        </AppText>
        <Button kind="solid" label="이 서식으로 쓰기" style={!short && styles.wide} onPress={onStart} />
      </Bar>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginTop: 'auto',
    alignItems: 'center',
    gap: theme.gap.snug,
    paddingHorizontal: theme.gap.side,
    paddingTop: theme.gap.snug,
    borderTopWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.card,
  },
  oneLine: { flexDirection: 'row', justifyContent: 'space-between' },
  wide: { width: '100%', maxWidth: theme.size.dialog },
});
