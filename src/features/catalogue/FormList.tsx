import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Caption } from '@/components/Caption';
import { tabListProps } from '@/components/tabListProps';
import { useLargeText, useWideScreen } from '@/components/useLayout';
import { theme } from '@/theme/theme';
import type { FormSummary } from '@/types/template';

import { type FormActions, FormCard } from './FormCard';

type Props = FormActions & {
  forms: readonly FormSummary[];
  /** Whenever it changes, the list is shown from its top. */
  request: string;
  caption: string;
  favourites: readonly string[];
  empty: ReactElement;
};

export function FormList({ forms, request, caption, favourites, empty, ...actions }: Props) {
  const wide = useWideScreen();
  const largeText = useLargeText();
  const grid = wide && !largeText;
  const list = useRef<FlatList<FormSummary>>(null);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [request]);
  return (
    <FlatList
      {...tabListProps}
      ref={list}
      // A list cannot change its number of columns while mounted.
      key={String(grid)}
      numColumns={grid ? 2 : 1}
      columnWrapperStyle={grid && styles.pair}
      initialNumToRender={6}
      // All 114 end up mounted, so that a fling never meets a blank.
      windowSize={51}
      data={forms}
      ListHeaderComponent={
        forms.length > 0 ? <Caption place="list">{`${caption} ${forms.length}개`}</Caption> : undefined
      }
      ListEmptyComponent={empty}
      renderItem={({ item }) => (
        <FormCard
          form={item}
          starred={favourites.includes(item.id)}
          stacked={largeText}
          half={grid}
          {...actions}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ pair: { gap: theme.gap.card } });
