import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WorkCard, type WorkCardProps } from './WorkCard';
import { spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import type { WorkSummary } from '../../services/api/generated';
import { Card } from '../Card';
import { PagedList, type PagedListProps } from '../PagedList';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../states/Skeleton';

const GAP = spacing.md;
const SKELETON_COLUMNS = [
  [220, 150, 190],
  [140, 230, 170],
];

type WorkGridProps = Pick<
  PagedListProps<WorkSummary>,
  'query' | 'emptyState' | 'header' | 'refreshControl' | 'onRetry' | 'onScroll'
> &
  Pick<WorkCardProps, 'subtitle'>;

/** The paged masonry grid: two columns, or one at large font sizes. */
export function WorkGrid({ subtitle, ...listProps }: WorkGridProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<WorkSummary>>(null);
  useScrollToTop(listRef);
  const columnCount = useIsLargeText() ? 1 : 2;
  const renderItem = useCallback(
    ({ item }: { item: WorkSummary }) => (
      <View style={styles.cell}>
        <WorkCard work={item} subtitle={subtitle} />
      </View>
    ),
    [subtitle],
  );
  return (
    <PagedList
      ref={listRef}
      masonry
      numColumns={columnCount}
      horizontalInset={spacing.lg - GAP / 2}
      keyExtractor={(work) => work.id}
      renderItem={renderItem}
      skeleton={<WorkGridSkeleton />}
      errorTitle={t('states.worksErrorTitle')}
      {...listProps}
    />
  );
}

export function WorkCardSkeleton({ imageHeight }: { imageHeight: number }): ReactElement {
  return (
    <Card>
      <SkeletonBlock height={imageHeight} radius={0} />
      <View style={styles.skeletonText}>
        <SkeletonLines />
      </View>
    </Card>
  );
}

function WorkGridSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_COLUMNS.map((imageHeights, columnIndex) => (
        <View key={columnIndex} style={styles.skeletonColumn}>
          {imageHeights.map((imageHeight) => (
            <WorkCardSkeleton key={imageHeight} imageHeight={imageHeight} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: GAP / 2, paddingBottom: GAP },
  skeleton: { flexDirection: 'row', gap: GAP, paddingHorizontal: spacing.lg },
  skeletonColumn: { flex: 1, gap: GAP },
  skeletonText: { padding: 10 },
});
