import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportCard } from './ReportCard';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listReports, type ReportListType } from '../../services/api/generated';
import { listReportsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function ReportListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.skeletonCard}>
          <SkeletonLines />
          <SkeletonBlock height={120} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function ReportList({ list }: { list: ReportListType }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = usePagedQuery({
    queryKey: listReportsQueryKey({ query: { list } }),
    fetchPage: (cursor, signal) => listReports({ query: { list, cursor }, signal }),
    staleTime: 0,
  });
  return (
    <PagedList
      query={query}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <ReportCard report={item} />}
      horizontalInset={spacing.lg}
      skeleton={<ReportListSkeleton />}
      errorTitle={t('moderation.admin.errorTitle')}
      emptyState={{
        icon: 'shield-checkmark-outline',
        ...t(`moderation.admin.emptyStates.${list}`, { returnObjects: true }),
        action: {
          label: t('moderation.admin.readRules'),
          onPress: () => navigation.navigate('Help'),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  skeletonCard: { gap: spacing.lg, padding: spacing.lg },
});
