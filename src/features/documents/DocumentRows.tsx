import { FlatList } from 'react-native';

import { Caption } from '@/components/Caption';
import { tabListProps } from '@/components/tabListProps';
import type { DocumentSummary } from '@/types/document';

import { headingOf } from './describeDocument';
import { DocumentCard } from './DocumentCard';
import { ListSummary } from './ListSummary';
import { ListFailure, NoDocuments } from './NoDocuments';
import { StaleNotice } from './StaleNotice';
import { type DocumentList, isSearching } from './useDocumentList';
import type { Selection } from './useSelection';
import { useTally } from './useTally';

type Props = {
  list: DocumentList;
  selection: Selection;
  /** Only in the split view. */
  shownId?: string;
  onPress(document: DocumentSummary): void;
  onMenu(document: DocumentSummary): void;
  onBrowse(): void;
};

export function DocumentRows({ list, selection, shownId, onPress, onMenu, onBrowse }: Props) {
  const { rows, loadedFilter, live } = list;
  const tally = useTally(list);
  const searching = loadedFilter !== undefined && isSearching(loadedFilter);

  function renderRow({ item, index }: { item: DocumentSummary; index: number }) {
    const heading = headingOf(item, searching);
    const above = rows[index - 1];
    return (
      <>
        {(!above || headingOf(above, searching) !== heading) && <Caption place="list">{heading}</Caption>}
        <DocumentCard
          document={item}
          underItsMonth={!searching}
          shown={shownId === undefined ? undefined : item.id === shownId}
          ticked={selection.active ? selection.ids.has(item.id) : undefined}
          onPress={selection.active ? selection.toggle : onPress}
          onMenu={onMenu}
        />
      </>
    );
  }

  return (
    <FlatList
      {...tabListProps}
      // New results start at the best match, and only those in sight are drawn at first.
      key={JSON.stringify(loadedFilter)}
      data={rows}
      initialNumToRender={7}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}
      ListHeaderComponent={
        <>
          <StaleNotice live={live} />
          {loadedFilter && rows.length > 0 && <ListSummary filter={loadedFilter} tally={tally} />}
        </>
      }
      ListEmptyComponent={<NoDocuments list={list} onBrowse={onBrowse} />}
      ListFooterComponent={list.failed ? <ListFailure onRetry={list.reload} /> : undefined}
      renderItem={renderRow}
    />
  );
}
