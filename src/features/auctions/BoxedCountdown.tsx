import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useCountdown } from '../../hooks/useCountdown';
import {
  type DurationParts,
  formatDate,
  padTwoDigits,
  splitDuration,
} from '../../utils/formatTime';

const UNITS_WITH_DAYS = ['days', 'hours', 'minutes'] as const;
const UNITS_WITH_SECONDS = ['hours', 'minutes', 'seconds'] as const;

function UnitBox({ endsAt, unit }: { endsAt: string; unit: keyof DurationParts }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = useCountdown(endsAt, (seconds) => splitDuration(seconds)[unit]);
  return (
    <View style={styles.box}>
      <AppText variant="heading" color="price" style={styles.digits}>
        {padTwoDigits(value)}
      </AppText>
      <AppText variant="caption" color="onSurfaceVariant">
        {t(`auctions.units.${unit}`, { count: value })}
      </AppText>
    </View>
  );
}

/** Its label is the end time, which does not tick, so a screen reader never repeats it. */
export function BoxedCountdown({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasDays = useCountdown(endsAt, (seconds) => splitDuration(seconds).days > 0);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('auctions.endsAt', { time: formatDate(endsAt, 'weekdayTime') })}
      style={styles.countdown}
    >
      {(hasDays ? UNITS_WITH_DAYS : UNITS_WITH_SECONDS).map((unit) => (
        <UnitBox key={unit} endsAt={endsAt} unit={unit} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  countdown: { flexGrow: 1, flexDirection: 'row', gap: spacing.xs },
  box: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surface,
  },
  digits: { minWidth: 30, textAlign: 'center', fontVariant: ['tabular-nums'] },
}));
