import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { theme } from '@/theme/theme';

const TONES = { plain: 'softInk', done: 'brand', caution: 'caution', error: 'error' } as const;

export type BadgeProps = { label: string; look: keyof typeof TONES };

export const BADGES = {
  draft: { label: '작성 중', look: 'plain' },
  exported: { label: '내보냄', look: 'done' },
  edited: { label: '수정됨', look: 'caution' },
} satisfies Record<string, BadgeProps>;

export function Badge({ label, look }: BadgeProps) {
  return (
    <View style={[styles.badge, styles[look]]}>
      <AppText look="caption" tone={TONES[look]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 2, borderRadius: theme.corner.round },
  plain: { backgroundColor: theme.color.chip },
  done: { backgroundColor: theme.color.brandTint },
  caution: { backgroundColor: theme.color.cautionTint },
  error: { backgroundColor: theme.color.errorTint },
});
