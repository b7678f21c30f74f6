import { useQueries } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { RecentSearches } from './RecentSearches';
import { StateView } from '../../components/states/StateView';
import { WorkSection } from '../../components/works/WorkSection';
import { storageKeys } from '../../constants/storageKeys';
import { spacing } from '../../constants/theme';
import { useRecentValues } from '../../hooks/useRecentValues';
import { getErrorStatus } from '../../services/api/errors';
import type { WorkSummary } from '../../services/api/generated';
import { getWorkOptions } from '../../services/api/generated/@tanstack/react-query.gen';

/** Omits the works that have been withdrawn or hidden since they were viewed. */
function useAvailableWorks(workIds: string[] = []): WorkSummary[] {
  const results = useQueries({ queries: workIds.map((id) => getWorkOptions({ path: { id } })) });
  return results.flatMap(({ data, error }) => (data && getErrorStatus(error) !== 404 ? data : []));
}

export function SearchHistory({
  onSelectQuery,
}: {
  onSelectQuery(query: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const queries = useRecentValues(storageKeys.recentSearches);
  const workIds = useRecentValues(storageKeys.recentlyViewedWorks);
  const works = useAvailableWorks(workIds.values);
  if (!queries.values || !workIds.values) {
    return null;
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      {queries.values.length > 0 && (
        <RecentSearches
          queries={queries.values}
          onSelect={onSelectQuery}
          onChange={queries.replaceValues}
        />
      )}
      <WorkSection
        title={t('explore.recentlyViewed')}
        works={works}
        actionLabel={t('explore.clearHistory')}
        onActionPress={() => workIds.replaceValues([])}
      />
      {queries.values.length === 0 && works.length === 0 && (
        <StateView
          icon="search-outline"
          title={t('explore.searchHintTitle')}
          message={t('explore.searchHintMessage')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingVertical: spacing.md } });
