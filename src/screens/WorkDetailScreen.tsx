import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { KeyboardSafeView } from '../components/layout/KeyboardSafeView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { QueryView } from '../components/states/QueryView';
import { storageKeys } from '../constants/storageKeys';
import { spacing } from '../constants/theme';
import { ArtistChip } from '../features/artists/ArtistChip';
import { AuctionPanel } from '../features/auctions/AuctionPanel';
import { OfferBar } from '../features/auctions/OfferBar';
import { OwnerActionBar } from '../features/listings/OwnerActionBar';
import { useShare } from '../features/sharing/useShare';
import { PurchaseBar } from '../features/transactions/PurchaseBar';
import { canPreviewOnWall } from '../features/wallPreview/wallGeometry';
import { ImageCarousel } from '../features/workDetail/ImageCarousel';
import { WorkDescription } from '../features/workDetail/WorkDescription';
import { WorkDetailSkeleton } from '../features/workDetail/WorkDetailSkeleton';
import { WorkFacts } from '../features/workDetail/WorkFacts';
import { WorkHeaderActions } from '../features/workDetail/WorkHeaderActions';
import { WorkHeading } from '../features/workDetail/WorkHeading';
import { WorkRecommendations } from '../features/workDetail/WorkRecommendations';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { useWorkSubscription } from '../hooks/useRealtime';
import { addRecentValue } from '../hooks/useRecentValues';
import { useScreenQuery } from '../hooks/useScreenQuery';
import type { ScreenProps } from '../navigation/types';
import { getErrorStatus } from '../services/api/errors';
import type { WorkDetail } from '../services/api/generated';
import { getWorkOptions } from '../services/api/generated/@tanstack/react-query.gen';

function ActionBar({ work }: { work: WorkDetail }): ReactElement {
  if (work.isOwnWork) {
    return <OwnerActionBar work={work} />;
  }
  const canOffer = work.allowedActions.includes('offer');
  return canOffer ? <OfferBar work={work} /> : <PurchaseBar work={work} />;
}

export function WorkDetailScreen({ route }: ScreenProps<'WorkDetail'>): ReactElement {
  const { workId } = route.params;
  const { t } = useTranslation();
  const { shareWork } = useShare();
  const query = useScreenQuery(getWorkOptions({ path: { id: workId } }));
  const refreshControl = usePullToRefresh(query.refetch);
  useWorkSubscription(workId);

  const shouldRecordView = query.data?.isOwnWork === false;
  useEffect(() => {
    if (shouldRecordView) {
      void addRecentValue(storageKeys.recentlyViewedWorks, workId);
    }
  }, [shouldRecordView, workId]);

  const isAvailable = getErrorStatus(query.error) !== 404;
  const actions = isAvailable && query.data && (
    <WorkHeaderActions work={query.data} onShare={shareWork} />
  );
  return (
    <Screen background="surface" header={<ScreenHeader actions={actions} />}>
      <QueryView
        query={query}
        skeleton={<WorkDetailSkeleton />}
        errorTitle={t('workDetail.errorTitle')}
        notFoundTitle={t('workDetail.notFoundTitle')}
      >
        {(work) => (
          <KeyboardSafeView>
            <ScrollView
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={styles.content}
            >
              <ImageCarousel
                key={work.imagePaths.join()}
                work={work}
                hasWallPreview={canPreviewOnWall(work)}
              />
              <View style={styles.details}>
                <WorkHeading work={work} />
                {work.saleType === 'auction' && <AuctionPanel work={work} />}
                <ArtistChip work={work} />
                <WorkFacts work={work} />
                {work.description !== '' && <WorkDescription text={work.description} />}
              </View>
              <WorkRecommendations work={work} />
            </ScrollView>
            <ActionBar work={work} />
          </KeyboardSafeView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xxl },
  details: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
