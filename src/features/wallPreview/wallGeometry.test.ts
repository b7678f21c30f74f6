import { canPreviewOnWall, computeWallLayout } from './wallGeometry';
import { createWork } from '../../../dev/testing/fixtures';
import type { WorkDetail } from '../../services/api/generated';

describe.each([
  { width: 320, height: 250 },
  { width: 390, height: 640 },
  { width: 1180, height: 620 },
])('in a $width × $height scene', (scene) => {
  test('a 100 cm work is half as wide as the sofa', () => {
    const { work, sofa } = computeWallLayout({ widthCm: 100, heightCm: 75 }, scene);

    expect(work.width / sofa.width).toBeCloseTo(0.5);
  });

  test('a 600 cm work zooms the scene out and stays three sofas wide', () => {
    const regularLayout = computeWallLayout({ widthCm: 100, heightCm: 75 }, scene);

    const { work, sofa } = computeWallLayout({ widthCm: 600, heightCm: 300 }, scene);

    expect(sofa.width).toBeLessThan(regularLayout.sofa.width);
    expect(work.width / sofa.width).toBeCloseTo(3);
  });

  test.each([
    { widthCm: 5, heightCm: 5 },
    { widthCm: 1000, heightCm: 20 },
    { widthCm: 20, heightCm: 1000 },
    { widthCm: 300, heightCm: 300 },
  ])('a $widthCm × $heightCm cm work is inside the scene and above the sofa', (size) => {
    const { work, sofa } = computeWallLayout(size, scene);

    expect(Math.min(work.x, work.y, sofa.x)).toBeGreaterThan(0);
    expect(work.x + work.width).toBeLessThan(scene.width);
    expect(work.y + work.height).toBeLessThan(sofa.y);
  });
});

test.each<[Partial<WorkDetail>, boolean]>([
  [{ category: 'painting' }, true],
  [{ category: 'painting', depthCm: 8 }, true],
  [{ category: 'photography' }, true],
  [{ category: 'other' }, true],
  [{ category: 'other', depthCm: 30 }, false],
  [{ category: 'craft', depthCm: 5 }, true],
  [{ category: 'craft', depthCm: 5.5 }, false],
  [{ category: 'sculpture' }, false],
  [{ widthCm: null }, false],
  [{ heightCm: null }, false],
  [{ cover: null }, false],
])('canPreviewOnWall for %j is %s', (overrides, expected) => {
  expect(canPreviewOnWall(createWork(overrides))).toBe(expected);
});
