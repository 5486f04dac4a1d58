import { EmptyState } from '@/components/EmptyState';

import type { Catalogue } from './useCatalogue';

type Props = Pick<Catalogue, 'filter' | 'searching' | 'foundInAll' | 'dropFilter' | 'clearSearch'>;

export function NoForms({ filter, searching, foundInAll, dropFilter, clearSearch }: Props) {
  if (!searching) {
    return (
      <EmptyState
        icon="star-outline"
        title="즐겨찾기한 서식이 없습니다"
        text="자주 쓰는 서식의 별을 누르면 여기에 모입니다."
        action={{ label: '서식 둘러보기', onPress: dropFilter }}
      />
    );
  }
  if (foundInAll > 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={`‘${filter.name}’에는 일치하는 서식이 없습니다`}
        text={`전체 서식에는 ${foundInAll}개가 있습니다.`}
        action={{ label: '전체에서 찾기', onPress: dropFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title="일치하는 서식이 없습니다"
      text="다른 이름이나 초성으로 찾아 보십시오."
      action={{ label: '검색어 지우기', onPress: clearSearch }}
    />
  );
}
