import type { ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import { G, Path, Text } from 'react-native-svg';

import type { WallWork } from './wallGeometry';
import { fontFamilies, spacing, typography } from '../../constants/theme';

const LABEL_GAP = 6;
const { fontSize } = typography.caption;

interface DimensionLinesProps {
  work: WallWork;
  frame: LayoutRectangle;
  color: string;
}

export function DimensionLines({ work, frame, color }: DimensionLinesProps): ReactElement {
  const lineY = frame.y - spacing.md;
  const lineX = frame.x + frame.width + spacing.md;
  const labelProps = { fill: color, fontSize, fontFamily: fontFamilies.semiBold };
  return (
    <G>
      <Path
        d={`M${frame.x} ${lineY} h${frame.width} M${lineX} ${frame.y} v${frame.height}`}
        stroke={color}
        strokeOpacity={0.6}
      />
      <Text x={frame.x + frame.width / 2} y={lineY - LABEL_GAP} textAnchor="middle" {...labelProps}>
        {`${work.widthCm} cm`}
      </Text>
      <Text x={lineX + LABEL_GAP} y={frame.y + frame.height / 2 + fontSize / 3} {...labelProps}>
        {`${work.heightCm} cm`}
      </Text>
    </G>
  );
}
