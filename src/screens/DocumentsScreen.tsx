import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LineWidthInset } from '@/components/lineWidth';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchBox } from '@/components/SearchBox';
import { TabHeader } from '@/components/TabHeader';
import { useLargeText, useShortScreen, useWideScreen } from '@/components/useLayout';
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
import { useTabBarHidden } from './useTabBarHidden';
import { useTabsVisible } from './useTabsVisible';

const SIDEBAR = 360;

export function DocumentsScreen() {
  const stack = useStack();
  const wide = useWideScreen();
  const largeText = useLargeText();
  const visible = useIsFocused();
  const list = useDocumentList(useTabsVisible());
  const selection = useSelection(list.filter, visible);
  const short = useShortScreen();
  // With every bar on show, selecting would leave room for about one row.
  const selectsFullScreen = selection.active && (short || (largeText && !wide));
  useTabBarHidden(selectsFullScreen);
  const { bottom } = useSafeAreaInsets();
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
  const split = wide && hasDocuments && !selectsFullScreen;

  return (
    <ScreenFrame>
      <View style={[styles.split, selectsFullScreen && { paddingBottom: bottom }]}>
        <View style={split && !largeText ? styles.sidebar : styles.whole}>
          {!selectsFullScreen && (
            <TabHeader title="내 서류" onSettings={() => stack.navigate('Settings')}>
              <SearchBox
                label="서류 검색"
                placeholder="제목, 거래처, 날짜, 초성"
                value={list.filter.text}
                onChange={search}
                onFocus={list.prepareSearch}
              />
            </TabHeader>
          )}
          <LineWidthInset by={split ? pagesWidth : 0}>
            <View style={short && styles.oneLine}>
              <View style={short && styles.whole}>
                {(hasDocuments || hasChoices(list.filter)) && <FilterBar list={list} selection={selection} />}
              </View>
              {selection.active && <SelectionBar selection={selection} />}
            </View>
            <DocumentRows
              list={list}
              selection={selection}
              shownId={split ? shown?.id : undefined}
              onPress={wide ? choose : openRow}
              onMenu={openMenu}
              onBrowse={() => stack.navigate('Tabs', { screen: 'Catalogue' })}
            />
            {selection.active && (
              <BillingBar rows={rows} selection={selection} overTabBar={!selectsFullScreen} onOpen={open} />
            )}
          </LineWidthInset>
        </View>
        {split && !shown && <View style={styles.whole} />}
        {split && shown && visible && (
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
  oneLine: { flexDirection: 'row', alignItems: 'flex-end' },
  whole: { flex: 1 },
  sidebar: { width: SIDEBAR },
});
