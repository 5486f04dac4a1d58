import { StyleSheet, View } from 'react-native';

import { Copy } from '@/components/Copy';
import { theme } from '@/theme/theme';

export const BADGES = {
  draft: { label: '작성 중', tone: 'softInk' },
  exported: { label: '내보냄', tone: 'brand' },
  edited: { label: '수정됨', tone: 'caution' },
} as const;

export type BadgeKind = keyof typeof BADGES;

export function Badge({ kind }: { kind: BadgeKind }) {
  return (
    <View style={[styles.badge, styles[kind]]}>
      <Copy look="caption" tone={BADGES[kind].tone}>
        {BADGES[kind].label}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: theme.corner.round },
  draft: { backgroundColor: theme.color.chip },
  exported: { backgroundColor: theme.color.brandTint },
  edited: { backgroundColor: theme.color.cautionTint },
});
