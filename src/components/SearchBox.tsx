import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '@/theme/theme';

import { Bar } from './Bar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

// Nothing that can be found is longer, and a huge paste would stall the search.
const LONGEST_QUERY = 200;

type Props = {
  label: string;
  placeholder: string;
  value: string;
  onChange(text: string): void;
  onFocus?(): void;
};

export function SearchBox({ label, placeholder, value, onChange, onFocus }: Props) {
  const [focused, setFocused] = useState(false);
  return (
    <Bar style={[styles.box, focused && styles.focused]}>
      <Icon name="search-outline" tone="softInk" size={18} />
      <Input
        aria-label={label}
        placeholder={placeholder}
        enterKeyHint="search"
        value={value}
        onChangeText={(text) => onChange(text.slice(0, LONGEST_QUERY))}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => setFocused(false)}
      />
      {value !== '' && (
        <IconButton icon="close-circle" tone="softInk" label="입력 비우기" onPress={() => onChange('')} />
      )}
    </Bar>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.gap.tight,
    marginHorizontal: theme.gap.side,
    paddingLeft: theme.gap.card,
    borderRadius: theme.corner.round,
    borderWidth: 1,
    borderColor: theme.color.hairline,
    backgroundColor: theme.color.card,
  },
  focused: { borderColor: theme.color.brand },
});
