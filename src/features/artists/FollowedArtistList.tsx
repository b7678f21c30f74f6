import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArtistRow } from './ArtistRow';
import { FollowButton } from './FollowButton';
import { LATEST_WORK_IMAGE_SIZE, LatestWorkRow } from './LatestWorkRow';
import { useFollowedArtists } from './useArtistLists';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import {
  SkeletonBlock,
  SkeletonGroup,
  SkeletonLines,
  UserRowSkeleton,
} from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
import { useExploreAction } from '../../hooks/useExploreAction';
import type { ArtistWithLatestWork } from '../../services/api/generated';

function FollowedArtistCard({ artist }: { artist: ArtistWithLatestWork }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ArtistRow artist={artist} style={styles.section}>
        <FollowButton key={artist.id} artist={artist} confirmsUnfollow />
      </ArtistRow>
      <Divider />
      {artist.latestWork ? (
        <LatestWorkRow work={artist.latestWork} />
      ) : (
        <AppText variant="secondary" color="onSurfaceVariant" style={styles.section}>
          {t('artists.noWorks')}
        </AppText>
      )}
    </Card>
  );
}

function FollowedArtistsSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {Array.from({ length: 4 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <UserRowSkeleton style={styles.skeletonArtist} />
          <Divider />
          <View style={[styles.section, styles.skeletonWork]}>
            <SkeletonBlock width={LATEST_WORK_IMAGE_SIZE} height={LATEST_WORK_IMAGE_SIZE} />
            <SkeletonLines />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function FollowedArtistList(): ReactElement {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  return (
    <PagedList
      query={useFollowedArtists()}
      keyExtractor={(artist) => artist.id}
      renderItem={({ item }) => <FollowedArtistCard artist={item} />}
      horizontalInset={spacing.lg}
      skeleton={<FollowedArtistsSkeleton />}
      errorTitle={t('artists.following.errorTitle')}
      emptyState={{
        icon: 'people-outline',
        title: t('artists.following.emptyTitle'),
        message: t('artists.following.emptyMessage'),
        action: exploreAction,
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  section: { padding: spacing.md },
  skeleton: { paddingHorizontal: spacing.lg },
  skeletonArtist: { paddingHorizontal: spacing.md },
  skeletonWork: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
