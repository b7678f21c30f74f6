import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ArtistLink } from './ArtistLink';
import { FollowButton } from './FollowButton';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { SkeletonBlock } from '../../components/states/Skeleton';
import { radii, spacing } from '../../constants/theme';
import type { ArtistSummary } from '../../services/api/generated';

const CARD_WIDTH = 116;
const AVATAR_SIZE = 52;

export function PopularArtistCard({ artist }: { artist: ArtistSummary }): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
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
      </ArtistLink>
      <FollowButton artist={artist} />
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
  card: { minWidth: CARD_WIDTH, maxWidth: CARD_WIDTH * 2, gap: spacing.sm, padding: 10 },
  link: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  name: { marginTop: spacing.sm },
  skeleton: { alignItems: 'center' },
});
