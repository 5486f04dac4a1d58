import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { useLargeText } from '@/components/useLayout';
import type { Workspace } from '@/lib/workspace/createWorkspace';
import { useEarlyQuery } from '@/shell/earlyAccess';
import { theme } from '@/theme/theme';

const lastWorkedOn = (workspace: Workspace) => ({
  queryKey: ['documents', 'lastWorkedOn'],
  queryFn: () => workspace.list({ text: '', status: 'draft', untouched: false, limit: 1 }),
  meta: { failure: '쓰던 서류를 불러오지 못했습니다.' },
});

/** Opens the draft last worked on. It sits in the header, so that its coming and going moves no card. */
export function ResumeButton({ onOpen }: { onOpen(id: string): void }) {
  const largeText = useLargeText();
  const { data: [draft] = [] } = useEarlyQuery(lastWorkedOn);
  if (!draft) return null;
  return (
    <Touch aria-label={`쓰던 서류 열기: ${draft.title}`} style={styles.pill} onPress={() => onOpen(draft.id)}>
      <View style={styles.words}>
        <AppText look="caption" tone="brand">
          쓰던 서류
        </AppText>
        {!largeText && (
          <AppText look="caption" numberOfLines={1}>
            {draft.title}
          </AppText>
        )}
      </View>
      {!largeText && <Icon name="chevron-forward" tone="brand" size={16} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.gap.tight,
    paddingHorizontal: theme.gap.snug,
    borderRadius: theme.corner.notice,
    backgroundColor: theme.color.brandTint,
  },
  words: { flexShrink: 1 },
});
