import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RatingBody } from './RatingBody';
import { ReportRatingButton } from './ReportRatingButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { PagedList, type PagedListProps } from '../../components/PagedList';
import { Thumbnail } from '../../components/RemoteImage';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listReviews, type Review } from '../../services/api/generated';
import { listReviewsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatUserName, joinDetails } from '../../utils/format';
import { formatRelativeTime } from '../../utils/formatTime';

function ReviewCard({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const { rater, raterRole, createdAt, work } = review;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar user={rater} size={36} />
        <View style={styles.text}>
          <AppText weight="semiBold">{formatUserName(rater)}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {joinDetails(t(`transactions.roles.${raterRole}`), formatRelativeTime(createdAt))}
          </AppText>
        </View>
        <ReportRatingButton rating={review} rater={rater} />
      </View>
      <RatingBody rating={review} />
      {work && (
        <View style={styles.row}>
          <Thumbnail image={work.cover} size={36} />
          <AppText variant="secondary" color="onSurfaceVariant" style={styles.text}>
            {work.title}
          </AppText>
        </View>
      )}
    </Card>
  );
}

function ReviewListSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.row}>
            <SkeletonBlock width={36} height={36} radius={radii.circle} />
            <SkeletonBlock width="40%" />
          </View>
          <SkeletonLines />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

interface ReviewListProps extends Pick<PagedListProps<Review>, 'header' | 'onScroll'> {
  userId: string;
}

export function ReviewList({ userId, ...listProps }: ReviewListProps): ReactElement {
  const { t } = useTranslation();
  const path = { id: userId };
  const query = usePagedQuery({
    queryKey: listReviewsQueryKey({ path }),
    fetchPage: (cursor, signal) => listReviews({ path, query: { cursor }, signal }),
  });
  return (
    <PagedList
      {...listProps}
      query={query}
      keyExtractor={(review) => review.id}
      renderItem={({ item }) => <ReviewCard review={item} />}
      skeleton={<ReviewListSkeleton />}
      errorTitle={t('ratings.errorTitle')}
      emptyState={{
        icon: 'star-outline',
        title: t('ratings.emptyTitle'),
        message: t('ratings.emptyMessage'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginHorizontal: spacing.lg, marginTop: spacing.md, padding: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
