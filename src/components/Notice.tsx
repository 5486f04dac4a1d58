import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Wrap } from './Wrap';

type Props = { text: string; /** Its buttons. */ children?: ReactNode };

export function Notice({ text, children }: Props) {
  return (
    <View style={styles.notice}>
      <AppText look="note">{text}</AppText>
      {children && <Wrap>{children}</Wrap>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: theme.gap.snug,
    padding: 12,
    borderRadius: theme.corner.notice,
    borderWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.brandWash,
  },
});
