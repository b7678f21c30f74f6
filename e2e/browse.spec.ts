import { expect, test } from './support/fixtures';

test('acceptance check 1: a guest sees the empty state, and Follow asks for sign-in', async ({
  openApp,
  signUp,
}) => {
  const page = await openApp('explore');
  await expect(page.getByText('No works match these filters')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Clear filters' })).toBeVisible();

  await (await signUp('Sea Studio')).publishWork();
  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByRole('button', { name: 'Follow Sea Studio' }).click();

  await expect(page.getByText('Sign in to follow Sea Studio')).toBeVisible();
});

test('color and size filters lead to a purchase request', async ({ openApp, signUp }) => {
  const [seller, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const [expectedWork] = await Promise.all([
    seller.publishWork({ title: 'Blue and fitting', widthCm: 80, heightCm: 60 }),
    seller.publishWork({ title: 'Blue but small', widthCm: 30, heightCm: 20 }),
    seller.publishWork({ title: 'Blue but too wide', widthCm: 100, heightCm: 60 }),
    seller.publishWork({ title: 'Gray' }, 'still_tide.jpg'),
  ]);
  const page = await openApp('explore', buyer);
  await expect(page.getByRole('link')).toHaveCount(4);

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '40–100 cm' }).click();
  await page.getByRole('button', { name: 'Fit my wall' }).click();
  await page.getByLabel('Maximum width').fill('90');
  await page.getByRole('radio', { name: 'Blue' }).click();
  await page.getByRole('button', { name: 'Show works' }).click();
  await expect(page.getByRole('link')).toHaveText([/Blue and fitting/]);
  await page.getByRole('link').click();
  await page.getByRole('button', { name: 'Request purchase' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect
    .poll(async () => (await buyer.http.get(`/works/${expectedWork.id}`)).data.transactionId)
    .not.toBeNull();
});

test('a double tap in the viewer enlarges the photo', async ({ openApp, signUp }) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const page = await openApp(`works/${work.id}`);
  await page.getByRole('button', { name: 'Enlarge photo 1 of 1' }).click();
  const photo = page.getByRole('img', { name: 'Photo 1 of 1' });
  await expect(photo).toBeInViewport({ ratio: 1 });

  await page.mouse.dblclick(195, 422);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(390 * 2);
});
