import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PhotoUpload } from './usePhotoUploads';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Button } from '../Button';

interface UploadOverlayProps {
  photo: PhotoUpload;
  position: number;
  /** Omits the words that a small tile has no room for. */
  isCompact: boolean;
  onRetry(): void;
}

/** Covers a photo with its upload's progress or failure. */
export function UploadOverlay({
  photo,
  position,
  isCompact,
  onRetry,
}: UploadOverlayProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (photo.status === 'uploaded') {
    return null;
  }
  if (photo.status === 'failed') {
    return (
      <View style={[styles.overlay, isCompact && styles.bottomAligned]}>
        {!isCompact && (
          <AppText variant="secondary" weight="semiBold" color="onOverlay" isCentered>
            {t('photos.uploadFailed')}
          </AppText>
        )}
        <Button
          variant="neutral"
          size="small"
          icon={isCompact ? undefined : 'refresh'}
          label={t('common.retry')}
          accessibilityLabel={t('photos.retryLabel', { position })}
          onPress={onRetry}
        />
      </View>
    );
  }
  const percent = Math.round(photo.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploadingLabel', { position })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.overlay, isCompact && styles.bottomAligned]}
    >
      <AppText variant="secondary" weight="semiBold" color="onOverlay" isCentered>
        {isCompact ? `${percent}%` : t('photos.uploading', { percent })}
      </AppText>
      <View style={styles.progressBar}>
        <View style={styles.track} />
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    backgroundColor: colors.overlay,
  },
  bottomAligned: { justifyContent: 'flex-end' },
  progressBar: { width: '66%', height: 4, overflow: 'hidden', borderRadius: radii.circle },
  track: { ...StyleSheet.absoluteFill, opacity: 0.35, backgroundColor: colors.onOverlay },
  fill: { height: '100%', backgroundColor: colors.onOverlay },
}));
