import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListingRow } from './ListingRow';
import type { IconName } from '../../components/Icon';
import { PagedList } from '../../components/PagedList';
import { TradeCardsSkeleton } from '../../components/trades/TradeCard';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useSellAction } from '../../hooks/useSellAction';
import { type ListingGroup, listMyListings } from '../../services/api/generated';
import {
  getListingCountsOptions,
  listMyListingsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { zListingGroup } from '../../services/api/generated/zod.gen';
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
  const sellAction = useSellAction();
  const { data: counts } = useScreenQuery(getListingCountsOptions());
  const query = usePagedQuery({
    queryKey: listMyListingsQueryKey({ query: { group } }),
    fetchPage: (cursor, signal) => listMyListings({ query: { group, cursor }, signal }),
    // As fresh as the counts in the tabs.
    staleTime: 0,
  });
  const tabs = zListingGroup.options.map((value) => {
    const name = t(`workStatuses.${value}`);
    return { value, label: counts?.[value] ? `${name} ${formatNumber(counts[value])}` : name };
  });
  return (
    <>
      <UnderlineTabs options={tabs} value={group} onChange={onGroupChange} />
      <PagedList
        key={group}
        query={query}
        keyExtractor={(work) => work.id}
        renderItem={({ item }) => <ListingRow work={item} />}
        horizontalInset={spacing.lg}
        skeleton={<TradeCardsSkeleton />}
        errorTitle={t('listings.list.errorTitle')}
        emptyState={{
          icon: EMPTY_ICON_BY_GROUP[group],
          title: t(`listings.list.empty.${group}.title`),
          message: t(`listings.list.empty.${group}.message`),
          action: sellAction,
        }}
      />
    </>
  );
}
