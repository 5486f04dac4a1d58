import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/AppText';
import { Bar } from '@/components/Bar';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Touch } from '@/components/Touch';
import { useShortScreen } from '@/components/useLayout';
import { useNewDocumentSheet } from '@/features/catalogue/useNewDocumentSheet';
import { theme } from '@/theme/theme';

const TABS = [
  { route: 'Catalogue', label: '서식', icon: 'documents' },
  { route: 'Documents', label: '내 서류', icon: 'folder-open' },
] as const;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const openSheet = useNewDocumentSheet(
    (id) => navigation.navigate('Editor', { id }),
    () => navigation.navigate('Catalogue', { showAllAt: Date.now() }),
  );
  const short = useShortScreen();
  const screenStyle = descriptors[state.routes[state.index]?.key ?? '']?.options
    .tabBarStyle as ViewProps['style'];
  return (
    <Bar role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }, screenStyle]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, icon }, index) => {
          const current = index === state.index;
          const tone = current ? 'brand' : 'softInk';
          return (
            <Touch
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={current}
              style={[styles.tab, short && styles.thinTab, current && styles.current]}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={current ? icon : `${icon}-outline`} tone={tone} />
              <AppText look="caption" tone={tone}>
                {label}
              </AppText>
            </Touch>
          );
        })}
      </View>
      <IconButton
        icon="create-outline"
        tone="onFill"
        label="새 서류"
        style={[styles.raised, short && styles.level]}
        onPress={openSheet}
      />
    </Bar>
  );
}

const { raisedButton } = theme.size;

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.card,
  },
  tabs: {
    width: '100%',
    maxWidth: theme.size.dialog,
    flexDirection: 'row',
    gap: raisedButton + 2 * theme.gap.wide,
    paddingHorizontal: theme.gap.wide,
  },
  tab: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    gap: 3,
    paddingVertical: theme.gap.tight,
    borderTopWidth: 2,
    borderColor: theme.color.card,
  },
  thinTab: {
    minHeight: theme.size.target + 4,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: theme.gap.tight,
    paddingVertical: 0,
  },
  current: { borderColor: theme.color.brand },
  raised: {
    position: 'absolute',
    top: -theme.gap.wide,
    width: raisedButton,
    height: raisedButton,
    backgroundColor: theme.color.brand,
    boxShadow: theme.lift.floating,
  },
  level: { top: 2, height: theme.size.target, boxShadow: 'none' },
});
