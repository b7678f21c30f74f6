import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileActions } from './ProfileActions';
import { ProfileStatistics } from './ProfileStatistics';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { SkeletonBlock, SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { WorkCardSkeleton } from '../../components/works/WorkGrid';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { ArtistProfile } from '../../services/api/generated';
import { joinDetails } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';

const COVER_HEIGHT = 150;
const AVATAR_SIZE = 84;
const SKELETON_IMAGE_HEIGHTS = [220, 140];

export function ProfileHeader({ artist }: { artist: ArtistProfile }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const cover = artist.latestWork?.cover;
  const joinDate = t('artists.profile.joined', { month: formatDate(artist.createdAt, 'month') });
  return (
    <View>
      {cover ? (
        // Each tab's list mounts its own header, which must not fade in again.
        <RemoteImage
          image={cover}
          size="medium"
          transition={0}
          cachePolicy="memory-disk"
          style={styles.cover}
        />
      ) : (
        <View style={[styles.cover, styles.emptyCover]} />
      )}
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.avatarRing}>
            <Avatar user={artist} size={AVATAR_SIZE} />
          </View>
          <ProfileStatistics artist={artist} />
        </View>
        <View style={styles.text}>
          <AppText variant="title" role="heading">
            {artist.displayName}
          </AppText>
          <View style={styles.location}>
            <Icon name="location-outline" size={14} color="onSurfaceVariant" />
            <AppText variant="secondary" color="onSurfaceVariant" style={styles.locationText}>
              {joinDetails(t(`regions.${artist.region}`), joinDate)}
            </AppText>
          </View>
          {artist.bio !== '' && <AppText>{artist.bio}</AppText>}
        </View>
        <ProfileActions artist={artist} />
      </View>
    </View>
  );
}

export function ProfileHeaderSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup>
      <SkeletonBlock height={COVER_HEIGHT} radius={0} />
      <View style={styles.content}>
        <View style={styles.avatarRing}>
          <SkeletonBlock width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.circle} />
        </View>
        <View style={styles.text}>
          <SkeletonLines />
        </View>
        <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={radii.card} />
      </View>
      <View style={styles.skeletonGrid}>
        {SKELETON_IMAGE_HEIGHTS.map((imageHeight) => (
          <View key={imageHeight} style={styles.skeletonColumn}>
            <WorkCardSkeleton imageHeight={imageHeight} />
          </View>
        ))}
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { height: COVER_HEIGHT },
  emptyCover: { backgroundColor: colors.primaryTint },
  content: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -36,
    padding: spacing.xs,
    borderRadius: radii.circle,
    backgroundColor: colors.surface,
  },
  text: { gap: spacing.xs, marginBottom: spacing.xs },
  location: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  locationText: { flexShrink: 1 },
  skeletonGrid: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  skeletonColumn: { flex: 1 },
}));
