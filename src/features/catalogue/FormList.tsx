import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Caption } from '@/components/Caption';
import { tabListProps } from '@/components/tabListProps';
import { useLargeText, useWideScreen } from '@/components/useLayout';
import { theme } from '@/theme/theme';
import type { FormSummary } from '@/types/template';

import { FormCard } from './FormCard';

type Props = {
  forms: readonly FormSummary[];
  caption: string;
  favourites: readonly string[];
  empty: ReactElement;
  onStart(id: string): void;
  onStar(id: string, on: boolean): void;
};

export function FormList({ forms, caption, favourites, empty, onStart, onStar }: Props) {
  const [wide, largeText] = [useWideScreen(), useLargeText()];
  const grid = wide && !largeText;
  return (
    <FlatList
      {...tabListProps}
      // A list cannot change its number of columns while mounted.
      key={String(grid)}
      numColumns={grid ? 2 : 1}
      columnWrapperStyle={grid && styles.pair}
      initialNumToRender={6}
      // All 114 end up mounted, so that a fling never meets a blank.
      windowSize={41}
      data={forms}
      ListHeaderComponent={
        forms.length > 0 ? <Caption place="list">{`${caption} ${forms.length}개`}</Caption> : undefined
      }
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <FormCard
          form={item}
          starred={favourites.includes(item.id)}
          half={grid}
          onStart={onStart}
          onStar={onStar}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ pair: { gap: theme.gap.card } });
