import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Copy } from './Copy';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & { label: string; selected?: boolean };

export function Chip({ label, selected = false, style, ...props }: Props) {
  return (
    <Touch aria-label={label} style={[styles.chip, selected && styles.selected, style]} {...props}>
      <Copy look="control" tone={selected ? 'onFill' : 'ink'}>
        {label}
      </Copy>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: theme.gap.side,
    paddingVertical: theme.gap.tight,
    borderRadius: theme.size.target / 2,
    borderWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.chip,
  },
  selected: { backgroundColor: theme.color.sage, borderColor: theme.color.sage },
});
