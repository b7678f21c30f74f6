import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArtistLink } from './ArtistLink';
import { FollowButton } from './FollowButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/states/Skeleton';
import { StatusPill } from '../../components/StatusPill';
import { radii, spacing } from '../../constants/theme';
import { useSessionState } from '../../hooks/useSession';
import type { ArtistSummary } from '../../services/api/generated';

const CARD_WIDTH = 108;
const AVATAR_SIZE = 52;

export function PopularArtistCard({ artist }: { artist: ArtistSummary }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const isViewer = useSessionState().userId === artist.id;
  return (
    <Card style={[styles.card, { width: CARD_WIDTH * fontScale }]}>
      <ArtistLink artistId={artist.id} style={styles.link}>
        <Avatar user={artist} size={AVATAR_SIZE} />
        <AppText variant="secondary" weight="semiBold" numberOfLines={1} style={styles.name}>
          {artist.displayName}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" isCentered>
          {t('common.followerCount', { count: artist.followerCount })}
        </AppText>
        {isViewer && (
          <View style={styles.viewerLabel}>
            <StatusPill label={t('artists.popular.viewer')} tone="neutral" />
          </View>
        )}
      </ArtistLink>
      <FollowButton artist={artist} style={styles.followButton} />
    </Card>
  );
}

export function PopularArtistCardSkeleton(): ReactElement {
  return (
    <Card style={[styles.card, styles.skeleton]}>
      <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.circle} />
      <SkeletonBlock width="80%" height={14} />
      <SkeletonBlock width="60%" />
      <SkeletonBlock height={36} radius={radii.chip} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    minWidth: CARD_WIDTH,
    maxWidth: CARD_WIDTH * 2,
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  link: { flexGrow: 1, alignItems: 'center' },
  name: { marginTop: spacing.sm },
  viewerLabel: { flexGrow: 1, justifyContent: 'center', marginTop: spacing.sm },
  followButton: { paddingHorizontal: spacing.xs },
  skeleton: { alignItems: 'center' },
});
