import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BidStatusPill } from './BidStatusPill';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Thumbnail } from '../../components/RemoteImage';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { Touchable } from '../../components/Touchable';
import { TimeTag } from '../../components/works/TimeTag';
import { radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useWorkSubscription } from '../../hooks/useRealtime';
import type { MyOfferItem } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

const THUMBNAIL_SIZE = 64;

function getOfferDetail(item: MyOfferItem): string {
  if (item.maximumAmount !== null) {
    return t('auctions.maximum.value', { price: formatPrice(item.maximumAmount) });
  }
  if (item.offerAmount !== item.currentPrice) {
    return t('auctions.myOffers.ownOffer', { price: formatPrice(item.offerAmount) });
  }
  return t('common.offerCount', { count: item.bidCount });
}

/** Without the subscription, an outbid viewer would miss later offers and their extensions. */
function SubscribedTimeTag({ workId, endsAt }: { workId: string; endsAt: string }): ReactElement {
  useWorkSubscription(workId);
  return <TimeTag endsAt={endsAt} />;
}

export function MyOfferRow({ item }: { item: MyOfferItem }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Touchable role="link" onPress={() => navigation.push('WorkDetail', { workId: item.id })}>
      <Card style={styles.card}>
        <View style={styles.statusRow}>
          <BidStatusPill status={item.bidStatus} />
          {item.status === 'active' && item.endsAt !== null ? (
            <SubscribedTimeTag workId={item.id} endsAt={item.endsAt} />
          ) : (
            <AppText variant="secondary" color="onSurfaceVariant">
              {t(`workStatuses.${item.status}`)}
            </AppText>
          )}
        </View>
        <View style={styles.workRow}>
          <Thumbnail image={item.cover} size={THUMBNAIL_SIZE} />
          <View style={styles.text}>
            <AppText weight="semiBold" numberOfLines={2}>
              {item.title}
            </AppText>
            <AppText variant="heading" color={item.bidStatus === 'lost' ? 'onSurface' : 'price'}>
              {formatPrice(item.currentPrice ?? item.offerAmount)}
            </AppText>
            <AppText variant="secondary" color="onSurfaceVariant">
              {getOfferDetail(item)}
            </AppText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

export function MyOfferRowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.statusRow}>
            <SkeletonBlock width={96} height={24} radius={radii.chip} />
            <SkeletonBlock width={72} height={24} radius={radii.chip} />
          </View>
          <View style={[styles.workRow, styles.skeletonWorkRow]}>
            <SkeletonBlock width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />
            <SkeletonLines />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md, padding: spacing.md },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  workRow: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
  skeleton: { paddingHorizontal: spacing.lg },
  skeletonWorkRow: { alignItems: 'center' },
});
