import { StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/AnnouncedText';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { Touch } from '@/components/Touch';
import { useLargeText } from '@/components/useLayout';
import { theme } from '@/theme/theme';

type Props = {
  name: string;
  /** With its 규격, which tells it from others of its name. */
  fullName: string;
  detail: string;
  /** Undefined while it is not picked. */
  quantity?: string;
  problem?: string;
  onChange(quantity?: string): void;
  onStep(by: 1 | -1): void;
};

export function KnownItemRow({ name, fullName, detail, quantity, problem, onChange, onStep }: Props) {
  const picked = quantity !== undefined;
  const stacked = useLargeText();
  return (
    <View>
      <View style={!stacked && styles.line}>
        <Touch
          role="checkbox"
          aria-label={fullName}
          accessibilityHint={detail}
          aria-checked={picked}
          style={[styles.line, styles.item]}
          onPress={() => onChange(picked ? undefined : '1')}
        >
          <Icon name={picked ? 'checkbox' : 'square-outline'} tone={picked ? 'brand' : 'softInk'} />
          <View style={styles.words}>
            <AppText look="control">{name}</AppText>
            {detail !== '' && (
              <AppText look="note" tone="softInk">
                {detail}
              </AppText>
            )}
          </View>
        </Touch>
        {picked && (
          <View style={[styles.line, styles.stepper, !stacked && styles.narrow]}>
            <IconButton
              icon="remove"
              label={`${fullName} 수량 줄이기`}
              repeatable
              onPress={() => onStep(-1)}
            />
            <Input
              aria-label={`${fullName} 수량`}
              aria-invalid={problem !== undefined}
              inputMode="decimal"
              selectTextOnFocus
              value={quantity}
              style={styles.quantity}
              onChangeText={onChange}
            />
            <IconButton icon="add" label={`${fullName} 수량 늘리기`} repeatable onPress={() => onStep(1)} />
          </View>
        )}
      </View>
      {problem && <AnnouncedText look="detail" tone="error" text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  item: { flexGrow: 1, flexShrink: 1, gap: theme.gap.snug, paddingVertical: theme.gap.tight },
  words: { flex: 1 },
  stepper: { borderRadius: theme.corner.round, backgroundColor: theme.color.brandTint },
  narrow: { width: 148 },
  quantity: { textAlign: 'center' },
});
