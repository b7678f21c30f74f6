import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getTimelineSteps, type TimelineStep } from './timelineSteps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import type { TransactionDetail } from '../../services/api/generated';
import { joinDetails } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';

const ICON_BY_STATUS = {
  done: <Icon name="checkmark" size={16} color="onPrimary" />,
  current: <Icon name="ellipse" size={12} color="onPrimary" />,
  upcoming: null,
  failed: <Icon name="close" size={16} color="onPrimary" />,
};

function TimelineRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { status, title, detail } = step;
  const lines = [detail, step.time && formatDate(step.time, 'dateTime')].filter(Boolean);
  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(t(`transactions.timeline.statuses.${status}`), title, ...lines)}
      style={styles.row}
    >
      <View style={styles.track}>
        <View style={[styles.marker, styles[status]]}>{ICON_BY_STATUS[status]}</View>
        {!isLast && <View style={[styles.connector, status === 'done' && styles.done]} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText weight="semiBold" color={status === 'upcoming' ? 'onSurfaceVariant' : 'onSurface'}>
          {title}
        </AppText>
        {lines.map((line) => (
          <AppText key={line} variant="secondary" color="onSurfaceVariant">
            {line}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function Timeline({ transaction }: { transaction: TransactionDetail }): ReactElement {
  const steps = getTimelineSteps(transaction);
  const latestStep = steps.filter((step) => step.status !== 'upcoming').at(-1);
  useChangeAnnouncement(joinDetails(latestStep?.title, latestStep?.detail));
  return (
    <Card role="list" style={useStyles().card}>
      {steps.map((step, index) => (
        <TimelineRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  done: { backgroundColor: colors.primary },
  current: { backgroundColor: colors.primary },
  upcoming: { borderWidth: 2, borderColor: colors.outline },
  failed: { backgroundColor: colors.error },
  text: { flex: 1, paddingTop: 1 },
  spaced: { paddingBottom: spacing.lg },
}));
