import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListingRow } from './ListingRow';
import type { IconName } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import type { StateViewProps } from '../../components/states/StateView';
import { TradeCardsSkeleton } from '../../components/trades/TradeCard';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { SearchField } from '../../components/works/SearchField';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useRealtimeEvent } from '../../hooks/useRealtime';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useSearchText } from '../../hooks/useSearchText';
import { useSellAction } from '../../hooks/useSellAction';
import { type ListingGroup, listMyListings } from '../../services/api/generated';
import {
  getListingCountsOptions,
  listMyListingsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { zListingGroup } from '../../services/api/generated/zod.gen';
import { invalidateTags } from '../../services/query/invalidation';
import { formatNumber } from '../../utils/format';

const EMPTY_ICON_BY_GROUP: Record<ListingGroup, IconName> = {
  draft: 'create-outline',
  active: 'color-palette-outline',
  sold: 'checkmark-circle-outline',
  ended: 'archive-outline',
};

interface ListingListProps {
  group: ListingGroup;
  onGroupChange(group: ListingGroup): void;
}

export function ListingList({ group, onGroupChange }: ListingListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const queryClient = useQueryClient();
  const sellAction = useSellAction();
  const search = useSearchText();
  const filters = { group, query: search.query || undefined };
  const { data: counts } = useScreenQuery(getListingCountsOptions());
  const query = usePagedQuery({
    queryKey: listMyListingsQueryKey({ query: filters }),
    fetchPage: (cursor, signal) => listMyListings({ query: { ...filters, cursor }, signal }),
    // As fresh as the counts in the tabs.
    staleTime: 0,
  });
  useRealtimeEvent('transaction.updated', () => invalidateTags(queryClient, ['listings']));

  const tabs = zListingGroup.options.map((value) => {
    const name = t(`workStatuses.${value}`);
    // `counts` is not filtered by the search.
    const count = search.query ? undefined : counts?.[value];
    return { value, label: count ? `${name} ${formatNumber(count)}` : name };
  });
  const noListingsState: StateViewProps = {
    icon: EMPTY_ICON_BY_GROUP[group],
    title: t(`listings.list.empty.${group}.title`),
    message: t(`listings.list.empty.${group}.message`),
    action: sellAction,
  };
  const noMatchesState: StateViewProps = {
    icon: 'search-outline',
    title: t('listings.list.noMatchesTitle'),
    message: t('listings.list.noMatchesMessage'),
    action: { label: t('listings.list.showAll'), onPress: () => search.submitText('') },
  };
  return (
    <>
      <View style={styles.search}>
        <SearchField search={search} placeholder={t('listings.list.searchPlaceholder')} />
      </View>
      <UnderlineTabs options={tabs} value={group} onChange={onGroupChange} />
      <PagedList
        key={`${group}:${search.query}`}
        query={query}
        keyExtractor={(work) => work.id}
        renderItem={({ item }) => <ListingRow work={item} />}
        horizontalInset={spacing.lg}
        skeleton={<TradeCardsSkeleton />}
        errorTitle={t('listings.list.errorTitle')}
        emptyState={search.query ? noMatchesState : noListingsState}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
}));
