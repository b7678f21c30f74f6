import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/pickPhotos';

test('acceptance check 2: a published work is found by category, region and price', async ({
  openApp,
  signUp,
}) => {
  const page = await openApp('explore', await signUp('Sea Studio'));
  await page.getByLabel('Sell', { exact: true }).click();
  await page.getByRole('button', { name: 'Add photo' }).click();
  await pickPhotos(page, ['dev/artworks/cosmos_road.jpg', 'dev/artworks/barley_wind.jpg']);
  await expect(page.getByRole('button', { name: 'Set as cover' })).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Title').fill('Cosmos Road');
  await page.getByRole('combobox', { name: 'Category' }).selectOption('painting');
  await page.getByLabel('Medium').fill('Oil on canvas');
  await page.getByRole('combobox', { name: 'Region' }).selectOption('jeju');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('50000');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('1 / 2')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('radio', { name: 'Painting' }).click();
  await page.getByRole('button', { name: /^Filters/ }).click();
  await page.getByRole('combobox', { name: 'Region' }).selectOption('jeju');
  await page.getByLabel('Minimum price').fill('40000');
  await page.getByLabel('Maximum price').fill('60000');
  const filteredResponse = page.waitForResponse(/maxPrice=60000/);
  await page.getByRole('button', { name: 'Show works' }).click();
  await filteredResponse;

  await expect(page.getByRole('link')).toHaveText([/Cosmos Road.*₩50,000/]);
});

test('a withdrawn work is relisted as an auction', async ({ openApp, signUp }) => {
  const seller = await signUp('Sea Studio');
  const page = await openApp(`works/${(await seller.publishWork()).id}`, seller);
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();

  await page.getByRole('button', { name: 'Relist' }).click();
  await page.getByRole('tab', { name: 'Price' }).click();
  await page.getByRole('radio', { name: 'Auction' }).click();
  await page.getByLabel('Starting price').fill('100000');
  await page.getByLabel('Minimum increment').fill('5000');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Your work is on sale.')).toBeVisible();
  expect((await seller.http.get('/works')).data.items).toMatchObject([
    { saleType: 'auction', currentPrice: 100_000 },
  ]);
});

test('a retry after a lost response leaves one draft, with the latest title', async ({
  openApp,
  signUp,
}) => {
  const page = await openApp('editor', await signUp('Sea Studio'));
  await page.getByRole('tab', { name: 'Details' }).click();
  await page.getByLabel('Title').fill('Sunset');
  await page.route('**/works', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await page.getByRole('button', { name: 'Save draft' }).click();
  await expect(page.getByText('Check your connection and try again.')).toBeVisible();

  await page.getByLabel('Title').fill('Sunrise');
  await page.getByRole('button', { name: 'Save draft' }).click();

  await expect(page.getByRole('link')).toHaveText([/Sunrise/]);
});

test('My listings finds a work by a part of its title', async ({ openApp, signUp }) => {
  const seller = await signUp('Sea Studio');
  await seller.publishWork({ title: '달항아리' });
  await seller.publishWork();
  const page = await openApp('my-listings', seller);

  await page.getByRole('searchbox').fill('항아리');

  await expect(page.getByRole('link')).toHaveText([/달항아리/]);
});

test('a new request appears while My listings is open', async ({ openApp, signUp }) => {
  const [seller, buyer] = await Promise.all([signUp('Sea Studio'), signUp('Blue Door')]);
  const work = await seller.publishWork();
  const page = await openApp('my-listings', seller);
  await expect(page.getByText(work.title)).toBeVisible();

  await buyer.http.post('/transactions', { workId: work.id, expectedPrice: work.price });

  await expect(page.getByText('Answer 1 purchase request')).toBeVisible();
});

test('an edited price shows on Work Detail', async ({ openApp, signUp }) => {
  const seller = await signUp('Sea Studio');
  const page = await openApp(`works/${(await seller.publishWork()).id}`, seller);

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('tab', { name: 'Price' }).click();
  await page.getByRole('textbox', { name: 'Price' }).fill('45000');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('₩45,000').last()).toBeVisible();
});

test('a drawing with a transparent background is stored on white', async ({ openApp, signUp }) => {
  const page = await openApp('editor', await signUp('Sea Studio'));
  const dataUrl = await page.evaluate(() => document.createElement('canvas').toDataURL());
  const buffer = Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64');
  await page.getByRole('button', { name: 'Add photo' }).click();
  const uploadResponse = page.waitForResponse('**/media');

  await pickPhotos(page, { name: 'drawing.png', mimeType: 'image/png', buffer });

  expect(await (await uploadResponse).json()).toMatchObject({ placeholderColor: '#ffffff' });
});
