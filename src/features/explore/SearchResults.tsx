import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWorkSearch } from '../../components/works/useWorkSearch';
import { WorkGrid } from '../../components/works/WorkGrid';
import type { ListWorksData } from '../../services/api/generated';

interface SearchResultsProps extends PropsWithChildren {
  search: NonNullable<ListWorksData['query']>;
  onClear(): void;
}

/** `children` scroll above the grid. */
export function SearchResults({ search, onClear, children }: SearchResultsProps): ReactElement {
  const { t } = useTranslation();
  const works = useWorkSearch(search);
  return (
    <WorkGrid
      // Remounting starts each search at the top, even one whose results are cached.
      key={JSON.stringify(search)}
      query={works}
      header={<>{children}</>}
      emptyState={{
        icon: 'images-outline',
        title: t('explore.emptyTitle'),
        message: t(search.query ? 'explore.emptySearchMessage' : 'explore.emptyMessage'),
        action: { label: t('explore.clearFilters'), onPress: onClear },
      }}
    />
  );
}
