import { ScrollView, StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Chip } from '@/components/Chip';
import { toggleState } from '@/components/toggleState';
import { useShortScreen } from '@/components/useLayout';
import { theme } from '@/theme/theme';

import { type Filter, FILTERS } from './useCatalogue';

export function FilterChips({ chosen, onChoose }: { chosen: Filter; onChoose(filter: Filter): void }) {
  const short = useShortScreen();
  return (
    <Bar role="group" aria-label="분류">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.chips, short && styles.thin]}
      >
        {FILTERS.map((filter) => (
          <Chip
            key={filter.id}
            label={filter.name}
            selected={filter === chosen}
            {...toggleState(filter === chosen)}
            onPress={() => onChoose(filter)}
          />
        ))}
      </ScrollView>
    </Bar>
  );
}

const styles = StyleSheet.create({
  chips: { gap: theme.gap.snug, paddingHorizontal: theme.gap.side, paddingVertical: theme.gap.snug },
  thin: { paddingVertical: 4 },
});
