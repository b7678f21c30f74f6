import { type ReactElement, useState } from 'react';

import { Screen } from '../components/layout/Screen';
import { MatchingArtists } from '../features/artists/MatchingArtists';
import { ExploreHeader } from '../features/explore/ExploreHeader';
import type { Filters } from '../features/explore/filters';
import { FilterSheet } from '../features/explore/FilterSheet';
import { ResultsToolbar } from '../features/explore/ResultsToolbar';
import { SearchHistory } from '../features/explore/SearchHistory';
import { SearchResults } from '../features/explore/SearchResults';
import { useSearchInput } from '../features/explore/useSearchInput';
import { useBackButton } from '../hooks/useBackButton';
import type { TabParams, TabScreenProps } from '../navigation/types';
import { zListWorksQuery } from '../services/api/generated/zod.gen';

// A deep link's query string can hold any value.
const initialSearchSchema = zListWorksQuery
  .pick({ category: true, saleType: true, sort: true })
  .catch({ sort: 'newest' });

function ExploreContent({ params }: { params: TabParams['Explore'] }): ReactElement {
  const { sort: initialSort, ...initialFilters } = initialSearchSchema.parse(params);
  const [filters, setFilters] = useState<Filters>(initialFilters);
  const [sort, setSort] = useState(initialSort);
  const [isFilterSheetVisible, setIsFilterSheetVisible] = useState(false);
  const searchInput = useSearchInput(params?.focusSearch === true);
  const { query, isHistoryVisible, submitText } = searchInput;
  useBackButton(isHistoryVisible, () => submitText(''));

  function clearSearch(): void {
    setFilters({});
    submitText('');
  }

  return (
    <Screen
      header={
        <ExploreHeader
          searchInput={searchInput}
          filters={filters}
          onFiltersChange={setFilters}
          onFilterButtonPress={() => setIsFilterSheetVisible(true)}
        />
      }
    >
      {isHistoryVisible ? (
        <SearchHistory onSelectQuery={submitText} />
      ) : (
        <SearchResults
          search={{ ...filters, sort, query: query || undefined }}
          onClear={clearSearch}
        >
          {query !== '' && <MatchingArtists query={query} />}
          <ResultsToolbar filters={filters} sort={sort} onSortChange={setSort} />
        </SearchResults>
      )}
      <FilterSheet
        filters={filters}
        isVisible={isFilterSheetVisible}
        onApply={setFilters}
        onClose={() => setIsFilterSheetVisible(false)}
      />
    </Screen>
  );
}

/** New route parameters start a new search. A tab press has none and keeps the current one. */
export function ExploreScreen({ route: { params } }: TabScreenProps<'Explore'>): ReactElement {
  const [search, setSearch] = useState({ key: 0, params });
  if (params && params !== search.params) {
    setSearch({ key: search.key + 1, params });
  }
  return <ExploreContent key={search.key} params={search.params} />;
}
