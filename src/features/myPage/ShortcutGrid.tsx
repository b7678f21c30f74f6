import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsNarrowScreen } from './useIsNarrowScreen';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconCircle, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBadgeCounts } from '../../hooks/useBadgeCounts';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getActivitySummaryOptions } from '../../services/api/generated/@tanstack/react-query.gen';

// Scaled with the font, so that very large text gets one column.
const MINIMUM_TILE_WIDTH = 120;

interface ShortcutProps {
  routeName: 'Transactions' | 'MyOffers' | 'Following' | 'SavedWorks';
  icon: IconName;
  label: string;
  detail: string | undefined;
}

function Shortcut({ routeName, icon, label, detail }: ShortcutProps): ReactElement {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const isIconInline = !useIsNarrowScreen();
  return (
    <Touchable
      onPress={() => navigation.navigate(routeName)}
      style={[styles.tile, { minWidth: MINIMUM_TILE_WIDTH * Math.min(fontScale, 2) }]}
    >
      <Card style={[styles.card, isIconInline && styles.inlineCard]}>
        <IconCircle name={icon} size={38} />
        <View style={styles.text}>
          <AppText weight="semiBold">{label}</AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {detail ?? '–'}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

export function ShortcutGrid(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'myPage.shortcuts' });
  const { pendingRequestCount } = useBadgeCounts();
  const { data: summary } = useScreenQuery(getActivitySummaryOptions());
  return (
    <View style={styles.grid}>
      <Shortcut
        routeName="Transactions"
        icon="receipt-outline"
        label={t('transactions')}
        detail={
          pendingRequestCount > 0
            ? t('pendingRequests', { count: pendingRequestCount })
            : t('transactionsDetail')
        }
      />
      <Shortcut
        routeName="MyOffers"
        icon="hammer-outline"
        label={t('offers')}
        detail={
          summary?.leadingAuctionCount
            ? t('leadingAuctions', { count: summary.leadingAuctionCount })
            : t('offersDetail')
        }
      />
      <Shortcut
        routeName="Following"
        icon="people-outline"
        label={t('following')}
        detail={summary && t('artistCount', { count: summary.followedArtistCount })}
      />
      <Shortcut
        routeName="SavedWorks"
        icon="heart-outline"
        label={t('saved')}
        detail={summary && t('workCount', { count: summary.savedWorkCount })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: 10, paddingVertical: spacing.md },
  inlineCard: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  text: { flexShrink: 1 },
});
