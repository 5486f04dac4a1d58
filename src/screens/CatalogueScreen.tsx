import { type RouteProp, useIsFocused, useRoute } from '@react-navigation/native';

import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchBox } from '@/components/SearchBox';
import { TabHeader } from '@/components/TabHeader';
import { FilterChips } from '@/features/catalogue/FilterChips';
import { FormList } from '@/features/catalogue/FormList';
import { NoForms } from '@/features/catalogue/NoForms';
import { ResumeButton } from '@/features/catalogue/ResumeButton';
import { useCatalogue } from '@/features/catalogue/useCatalogue';
import { useStartDocument } from '@/features/catalogue/useStartDocument';
import type { TabRoutes } from '@/types/routes';

import { useStack } from './useStack';

function Resume({ onOpen }: { onOpen(id: string): void }) {
  // Under an editor it would read the list again after each save.
  return useIsFocused() && <ResumeButton onOpen={onOpen} />;
}

export function CatalogueScreen() {
  const stack = useStack();
  const catalogue = useCatalogue(useRoute<RouteProp<TabRoutes, 'Catalogue'>>().params?.showAllAt);
  // The list gets nothing that holds the box's text, or it would be redrawn before each letter could show.
  const { filter, searching, foundInAll, dropFilter, clearSearch } = catalogue;
  const open = (id: string) => stack.navigate('Editor', { id });
  const start = useStartDocument(open);

  return (
    <ScreenFrame>
      <TabHeader
        title="서류뚝딱"
        aside={<Resume onOpen={open} />}
        onSettings={() => stack.navigate('Settings')}
      >
        <SearchBox
          label="서식 검색"
          placeholder="이름, 초성으로 검색"
          value={catalogue.query}
          onChange={catalogue.search}
        />
      </TabHeader>
      <FilterChips chosen={filter} onChoose={catalogue.setFilter} />
      <FormList
        key={filter.id}
        forms={catalogue.forms}
        request={catalogue.request}
        caption={searching ? '검색 결과' : `${filter.name} 서식`}
        favourites={catalogue.favourites}
        empty={<NoForms {...{ filter, searching, foundInAll, dropFilter, clearSearch }} />}
        onStart={start}
        onSample={(templateId) => stack.navigate('Sample', { templateId })}
        onStar={catalogue.setFavourite}
      />
    </ScreenFrame>
  );
}
