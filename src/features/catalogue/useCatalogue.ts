import { useDeferredValue, useState } from 'react';

import { searchForms } from '@/lib/search/searchForms';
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

export function useCatalogue() {
  const [filter, setFilter] = useState(ALL);
  const [query, setQuery] = useState('');
  const { favourites, setFavourite } = useFavourites();
  // The letter appears first and the list follows.
  const searched = useDeferredValue(query);
  const searching = searched.trim() !== '';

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
    showAll: () => setFilter(ALL),
    searching,
    forms: searchForms(formsUnder(filter, favourites), searched),
    favourites,
    setFavourite,
  };
}
