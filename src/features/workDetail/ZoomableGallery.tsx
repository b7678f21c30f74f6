import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { PageCounter } from './PageCounter';
import { IconButton } from '../../components/IconButton';
import { RemoteImage } from '../../components/RemoteImage';
import { spacing } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import type { StoredImage } from '../../services/api/generated';

/** The 1080 px image is usually cached, so it shows while the full size loads and while offline. */
function FullImage({ image, label }: { image: StoredImage; label: string }): ReactElement {
  const styles = useStyles();
  const size = fitContainer(image.width / image.height, useWindowDimensions());
  return (
    <View accessible role="img" aria-label={label}>
      <RemoteImage image={image} size="medium" style={size} />
      <RemoteImage image={image} size="full" allowDownscaling={false} style={styles.fullImage} />
    </View>
  );
}

interface ZoomableGalleryProps {
  images: StoredImage[];
  initialIndex: number;
  /** Called for a downward swipe on an image that is not zoomed. */
  onDismiss(): void;
}

export function ZoomableGallery({
  images,
  initialIndex,
  onDismiss,
}: ZoomableGalleryProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function showImage(index: number): void {
    galleryRef.current?.setIndex(index);
    setCurrentIndex(index);
  }

  return (
    <>
      <Gallery
        ref={galleryRef}
        data={images}
        initialIndex={initialIndex}
        windowSize={3}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        keyExtractor={(image) => image.path}
        renderItem={(image, index) => (
          <FullImage
            image={image}
            label={t('workDetail.photo', { position: index + 1, total: images.length })}
          />
        )}
        onIndexChange={setCurrentIndex}
        onSwipe={(direction) => {
          if (direction === 'down' && galleryRef.current?.getState().scale === 1) {
            onDismiss();
          }
        }}
      />
      {images.length > 1 && (
        <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            isOverlay
            icon="chevron-back"
            label={t('workDetail.previousPhoto')}
            isDisabled={currentIndex === 0}
            onPress={() => showImage(currentIndex - 1)}
          />
          <PageCounter index={currentIndex} count={images.length} />
          <IconButton
            isOverlay
            icon="chevron-forward"
            label={t('workDetail.nextPhoto')}
            isDisabled={currentIndex === images.length - 1}
            onPress={() => showImage(currentIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fullImage: { ...StyleSheet.absoluteFill, backgroundColor: colors.transparent },
  controls: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
}));
