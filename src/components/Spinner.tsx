import { ActivityIndicator, StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

export function Spinner() {
  return <ActivityIndicator aria-label="불러오는 중" color={theme.color.brand} style={styles.waiting} />;
}

const styles = StyleSheet.create({ waiting: { flexGrow: 1, padding: theme.gap.wide } });
