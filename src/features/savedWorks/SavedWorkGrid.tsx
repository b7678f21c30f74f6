import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '../../components/Notice';
import { WorkGrid } from '../../components/works/WorkGrid';
import { spacing } from '../../constants/theme';
import { useExploreAction } from '../../hooks/useExploreAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listSavedWorks } from '../../services/api/generated';
import { listSavedWorksQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function SavedWorkGrid(): ReactElement {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  const savedWorks = usePagedQuery({
    queryKey: listSavedWorksQueryKey(),
    fetchPage: (cursor, signal) => listSavedWorks({ query: { cursor }, signal }),
  });
  return (
    <WorkGrid
      query={savedWorks}
      header={
        <Notice
          icon="notifications-outline"
          message={t('savedWorks.alertHint')}
          style={styles.hint}
        />
      }
      emptyState={{
        icon: 'heart-outline',
        title: t('savedWorks.emptyTitle'),
        message: t('savedWorks.emptyMessage'),
        action: exploreAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
});
