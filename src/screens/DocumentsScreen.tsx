import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption } from '@/components/Caption';
import { Narrower } from '@/components/lineWidth';
import { Page } from '@/components/Page';
import { SearchBox } from '@/components/SearchBox';
import { TabHeader } from '@/components/TabHeader';
import { tabListProps } from '@/components/tabListProps';
import { useLargeText, useWideScreen } from '@/components/useLayout';
import { DocumentCard } from '@/features/documents/DocumentCard';
import { NoDocuments } from '@/features/documents/NoDocuments';
import { SelectedDocument } from '@/features/documents/SelectedDocument';
import { useDocumentActions } from '@/features/documents/useDocumentActions';
import { useDocumentList } from '@/features/documents/useDocumentList';
import { theme } from '@/theme/theme';

import { useStack } from './useStack';
import { useTabsInSight } from './useTabsInSight';

const SIDEBAR = 360;

export function DocumentsScreen() {
  const stack = useStack();
  const [wide, largeText, visible] = [useWideScreen(), useLargeText(), useIsFocused()];
  const { query, search, listing, reload, loadMore } = useDocumentList(useTabsInSight());
  const open = (id: string) => stack.navigate('Editor', { id });
  const actions = useDocumentActions(open);
  const [chosenId, setChosenId] = useState<string>();

  const rows = listing?.rows ?? [];
  const selected = wide ? (rows.find(({ id }) => id === chosenId) ?? rows[0]) : undefined;
  const { width } = useWindowDimensions();
  const pagesWidth = largeText ? width / 2 : width - SIDEBAR;

  return (
    <Page>
      <View style={styles.split}>
        <View style={selected && !largeText ? styles.sidebar : styles.whole}>
          <TabHeader title="내 서류" onSettings={() => stack.navigate('Settings')}>
            <SearchBox label="서류 검색" placeholder="제목, 내용으로 검색" value={query} onChange={search} />
          </TabHeader>
          <Narrower by={selected ? pagesWidth : 0}>
            <FlatList
              {...tabListProps}
              style={styles.list}
              data={rows}
              initialNumToRender={6}
              onEndReached={loadMore}
              onEndReachedThreshold={2}
              ListHeaderComponent={
                rows.length > 0 ? <Caption place="list">최근에 고친 순</Caption> : undefined
              }
              ListEmptyComponent={
                <NoDocuments
                  listing={listing}
                  onRetry={reload}
                  onClearSearch={() => search('')}
                  onBrowse={() => stack.navigate('Tabs', { screen: 'Catalogue' })}
                />
              }
              renderItem={({ item }) => (
                <DocumentCard
                  document={item}
                  selected={selected && item === selected}
                  actions={actions}
                  onPress={wide ? setChosenId : open}
                />
              )}
            />
          </Narrower>
        </View>
        {selected && visible && (
          <SelectedDocument
            document={selected}
            onOpen={open}
            onPreview={(id) => stack.navigate('Preview', { id })}
          />
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  sidebar: { width: SIDEBAR },
  list: { marginTop: theme.gap.snug },
});
