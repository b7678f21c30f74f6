import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { PageCounter } from './PageCounter';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WorkDetail } from '../../services/api/generated';

const WINDOW_HEIGHT_RATIO = 0.42;
const CONTROLS_HEIGHT = 52;

export function useCarouselHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

interface ImageCarouselProps {
  work: WorkDetail;
  hasWallPreview: boolean;
}

export function ImageCarousel({
  work: { id: workId, images },
  hasWallPreview,
}: ImageCarouselProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { Pager } = useDevice();
  const [currentIndex, setCurrentIndex] = useState(0);
  const height = useCarouselHeight();
  const paddingBottom = hasWallPreview || images.length > 1 ? CONTROLS_HEIGHT : spacing.xl;
  const imageBounds = {
    width: useWindowDimensions().width - 2 * spacing.lg,
    height: height - spacing.xl - paddingBottom,
  };

  if (images.length === 0) {
    return (
      <View style={[styles.carousel, styles.centered, { height }]}>
        <Icon name="image-outline" size={40} color="onSurfaceVariant" />
        <AppText color="onSurfaceVariant">{t('workDetail.noPhotos')}</AppText>
      </View>
    );
  }
  return (
    <View style={[styles.carousel, { height }]}>
      <Pager initialIndex={0} onIndexChange={setCurrentIndex}>
        {images.map((image, index) => (
          <Touchable
            key={image.path}
            aria-label={t('workDetail.enlargePhoto', { position: index + 1, total: images.length })}
            onPress={() => navigation.navigate('ImageViewer', { images, initialIndex: index })}
            style={[styles.page, styles.centered, { paddingBottom }]}
          >
            <View style={styles.shadow}>
              <RemoteImage
                image={image}
                size="medium"
                style={fitContainer(image.width / image.height, imageBounds)}
              />
            </View>
          </Touchable>
        ))}
      </Pager>
      {hasWallPreview && (
        <Button
          variant="neutral"
          size="small"
          icon="scan-outline"
          label={t('workDetail.viewOnWall')}
          onPress={() => navigation.navigate('WallPreview', { workId })}
          style={styles.wallButton}
        />
      )}
      {images.length > 1 && (
        <PageCounter index={currentIndex} count={images.length} style={styles.counter} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  carousel: { backgroundColor: colors.surfaceVariant },
  centered: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  page: { flex: 1, paddingTop: spacing.xl },
  shadow: { boxShadow: `0 6px 16px ${colors.shadow}` },
  wallButton: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.sm,
    backgroundColor: colors.surface,
  },
  counter: { position: 'absolute', right: spacing.lg, bottom: 14 },
}));
