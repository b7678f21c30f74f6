import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Icon, type IconName } from './Icon';
import { radii } from '../constants/theme';
import { createThemedStyles } from '../context/ThemeContext';
import type { StoredImage } from '../services/api/generated';
import { resolveApiUrl } from '../services/api/urls';

const URL_FIELD_BY_SIZE = { thumbnail: 'thumbnailUrl', medium: 'mediumUrl', full: 'url' } as const;
const FADE_DURATION_MS = 180;

interface RemoteImageProps extends Omit<ImageProps, 'source'> {
  image: StoredImage;
  /** 480, 1080 or 2048 px on the long edge. */
  size: keyof typeof URL_FIELD_BY_SIZE;
}

export function RemoteImage({ image, size, style, ...imageProps }: RemoteImageProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      // The cache key omits the signature, which changes every hour.
      source={{
        uri: resolveApiUrl(image[URL_FIELD_BY_SIZE[size]]),
        cacheKey: `${image.path}/${size}`,
      }}
      recyclingKey={image.path}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      style={[{ backgroundColor: image.placeholderColor }, style]}
      {...imageProps}
    />
  );
}

interface ThumbnailProps {
  image: StoredImage | null | undefined;
  size: number;
  fallbackIcon?: IconName;
}

/** A square crop for rows. */
export function Thumbnail({
  image,
  size,
  fallbackIcon = 'image-outline',
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const frame = { width: size, height: size, borderRadius: radii.thumbnail };
  if (image) {
    return <RemoteImage image={image} size="thumbnail" style={frame} />;
  }
  return (
    <View style={[styles.fallback, frame]}>
      <Icon name={fallbackIcon} size={size * 0.4} color="onSurfaceVariant" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
}));
