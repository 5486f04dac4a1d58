import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LineWidthInset } from '@/components/lineWidth';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchBox } from '@/components/SearchBox';
import { TabHeader } from '@/components/TabHeader';
import { useLargeText, useWideScreen } from '@/components/useLayout';
import { BillingBar } from '@/features/documents/BillingBar';
import { DocumentRows } from '@/features/documents/DocumentRows';
import { FilterBar } from '@/features/documents/FilterBar';
import { SelectedDocument } from '@/features/documents/SelectedDocument';
import { SelectionBar } from '@/features/documents/SelectionBar';
import { hasChoices, isSearching, useDocumentList } from '@/features/documents/useDocumentList';
import { useDocumentMenu } from '@/features/documents/useDocumentMenu';
import { useSelection } from '@/features/documents/useSelection';
import { useShownDocument } from '@/features/documents/useShownDocument';
import type { DocumentSummary } from '@/types/document';

import { useStack } from './useStack';
import { useTabsVisible } from './useTabsVisible';

const SIDEBAR = 360;

export function DocumentsScreen() {
  const stack = useStack();
  const wide = useWideScreen();
  const largeText = useLargeText();
  const visible = useIsFocused();
  const list = useDocumentList(useTabsVisible());
  const selection = useSelection(list.filter, visible);
  const { shown, choose, search } = useShownDocument(list, wide);
  const open = (id: string) => stack.navigate('Editor', { id });
  const openRow = ({ id }: DocumentSummary) => open(id);
  const openMenu = useDocumentMenu(open);

  const { width } = useWindowDimensions();
  const pagesWidth = largeText ? width / 2 : width - SIDEBAR;
  const { rows, loadedFilter } = list;
  const hasDocuments =
    rows.length > 0 || (loadedFilter && (isSearching(loadedFilter) || hasChoices(loadedFilter)));
  // A search that finds nothing must not move the box that is being typed in.
  const split = wide && hasDocuments;

  return (
    <ScreenFrame>
      <View style={styles.split}>
        <View style={split && !largeText ? styles.sidebar : styles.whole}>
          <TabHeader title="내 서류" onSettings={() => stack.navigate('Settings')}>
            <SearchBox
              label="서류 검색"
              placeholder="제목, 거래처, 날짜, 초성"
              value={list.filter.text}
              onChange={search}
              onFocus={list.prepareSearch}
            />
          </TabHeader>
          <LineWidthInset by={split ? pagesWidth : 0}>
            {(hasDocuments || hasChoices(list.filter)) && <FilterBar list={list} selection={selection} />}
            {selection.active && <SelectionBar selection={selection} />}
            <DocumentRows
              list={list}
              selection={selection}
              shownId={shown?.id}
              onPress={wide ? choose : openRow}
              onMenu={openMenu}
              onBrowse={() => stack.navigate('Tabs', { screen: 'Catalogue' })}
            />
            {selection.active && <BillingBar rows={rows} selection={selection} onOpen={open} />}
          </LineWidthInset>
        </View>
        {split && !shown && <View style={styles.whole} />}
        {shown && visible && (
          <SelectedDocument
            document={shown}
            onOpen={open}
            onPreview={(id) => stack.navigate('Preview', { id })}
          />
        )}
      </View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  split: { flex: 1, flexDirection: 'row' },
  whole: { flex: 1 },
  sidebar: { width: SIDEBAR },
});
