import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Wrap } from '@/components/Wrap';
import { theme } from '@/theme/theme';

import { FieldFrame, type FrameProps } from './FieldFrame';

type Props<Option> = FrameProps & {
  name?: string;
  options: readonly Option[];
  value: string;
  labelOf?(option: Option): string;
  onChoose(option: Option): void;
};

export function ChoiceField<Option extends string>({
  name,
  options,
  value,
  labelOf,
  onChoose,
  ...frame
}: Props<Option>) {
  return (
    <FieldFrame {...frame}>
      <Wrap role="radiogroup" aria-label={name ?? frame.label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            label={labelOf?.(option) ?? option}
            selected={option === value}
            style={styles.option}
            onPress={() => onChoose(option)}
          />
        ))}
      </Wrap>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // Narrow enough for the three VAT modes to share a line at 360 points.
  option: { paddingHorizontal: 12 },
  options: { flex: 1, paddingVertical: theme.gap.snug },
});
