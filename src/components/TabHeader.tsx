import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Bar } from './Bar';
import { IconButton } from './IconButton';
import { useShortScreen } from './useLayout';

type Props = {
  title: string;
  /** At the far end of the title's line. It may come and go without moving anything below. */
  aside?: ReactNode;
  onSettings(): void;
  /** The search box: under the title, or beside it on a phone on its side. */
  children: ReactNode;
};

export function TabHeader({ title, aside, onSettings, children }: Props) {
  const short = useShortScreen();
  // One tree for both, so that turning the phone leaves the search box its focus.
  return (
    <Bar style={[styles.header, short && styles.oneLine]}>
      <View style={[styles.title, !short && styles.titleLine, !short && styles.besideSettings]}>
        <AppText role="heading" look="display" tone="brand" style={styles.name}>
          {title}
        </AppText>
        {aside}
      </View>
      <View style={[styles.settings, !short && styles.titleLine]}>
        <IconButton icon="settings-outline" label="설정" onPress={onSettings} />
      </View>
      <View style={short && styles.search}>{children}</View>
    </Bar>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 4 },
  oneLine: { flexDirection: 'row', paddingRight: theme.size.target },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.gap.snug,
    paddingLeft: theme.gap.wide,
  },
  name: { flexShrink: 0 },
  besideSettings: { paddingRight: theme.size.target + theme.gap.card },
  titleLine: { minHeight: theme.size.bar },
  settings: { position: 'absolute', top: 0, right: theme.gap.snug, zIndex: 1, justifyContent: 'center' },
  search: { flex: 1 },
});
