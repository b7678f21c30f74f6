import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import { SOFA_HEIGHT_CM, SOFA_WIDTH_CM } from './wallGeometry';
import { roomColors } from '../../constants/wallPreview';

function SofaHalf(): ReactElement {
  return (
    <G>
      <Path d="M15 70h6l-1.5 14h-3z" fill={roomColors.sofaLeg} />
      <Rect x={18} y={4} width={81} height={40} rx={5} fill={roomColors.sofaBackCushion} />
      <Rect x={16} y={40} width={83.5} height={17} rx={5} fill={roomColors.sofaSeatCushion} />
      <Rect y={24} width={18.5} height={46.5} rx={7} fill={roomColors.sofaArm} />
    </G>
  );
}

/** Drawn in centimeters from the sofa's top left corner. */
export function Sofa(): ReactElement {
  return (
    <G>
      <Ellipse
        cx={SOFA_WIDTH_CM / 2}
        cy={SOFA_HEIGHT_CM - 1}
        rx={106}
        ry={4.5}
        fill={roomColors.shade}
        opacity={0.14}
      />
      <G testID="sofa">
        <Rect x={11} width={178} height={60} rx={10} fill={roomColors.sofaFrame} />
        <Rect x={11} y={50} width={178} height={20.5} fill={roomColors.sofaBase} />
        <SofaHalf />
        <G transform={`translate(${SOFA_WIDTH_CM} 0) scale(-1 1)`}>
          <SofaHalf />
        </G>
        <Rect
          x={25}
          y={14}
          width={30}
          height={28}
          rx={6}
          fill={roomColors.pillow}
          transform="rotate(-9 40 28)"
        />
      </G>
    </G>
  );
}
