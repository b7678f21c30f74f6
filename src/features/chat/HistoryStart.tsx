import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from '../../components/Button';
import { SafetyNotice } from '../../components/trades/SafetyNotice';
import { CONTROL_HEIGHT, spacing } from '../../constants/theme';
import { loadNextPage, type PagedQuery } from '../../hooks/usePagedQuery';

export function ChatSafetyNotice(): ReactElement {
  const { t } = useTranslation();
  return <SafetyNotice message={t('chat.safetyNotice')} style={styles.notice} />;
}

/** Shown above the oldest loaded message: the state of the next page, or the safety notice. */
export function HistoryStart({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  if (!(query.hasNextPage || query.isLoading || query.isLoadingError)) {
    return <ChatSafetyNotice />;
  }
  return (
    <View style={styles.paging}>
      {query.isFetching && <ActivityIndicator aria-label={t('states.loading')} />}
      {query.isError && !query.isFetching && (
        <Button
          variant="tinted"
          size="small"
          label={t('states.retryNextPage')}
          onPress={() => (query.hasNextPage ? loadNextPage(query) : query.refetch())}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
  paging: { minHeight: CONTROL_HEIGHT, alignItems: 'center', justifyContent: 'center' },
});
