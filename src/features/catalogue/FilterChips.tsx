import { useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { Bar } from '@/components/Bar';
import { Chip } from '@/components/Chip';
import { toggleState } from '@/components/toggleState';
import { useShortScreen } from '@/components/useLayout';
import { theme } from '@/theme/theme';

import { type Filter, FILTERS } from './useCatalogue';

export function FilterChips({ chosen, onChoose }: { chosen: Filter; onChoose(filter: Filter): void }) {
  const short = useShortScreen();
  const row = useRef<ScrollViewInstance>(null);
  // A search or a button may choose 전체 while the row is scrolled past it.
  useEffect(() => {
    if (chosen === FILTERS[0]) row.current?.scrollTo({ x: 0 });
  }, [chosen]);
  return (
    <Bar role="group" aria-label="분류">
      <ScrollView
        ref={row}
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
