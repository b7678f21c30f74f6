import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuctionSummary } from './AuctionSummary';
import { useOfferEvents } from './useOfferEvents';
import { useOfferHistory } from './useOfferLists';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import type { OfferHistoryItem } from '../../services/api/generated';
import { getWorkOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice, joinDetails } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';

interface OfferRowProps {
  offer: OfferHistoryItem;
  isHighest: boolean;
}

function OfferRow({ offer, isHighest }: OfferRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const maskedName = offer.maskedBidderName ?? t('common.hiddenUser');
  const time = formatDate(offer.createdAt, 'dateTime');
  return (
    <View accessible style={[styles.row, isHighest && styles.highestRow]}>
      <View style={styles.bidder}>
        <AppText weight="semiBold" color={offer.isOwnOffer ? 'primary' : 'onSurface'}>
          {offer.isOwnOffer ? t('auctions.history.ownName') : maskedName}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {joinDetails(time, offer.isAutomatic && t('auctions.history.automatic'))}
        </AppText>
      </View>
      <View style={styles.amount}>
        <AppText variant={isHighest ? 'heading' : 'button'} color={isHighest ? 'price' : undefined}>
          {formatPrice(offer.amount)}
        </AppText>
        {isHighest && (
          <AppText variant="caption" color="price">
            {t('auctions.highestOffer')}
          </AppText>
        )}
      </View>
    </View>
  );
}

function OfferRowsSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      {Array.from({ length: 6 }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonLines lineCount={2} />
          <SkeletonBlock width={84} height={16} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function OfferHistoryList({ workId }: { workId: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: work, isError } = useScreenQuery(getWorkOptions({ path: { id: workId } }));
  useOfferEvents(workId);
  const header = work && (
    <View style={styles.header}>
      <AuctionSummary work={work} />
    </View>
  );
  return (
    <PagedList
      query={useOfferHistory(workId)}
      header={isError ? undefined : header}
      keyExtractor={(offer) => offer.id}
      renderItem={({ item, index }) => <OfferRow offer={item} isHighest={index === 0} />}
      ItemSeparatorComponent={Divider}
      skeleton={<OfferRowsSkeleton />}
      errorTitle={t('auctions.history.errorTitle')}
      emptyState={{
        icon: 'hammer-outline',
        title: t('auctions.history.emptyTitle'),
        message: t('auctions.history.emptyMessage'),
        action: {
          label: t('auctions.history.viewWork'),
          onPress: () => navigation.popTo('WorkDetail', { workId }),
        },
      }}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { padding: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highestRow: { backgroundColor: colors.priceTint },
  bidder: { flexShrink: 1 },
  amount: { alignItems: 'flex-end', marginLeft: 'auto' },
}));
