import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OpenReportActions, OpenTargetButton, RestoreAction } from './ReportActions';
import { ReportedContent } from './ReportedContent';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { StatusPill } from '../../components/StatusPill';
import { spacing } from '../../constants/theme';
import type { ReportItem } from '../../services/api/generated';
import { formatUserName, joinDetails } from '../../utils/format';
import { formatRelativeTime } from '../../utils/formatTime';

function ReportStatePill({ report }: { report: ReportItem }): ReactElement | null {
  const { t } = useTranslation();
  if (report.isRestored) {
    return <StatusPill tone="success" label={t('moderation.admin.decisions.restored')} />;
  }
  if (report.state !== 'open') {
    const tone = report.state === 'hidden' ? 'error' : 'neutral';
    const label = joinDetails(
      t(`moderation.admin.decisions.${report.state}`),
      report.resolvedAt && formatRelativeTime(report.resolvedAt),
    );
    return <StatusPill tone={tone} label={label} />;
  }
  const count = report.openReportCount;
  return count > 1 ? (
    <StatusPill tone="warning" label={t('moderation.admin.reportCount', { count })} />
  ) : null;
}

export function ReportCard({ report }: { report: ReportItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.header}>
          <AppText
            variant="heading"
            role="heading"
            color={report.category === 'childSafety' ? 'error' : 'onSurface'}
          >
            {t(`moderation.categories.${report.category}`)}
          </AppText>
          <ReportStatePill report={report} />
        </View>
        <AppText variant="secondary" color="onSurfaceVariant">
          {joinDetails(
            t('moderation.admin.reporter', { name: formatUserName(report.reporter) }),
            formatRelativeTime(report.createdAt),
          )}
        </AppText>
      </View>
      {report.reason !== '' && <AppText selectable>“{report.reason}”</AppText>}
      <ReportedContent report={report} />
      {/* The keys keep a recycled row from showing another report's pending action. */}
      {report.state === 'open' && <OpenReportActions key={report.id} report={report} />}
      {report.state === 'hidden' && <RestoreAction key={report.id} report={report} />}
      {report.state === 'dismissed' && <OpenTargetButton report={report} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginTop: spacing.md, padding: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: 2,
  },
});
