import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touch, type TouchProps } from './Touch';

type Props = TouchProps & { label: string; selected?: boolean; /** After the label. */ icon?: IconName };

export function Chip({ label, selected = false, icon, style, ...props }: Props) {
  return (
    <Touch
      aria-label={label}
      style={[styles.chip, icon && styles.withIcon, selected && styles.selected, style]}
      {...props}
    >
      <AppText look="control" tone={selected ? 'onFill' : 'ink'}>
        {label}
      </AppText>
      {icon && <Icon name={icon} tone={selected ? 'onFill' : 'softInk'} size={14} />}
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
  withIcon: { flexDirection: 'row', gap: 2, paddingLeft: 12, paddingRight: theme.gap.snug },
  selected: { backgroundColor: theme.color.sage, borderColor: theme.color.sage },
});
