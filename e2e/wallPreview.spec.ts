import type { Locator } from '@playwright/test';

import { expect, test } from './support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 440, height: 956 },
  { width: 820, height: 1180 },
  { width: 844, height: 390 },
];

function measureWidth(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().width);
}

test('a 100 cm work is half as wide as the sofa at every viewport size', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Field Notes');
  const work = await artist.publishWork({ widthCm: 100, heightCm: 75 }, 'violet_hour.jpg');
  const page = await openApp(`works/${work.id}`);

  await page.getByRole('button', { name: 'View on a wall' }).click();

  const drawing = page.getByRole('img', { name: 'hanging above a sofa' }).locator('svg').first();
  for (const viewport of VIEWPORTS) {
    await test.step(`${viewport.width} × ${viewport.height}`, async () => {
      await page.setViewportSize(viewport);
      await expect.poll(() => measureWidth(drawing)).toBe(viewport.width);

      const workWidth = await measureWidth(page.getByTestId('wall-work'));
      const sofaWidth = await measureWidth(page.getByTestId('sofa'));
      expect(workWidth / sofaWidth).toBeCloseTo(0.5, 3);
    });
  }
});
