import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Thumbnail } from '../../components/RemoteImage';
import { spacing } from '../../constants/theme';
import { useCountdown } from '../../hooks/useCountdown';
import type { WorkSummary } from '../../services/api/generated';
import { formatPrice, joinDetails } from '../../utils/format';
import { formatCountdown } from '../../utils/formatTime';

function PriceAndTime({ work, endsAt }: { work: WorkSummary; endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const timeText = useCountdown(endsAt, (seconds) =>
    work.status === 'active' && seconds > 0
      ? t('auctions.endsIn', { time: formatCountdown(seconds) })
      : t('workStatuses.ended'),
  );
  const priceKey = work.bidCount > 0 ? 'auctions.highestValue' : 'auctions.startingPriceValue';
  const priceText = work.currentPrice && t(priceKey, { price: formatPrice(work.currentPrice) });
  return (
    <AppText variant="secondary" color="onSurfaceVariant" style={styles.digits}>
      {joinDetails(priceText, timeText)}
    </AppText>
  );
}

export function AuctionSummary({ work }: { work: WorkSummary }): ReactElement {
  return (
    <View style={styles.summary}>
      <Thumbnail image={work.cover} size={56} />
      <View style={styles.text}>
        <AppText weight="semiBold" numberOfLines={2}>
          {work.title}
        </AppText>
        {work.endsAt !== null && <PriceAndTime work={work} endsAt={work.endsAt} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
