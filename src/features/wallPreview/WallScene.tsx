import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { DimensionLines } from './DimensionLines';
import { Room } from './Room';
import { computeWallLayout, type Size, type WallWork } from './wallGeometry';
import { RemoteImage } from '../../components/RemoteImage';
import { roomColors, type WallColor } from '../../constants/wallPreview';

interface WallSceneProps {
  work: WallWork;
  wallColor: WallColor;
}

function SceneDrawing({ work, wallColor, size }: WallSceneProps & { size: Size }): ReactElement {
  const layout = computeWallLayout(work, size);
  const { x: left, y: top, width, height } = layout.work;
  return (
    <>
      <Svg width={size.width} height={size.height} style={StyleSheet.absoluteFill}>
        <Room layout={layout} paintColor={wallColor.paint} />
        <DimensionLines work={work} frame={layout.work} color={wallColor.foreground} />
      </Svg>
      <View testID="wall-work" style={[styles.work, { left, top, width, height }]}>
        {/* The photo's proportions may differ from the stated size. */}
        <RemoteImage
          image={work.cover}
          size="medium"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
    </>
  );
}

export function WallScene(props: WallSceneProps): ReactElement {
  const { t } = useTranslation();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      accessible
      role="img"
      aria-label={t('wallPreview.sceneLabel', { title: props.work.title })}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.scene}
    >
      {size.width > 0 && <SceneDrawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, overflow: 'hidden' },
  work: { position: 'absolute', boxShadow: `2px 4px 8px ${roomColors.workShadow}` },
});
