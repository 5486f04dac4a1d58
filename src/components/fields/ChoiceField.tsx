import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { Wrap } from '@/components/Wrap';
import { theme } from '@/theme/theme';

import { FieldFrame, type FrameProps } from './FieldFrame';
import { spokenState } from './spokenState';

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
  const { required, problem } = frame;
  return (
    <FieldFrame {...frame}>
      <Wrap
        role="radiogroup"
        aria-label={name ?? frame.label}
        aria-required={required || undefined}
        aria-invalid={problem?.severity === 'error' || undefined}
        style={styles.options}
      >
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            // A phone's screen reader stops on the chips, never on their group.
            accessibilityHint={spokenState({ required, problem })}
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
