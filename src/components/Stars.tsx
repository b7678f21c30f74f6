import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import type { UserSummary } from '../services/api/generated';
import { formatNumber, joinDetails } from '../utils/format';

export const STAR_VALUES = [1, 2, 3, 4, 5];

export function StarRow({ stars }: { stars: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.starCount', { count: stars })}
      style={styles.row}
    >
      {STAR_VALUES.map((value) => (
        <Icon key={value} name="star" size={15} color={value <= stars ? 'star' : 'outline'} />
      ))}
    </View>
  );
}

interface RatingLineProps {
  user: Pick<UserSummary, 'ratingAvg' | 'ratingCount'>;
  detail?: string | null;
}

/** "★ 4.9 (38) · detail". An unrated user shows the detail alone. */
export function RatingLine({
  user: { ratingAvg, ratingCount },
  detail,
}: RatingLineProps): ReactElement {
  const rating = ratingAvg !== null && `${ratingAvg.toFixed(1)} (${formatNumber(ratingCount)})`;
  return (
    <View style={styles.row}>
      {rating && <Icon name="star" size={14} color="star" />}
      <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
        {joinDetails(rating, detail)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  text: { flexShrink: 1 },
});
