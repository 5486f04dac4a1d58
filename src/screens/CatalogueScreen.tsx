import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Page';
import { SearchBox } from '@/components/SearchBox';
import { TabHeader } from '@/components/TabHeader';
import { FilterChips } from '@/features/catalogue/FilterChips';
import { FormList } from '@/features/catalogue/FormList';
import { useCatalogue } from '@/features/catalogue/useCatalogue';
import { useStartDocument } from '@/features/catalogue/useStartDocument';

import { useStack } from './useStack';

export function CatalogueScreen() {
  const stack = useStack();
  const {
    filter,
    setFilter,
    query,
    search,
    clearSearch,
    showAll,
    searching,
    forms,
    favourites,
    setFavourite,
  } = useCatalogue();
  const start = useStartDocument((id) => stack.navigate('Editor', { id }));

  const empty = searching ? (
    <EmptyState
      icon="search-outline"
      title="일치하는 서식이 없습니다"
      text="다른 이름이나 초성으로 찾아 보십시오."
      action={{ label: '검색어 지우기', onPress: clearSearch }}
    />
  ) : (
    <EmptyState
      icon="star-outline"
      title="즐겨찾기한 서식이 없습니다"
      text="자주 쓰는 서식의 별을 누르면 여기에 모입니다."
      action={{ label: '서식 둘러보기', onPress: showAll }}
    />
  );

  return (
    <Page>
      <TabHeader title="서류뚝딱" onSettings={() => stack.navigate('Settings')}>
        <SearchBox label="서식 검색" placeholder="이름, 초성으로 검색" value={query} onChange={search} />
      </TabHeader>
      <FilterChips chosen={filter} onChoose={setFilter} />
      <FormList
        key={filter.id}
        forms={forms}
        caption={searching ? '검색 결과' : `${filter.name} 서식`}
        favourites={favourites}
        empty={empty}
        onStart={start}
        onStar={setFavourite}
      />
    </Page>
  );
}
