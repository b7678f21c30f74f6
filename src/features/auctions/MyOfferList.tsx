import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MyOfferRow, MyOfferRowsSkeleton } from './MyOfferRow';
import { useMyOffers } from './useOfferLists';
import { Chip, ChipRow } from '../../components/Chip';
import { PagedList } from '../../components/PagedList';
import type { StateViewProps } from '../../components/states/StateView';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { BidStatus } from '../../services/api/generated';
import { zBidStatus } from '../../services/api/generated/zod.gen';

const STATUS_FILTERS = [undefined, ...zBidStatus.options];

export function MyOfferList(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const [selectedStatus, setSelectedStatus] = useState<BidStatus>();

  const noOffersState: StateViewProps = {
    icon: 'hammer-outline',
    title: t('auctions.myOffers.emptyTitle'),
    message: t('auctions.myOffers.emptyMessage'),
    action: {
      label: t('auctions.myOffers.exploreAuctions'),
      onPress: () =>
        navigation.popTo('Tabs', {
          screen: 'Explore',
          params: { saleType: 'auction', sort: 'endingSoon' },
        }),
    },
  };
  const noMatchesState: StateViewProps = {
    icon: 'funnel-outline',
    title: t('auctions.myOffers.filteredEmptyTitle'),
    message: t('auctions.myOffers.filteredEmptyMessage'),
    action: { label: t('auctions.myOffers.showAll'), onPress: () => setSelectedStatus(undefined) },
  };

  return (
    <>
      <View role="radiogroup" style={styles.filters}>
        <ChipRow>
          {STATUS_FILTERS.map((status) => (
            <Chip
              key={status ?? 'all'}
              label={t(`auctions.myOffers.filters.${status ?? 'all'}`)}
              isSelected={status === selectedStatus}
              onPress={() => setSelectedStatus(status)}
            />
          ))}
        </ChipRow>
      </View>
      <PagedList
        key={selectedStatus}
        query={useMyOffers(selectedStatus)}
        horizontalInset={spacing.lg}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <MyOfferRow item={item} />}
        skeleton={<MyOfferRowsSkeleton />}
        errorTitle={t('auctions.myOffers.errorTitle')}
        emptyState={selectedStatus ? noMatchesState : noOffersState}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  filters: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
}));
