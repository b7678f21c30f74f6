import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/pickPhotos';

async function sendCommission(page: Page) {
  await page.getByRole('button', { name: 'Commission' }).click();
  await page.getByRole('radio', { name: 'Object' }).click();
  await page.getByLabel('Description').fill('A moon jar on a windowsill');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickPhotos(page, ['dev/artworks/moon_jar.jpg']);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
  await expect(page.getByLabel('Uploading photo 1')).toBeHidden();
  await page.getByLabel('Size').fill('40 × 30 cm');
  await page.getByLabel('Budget').fill('300000');
  await page.getByRole('button', { name: 'Send commission' }).click();
  await expect(page.getByText('Waiting for Sea Studio to answer')).toBeVisible();
}

async function acceptCommission(page: Page) {
  await page.getByRole('link', { name: /A moon jar on a windowsill/ }).click();
  await expect(page.getByRole('button', { name: 'Reference image 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Accept with a quote' }).click();
  await page.getByLabel('Quoted price').fill('320000');
  await page.getByRole('button', { name: 'Accept commission' }).click();
  await expect(page.getByText('Commission accepted')).toBeVisible();
}

test('acceptance check 10: an accepted commission is promised at its quote in both Commissions tabs', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Sea Studio');
  const buyer = await signUp('Blue Door');
  await artist.publishWork();
  const artistPage = await openApp('transactions?tab=commissions', artist);

  await sendCommission(await openApp(`artists/${artist.id}`, buyer));
  await acceptCommission(artistPage);

  await artistPage.getByRole('button', { name: 'Back' }).click();
  const buyerPage = await openApp('transactions?tab=commissions', buyer);
  for (const page of [artistPage, buyerPage]) {
    await expect(page.getByRole('link', { name: /moon jar.*Promised.*₩320,000/ })).toBeVisible();
  }
});
