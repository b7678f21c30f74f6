import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCountdown } from '../../hooks/useCountdown';
import { formatCountdown } from '../../utils/formatTime';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const URGENT_SECONDS = 3600;

export function TimeTag({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isUrgent = useCountdown(endsAt, (seconds) => seconds > 0 && seconds < URGENT_SECONDS);
  const label = useCountdown(endsAt, (seconds) =>
    seconds > 0 ? formatCountdown(seconds) : t('workStatuses.ended'),
  );
  return (
    <View style={[styles.tag, isUrgent && styles.urgent]}>
      <Icon name="time-outline" size={13} color="onOverlay" />
      <AppText variant="caption" weight="semiBold" color="onOverlay" style={styles.digits}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.overlay,
  },
  urgent: { backgroundColor: colors.urgentTag },
  digits: { fontVariant: ['tabular-nums'] },
}));
