import type { LayoutRectangle } from 'react-native';

import type { StoredImage, WorkSummary } from '../../services/api/generated';

export const SOFA_WIDTH_CM = 200;
export const SOFA_HEIGHT_CM = 84;

const MAXIMUM_FLAT_DEPTH_CM = 5;
const MINIMUM_WALL_WIDTH_CM = 260;
const EYE_LEVEL_CM = 155;
const SOFA_CLEARANCE_CM = 20;
const FOREGROUND_HEIGHT_RATIO = 0.14;
/** In dp, because the dimension labels keep their size when the scene zooms out. */
const LABEL_MARGIN = { side: 80, top: 48 };

export type Size = Pick<LayoutRectangle, 'width' | 'height'>;

export type WallWork = WorkSummary & { cover: StoredImage; widthCm: number; heightCm: number };

/** Positions in dp from the scene's top left corner. */
export interface WallLayout {
  scene: Size;
  dpPerCm: number;
  sofa: LayoutRectangle;
  work: LayoutRectangle;
}

function isFlatWork({ category, depthCm }: WorkSummary): boolean {
  if (category === 'painting' || category === 'photography') {
    return true;
  }
  return depthCm === null ? category === 'other' : depthCm <= MAXIMUM_FLAT_DEPTH_CM;
}

export function canPreviewOnWall<Work extends WorkSummary>(work: Work): work is Work & WallWork {
  return Boolean(work.cover && work.widthCm && work.heightCm) && isFlatWork(work);
}

/** One scale applies to the sofa and the work: the largest at which both fit the scene. */
export function computeWallLayout(
  { widthCm, heightCm }: Pick<WallWork, 'widthCm' | 'heightCm'>,
  scene: Size,
): WallLayout {
  const workBottomCm = Math.max(EYE_LEVEL_CM - heightCm / 2, SOFA_HEIGHT_CM + SOFA_CLEARANCE_CM);
  const floorY = scene.height * (1 - FOREGROUND_HEIGHT_RATIO);
  const dpPerCm = Math.min(
    scene.width / MINIMUM_WALL_WIDTH_CM,
    (scene.width - 2 * LABEL_MARGIN.side) / widthCm,
    (floorY - LABEL_MARGIN.top) / (workBottomCm + heightCm),
  );

  function centerRectangle(sizeCm: Size, bottomCm: number): LayoutRectangle {
    const width = sizeCm.width * dpPerCm;
    const height = sizeCm.height * dpPerCm;
    return { x: (scene.width - width) / 2, y: floorY - bottomCm * dpPerCm - height, width, height };
  }

  return {
    scene,
    dpPerCm,
    sofa: centerRectangle({ width: SOFA_WIDTH_CM, height: SOFA_HEIGHT_CM }, 0),
    work: centerRectangle({ width: widthCm, height: heightCm }, workBottomCm),
  };
}
