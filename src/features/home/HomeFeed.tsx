import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenExplore } from './useOpenExplore';
import { SectionHeader } from '../../components/SectionHeader';
import { useWorkSearch } from '../../components/works/useWorkSearch';
import { WorkGrid } from '../../components/works/WorkGrid';
import { spacing } from '../../constants/theme';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSellAction } from '../../hooks/useSellAction';

/** The grid of new works. `children` are the sections above it. */
export function HomeFeed({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const openExplore = useOpenExplore();
  const sellAction = useSellAction();
  const queryClient = useQueryClient();
  const newWorks = useWorkSearch({ sort: 'newest' });
  const refetchFeed = (): Promise<void> => queryClient.refetchQueries({ type: 'active' });
  const refreshControl = usePullToRefresh(refetchFeed);
  return (
    <WorkGrid
      query={newWorks}
      refreshControl={refreshControl}
      onRetry={refetchFeed}
      header={
        <View style={styles.sections}>
          {children}
          {(newWorks.isLoading || Boolean(newWorks.data?.length)) && (
            <SectionHeader
              title={t('home.newWorks')}
              onActionPress={() => openExplore({ sort: 'newest' })}
            />
          )}
        </View>
      }
      emptyState={{
        icon: 'images-outline',
        title: t('home.emptyTitle'),
        message: t('home.emptyMessage'),
        action: sellAction,
      }}
    />
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.md, paddingTop: spacing.md } });
