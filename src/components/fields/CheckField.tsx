import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { theme } from '@/theme/theme';

import { FieldNotes, type FrameProps } from './FieldFrame';

type Props = FrameProps & { name: string; checked: boolean; onChange(checked: boolean): void };

export function CheckField({ label, name, hint, problem, checked, onChange }: Props) {
  return (
    <View style={styles.field}>
      <Touch
        role="checkbox"
        aria-label={name}
        aria-checked={checked}
        style={styles.line}
        onPress={() => onChange(!checked)}
      >
        <Icon name={checked ? 'checkbox' : 'square-outline'} tone={checked ? 'brand' : 'softInk'} />
        <AppText>{label}</AppText>
      </Touch>
      <FieldNotes problem={problem} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { width: '100%', paddingTop: theme.gap.tight },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: theme.gap.snug },
});
