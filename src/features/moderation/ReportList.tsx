import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ReportCard } from './ReportCard';
import { PagedList } from '../../components/PagedList';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listReports, type ReportListType } from '../../services/api/generated';
import { listReportsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

function ReportListSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 3 }, (_, index) => (
        <SkeletonBlock key={index} height={220} radius={radii.card} />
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
});
