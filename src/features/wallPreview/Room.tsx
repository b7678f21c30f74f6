import type { ReactElement } from 'react';
import { Defs, G, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Sofa } from './Sofa';
import type { WallLayout } from './wallGeometry';
import { roomColors } from '../../constants/wallPreview';

const BASEBOARD_HEIGHT_CM = 7;
const FLOOR_BEHIND_SOFA_CM = 8;

interface RoomProps {
  layout: WallLayout;
  paintColor: string;
}

export function Room({ layout: { scene, sofa, dpPerCm }, paintColor }: RoomProps): ReactElement {
  const wallHeight = sofa.y + sofa.height - FLOOR_BEHIND_SOFA_CM * dpPerCm;
  const baseboardHeight = BASEBOARD_HEIGHT_CM * dpPerCm;
  return (
    <G>
      <Defs>
        <LinearGradient id="wallShade" x1="0" y1="0" x2="1" y2="0.4">
          <Stop offset="0" stopColor={roomColors.shade} stopOpacity={0} />
          <Stop offset="1" stopColor={roomColors.shade} stopOpacity={0.06} />
        </LinearGradient>
        <LinearGradient id="floor" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={roomColors.floorBack} />
          <Stop offset="1" stopColor={roomColors.floorFront} />
        </LinearGradient>
      </Defs>
      <Rect width={scene.width} height={wallHeight} fill={paintColor} />
      <Rect width={scene.width} height={wallHeight} fill="url(#wallShade)" />
      <Rect
        y={wallHeight - baseboardHeight}
        width={scene.width}
        height={baseboardHeight}
        fill={roomColors.baseboard}
      />
      <Rect
        y={wallHeight}
        width={scene.width}
        height={scene.height - wallHeight}
        fill="url(#floor)"
      />
      <G transform={`translate(${sofa.x} ${sofa.y}) scale(${dpPerCm})`}>
        <Sofa />
      </G>
    </G>
  );
}
