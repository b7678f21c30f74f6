import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ArtistRow } from './ArtistRow';
import { FollowButton } from './FollowButton';
import { LatestWorkRow } from './LatestWorkRow';
import { useFollowedArtists } from './useArtistLists';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { RowListSkeleton } from '../../components/states/Skeleton';
import { spacing } from '../../constants/theme';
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

export function FollowedArtistList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useFollowedArtists()}
      keyExtractor={(artist) => artist.id}
      renderItem={({ item }) => <FollowedArtistCard artist={item} />}
      horizontalInset={spacing.lg}
      skeleton={<RowListSkeleton leading="avatar" />}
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
});
