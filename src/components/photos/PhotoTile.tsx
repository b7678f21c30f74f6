import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UploadOverlay } from './UploadOverlay';
import type { PhotoUpload, PhotoUploads } from './usePhotoUploads';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface PhotoTileProps {
  uploads: PhotoUploads;
  photo: PhotoUpload;
  /** Starts at 1. */
  position: number;
  hasCover: boolean;
  isCompact: boolean;
}

function PhotoTag({ label }: { label: string }): ReactElement {
  return (
    <View style={useStyles().tag}>
      <AppText variant="caption" weight="semiBold" color="onOverlay">
        {label}
      </AppText>
    </View>
  );
}

export function PhotoTile({
  uploads,
  photo,
  position,
  hasCover,
  isCompact,
}: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Image
        accessible
        accessibilityLabel={t('photos.photoLabel', { position })}
        source={{ uri: photo.uri }}
        style={styles.image}
      />
      <UploadOverlay
        {...{ photo, position, isCompact }}
        onRetry={() => uploads.retryUpload(photo)}
      />
      {hasCover && position === 1 && <PhotoTag label={t('photos.cover')} />}
      {hasCover && position > 1 && photo.status === 'uploaded' && (
        <Touchable
          aria-label={t('photos.makeCoverLabel', { position })}
          onPress={() => uploads.moveToFront(photo)}
          style={styles.coverButton}
        >
          <PhotoTag label={t('photos.makeCover')} />
        </Touchable>
      )}
      <Touchable
        aria-label={t('photos.removeLabel', { position })}
        onPress={() => uploads.removePhoto(photo)}
        style={styles.removeButton}
      >
        <View style={styles.removeCircle}>
          <Icon name="close" size={18} color="onOverlay" />
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.card },
  // The server flattens a transparent image on white.
  image: { ...StyleSheet.absoluteFill, backgroundColor: colors.onOverlay },
  tag: {
    alignSelf: 'flex-start',
    margin: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.overlay,
  },
  coverButton: {
    position: 'absolute',
    bottom: 0,
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'flex-end',
  },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: 7 },
  removeCircle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.circle,
    backgroundColor: colors.overlay,
  },
}));
