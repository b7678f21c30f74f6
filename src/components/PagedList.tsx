import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Button } from './Button';
import { useBottomInset } from './layout/useBottomInset';
import { QueryFallback } from './states/QueryView';
import { StateView, type StateViewProps } from './states/StateView';
import { spacing } from '../constants/theme';
import { loadNextPage, type PagedQuery } from '../hooks/usePagedQuery';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

export interface PagedListProps<Item> extends Omit<FlashListProps<Item>, 'data'> {
  query: PagedQuery<Item>;
  skeleton: ReactNode;
  emptyState: StateViewProps;
  errorTitle?: string;
  /** Replaces `query.refetch` as the action of the error state. */
  onRetry?(): void;
  /** Scrolls with the list and is shown in every state. */
  header?: ReactElement;
  /** Pads the items but not the header. */
  horizontalInset?: number;
  ref?: Ref<FlashListRef<Item>>;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && <ActivityIndicator aria-label={t('states.loading')} />}
      {query.isFetchNextPageError && !query.isFetching && (
        <Button
          variant="tinted"
          size="small"
          label={t('states.retryNextPage')}
          onPress={() => loadNextPage(query)}
        />
      )}
    </View>
  );
}

/** A virtualized list with paging, pull to refresh and every loading, empty and error state. */
export function PagedList<Item>({
  query,
  skeleton,
  emptyState,
  errorTitle,
  onRetry,
  header,
  horizontalInset = 0,
  ...listProps
}: PagedListProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomInset();
  const fullWidthStyle = { marginHorizontal: -horizontalInset };
  // One FlashList renders every state: remounting the header would cancel a press on it.
  return (
    <FlashList
      data={query.data}
      refreshControl={refreshControl}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={() => loadNextPage(query)}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ flexGrow: 1, paddingHorizontal: horizontalInset, paddingBottom }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={fullWidthStyle}
      ListEmptyComponent={
        <View style={[styles.emptyContent, fullWidthStyle]}>
          {query.data ? (
            <StateView {...emptyState} />
          ) : (
            <QueryFallback {...{ query, skeleton, errorTitle, onRetry }} />
          )}
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1 },
  footer: { alignItems: 'center', paddingVertical: spacing.sm },
});
