import { useDeferredValue, useMemo, useState } from 'react';

import { searchForms } from '@/lib/search/searchForms';
import { useOnWipe } from '@/shell/useOnWipe';
import { categories, featuredFirst, formSummaries } from '@/templates/catalogue';

import { useFavourites } from './useFavourites';

const ALL = { id: 'all', name: '전체' };
const FAVOURITES = { id: 'favourites', name: '즐겨찾기' };

export const FILTERS = [ALL, FAVOURITES, ...categories];

export type Filter = (typeof FILTERS)[number];

function formsUnder(filter: Filter, favourites: readonly string[]) {
  if (filter === ALL) return featuredFirst;
  if (filter === FAVOURITES) return featuredFirst.filter(({ id }) => favourites.includes(id));
  return formSummaries.filter(({ categoryId }) => categoryId === filter.id);
}

export type Catalogue = ReturnType<typeof useCatalogue>;

/** Each new `showAllAt` takes away the search and the chip. */
export function useCatalogue(showAllAt?: number) {
  const [filter, setFilter] = useState(ALL);
  const [query, setQuery] = useState('');
  const { favourites, setFavourite } = useFavourites();
  // The letter appears first and the list follows.
  const searched = useDeferredValue(query);
  const searching = searched.trim() !== '';
  const { forms, foundInAll } = useMemo(() => {
    const listed = formsUnder(filter, favourites);
    if (!searching) return { forms: listed, foundInAll: featuredFirst.length };
    const found = searchForms(featuredFirst, searched);
    return { forms: found.filter((form) => listed.includes(form)), foundInAll: found.length };
  }, [filter, favourites, searching, searched]);

  function showAll() {
    setFilter(ALL);
    setQuery('');
  }
  useOnWipe(showAll);
  const [lastShownAll, setLastShownAll] = useState(showAllAt);
  if (showAllAt && showAllAt !== lastShownAll) {
    setLastShownAll(showAllAt);
    showAll();
  }

  return {
    filter,
    setFilter,
    query,
    /** A search starts over all forms, so that a chip chosen earlier never hides the one being looked for. */
    search(text: string) {
      if (query === '') setFilter(ALL);
      setQuery(text);
    },
    clearSearch: () => setQuery(''),
    dropFilter: () => setFilter(ALL),
    searching,
    forms,
    foundInAll,
    /** Changes when other forms are asked for, and not when a star does. */
    request: `${lastShownAll} ${searched}`,
    favourites,
    setFavourite,
  };
}
