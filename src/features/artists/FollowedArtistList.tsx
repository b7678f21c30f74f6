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
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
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
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.section, styles.skeletonRow]}>
            <SkeletonBlock
              width={TOUCH_TARGET_SIZE}
              height={TOUCH_TARGET_SIZE}
              radius={radii.circle}
            />
            <SkeletonLines lineCount={2} />
            <SkeletonBlock width={84} height={36} radius={radii.card} />
          </View>
          <Divider />
          <View style={[styles.section, styles.skeletonRow]}>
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
  const navigation = useAppNavigation();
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
        action: {
          label: t('common.exploreWorks'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
        },
      }}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
  section: { padding: spacing.md },
  skeleton: { paddingHorizontal: spacing.lg },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
