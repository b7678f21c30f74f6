import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AnimatedPrice } from './AnimatedPrice';
import { BidStatusPill } from './BidStatusPill';
import { BoxedCountdown } from './BoxedCountdown';
import { TimingNote } from './TimingNote';
import { useOfferAnnouncements } from './useAuctionFeedback';
import { useOfferEvents } from './useOfferEvents';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WorkDetail } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

function getPriceLabel({ highestOffer, status }: WorkDetail): string {
  if (highestOffer === null) {
    return t('auctions.startingPrice');
  }
  return t(status === 'active' ? 'auctions.highestOffer' : 'auctions.winningOffer');
}

/** The starting price, or the increment while the large price is the starting price. */
function getPriceDetail({ highestOffer, startPrice, minIncrement }: WorkDetail): string {
  if (highestOffer !== null && startPrice !== null) {
    return t('auctions.startingPriceValue', { price: formatPrice(startPrice) });
  }
  return minIncrement ? t('auctions.increment', { price: formatPrice(minIncrement) }) : '';
}

export function AuctionPanel({ work }: { work: WorkDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { currentPrice, endsAt, bidStatus } = work;
  const isActive = work.status === 'active';
  const priceText = currentPrice ? formatPrice(currentPrice) : t('auctions.priceNotSet');
  useOfferEvents(work.id);
  useOfferAnnouncements(work);

  return (
    <View style={styles.panel}>
      <View style={[styles.row, styles.priceRow]}>
        <View accessible style={styles.price}>
          <AppText variant="secondary" color="onSurfaceVariant">
            {getPriceLabel(work)}
          </AppText>
          <AnimatedPrice text={priceText} />
        </View>
        {isActive && endsAt !== null && <BoxedCountdown endsAt={endsAt} />}
        {!isActive && bidStatus && <BidStatusPill status={bidStatus} />}
      </View>
      <Divider />
      <View style={[styles.row, styles.detailRow]}>
        <AppText variant="secondary" color="onSurfaceVariant">
          {getPriceDetail(work)}
        </AppText>
        <Touchable
          role="link"
          accessibilityHint={t('auctions.history.title')}
          onPress={() => navigation.push('OfferHistory', { workId: work.id })}
          style={styles.historyLink}
        >
          <AppText variant="secondary" weight="semiBold" color="primary">
            {t('common.offerCount', { count: work.bidCount })}
          </AppText>
          <Icon name="chevron-forward" size={16} color="primary" />
        </Touchable>
      </View>
      {endsAt !== null && <TimingNote endsAt={endsAt} isActive={isActive} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: { padding: 14, borderRadius: radii.card, backgroundColor: colors.priceTint },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  priceRow: { gap: spacing.sm, paddingBottom: spacing.md },
  price: { flexGrow: 2, flexShrink: 1 },
  // Offsets the empty part of the history link's touch target.
  detailRow: { columnGap: spacing.sm, marginBottom: -spacing.sm },
  historyLink: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
