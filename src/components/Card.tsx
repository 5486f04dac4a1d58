import { StyleSheet, View, type ViewProps } from 'react-native';

import { theme } from '@/theme/theme';

type Props = ViewProps & { kind?: 'form' | 'listed' };

export function Card({ kind = 'form', style, ...props }: Props) {
  return <View style={[styles.card, styles[kind], style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: theme.color.card, boxShadow: theme.lift.card },
  form: {
    borderRadius: theme.corner.field,
    paddingHorizontal: theme.gap.card,
    paddingVertical: theme.gap.tight,
  },
  listed: { borderRadius: theme.corner.card, marginBottom: theme.gap.card },
});
