import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistProfile } from '../../services/api/generated';
import { formatNumber } from '../../utils/format';

const NO_RATING_TEXT = '–';

interface StatisticProps {
  value: string;
  label: string;
  hasStar?: boolean;
}

function Statistic({ value, label, hasStar }: StatisticProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible aria-label={`${value}, ${label}`} style={styles.statistic}>
      <View style={styles.value}>
        {hasStar && <Icon name="star" size={16} color="star" />}
        <AppText variant="heading" maxFontSizeMultiplier={1.4}>
          {value}
        </AppText>
      </View>
      <AppText variant="caption" color="onSurfaceVariant" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function ProfileStatistics({ artist }: { artist: ArtistProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Statistic
        value={formatNumber(artist.workCount)}
        label={t('artists.profile.workCountLabel', { count: artist.workCount })}
      />
      <View style={styles.divider} />
      <Statistic
        value={formatNumber(artist.followerCount)}
        label={t('artists.profile.followerCountLabel', { count: artist.followerCount })}
      />
      <View style={styles.divider} />
      <Statistic
        value={artist.ratingAvg?.toFixed(1) ?? NO_RATING_TEXT}
        label={t('artists.profile.reviewCount', { count: artist.ratingCount })}
        hasStar={artist.ratingAvg !== null}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
  },
  statistic: { flexGrow: 1, flexShrink: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  divider: { width: 1, height: spacing.xxl, backgroundColor: colors.outlineVariant },
}));
