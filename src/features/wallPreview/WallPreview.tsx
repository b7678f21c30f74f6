import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SOFA_WIDTH_CM, type WallWork } from './wallGeometry';
import { WallScene } from './WallScene';
import { AppText } from '../../components/AppText';
import { BottomBar } from '../../components/layout/BottomBar';
import { SkeletonGroup, SkeletonLines } from '../../components/states/Skeleton';
import { ColorSwatch } from '../../components/works/ColorSwatch';
import { spacing } from '../../constants/theme';
import { WALL_COLORS, type WallColor } from '../../constants/wallPreview';
import { createThemedStyles } from '../../context/ThemeContext';
import { formatDimensions } from '../../utils/format';

export function WallPreview({ work }: { work: WallWork }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [wallColor, setWallColor] = useState<WallColor>(WALL_COLORS[0]);
  const size = formatDimensions({ ...work, depthCm: null });
  return (
    <>
      <WallScene work={work} wallColor={wallColor} />
      <BottomBar needsConnection={false}>
        <View>
          <AppText weight="semiBold" numberOfLines={2}>
            {work.title}
          </AppText>
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('wallPreview.caption', { size, sofaWidthCm: SOFA_WIDTH_CM })}
          </AppText>
        </View>
        <View role="radiogroup" aria-label={t('wallPreview.colorGroup')} style={styles.swatches}>
          {WALL_COLORS.map((color) => (
            <ColorSwatch
              key={color.name}
              label={t(`wallPreview.colors.${color.name}`)}
              color={color.paint}
              isSelected={color === wallColor}
              onPress={() => setWallColor(color)}
            />
          ))}
        </View>
      </BottomBar>
    </>
  );
}

export function WallPreviewSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <BottomBar needsConnection={false}>
        <SkeletonLines />
      </BottomBar>
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  swatches: { flexDirection: 'row', gap: spacing.sm, marginLeft: -spacing.xs },
  skeleton: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.outlineVariant },
}));
