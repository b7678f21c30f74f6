import { expect, test } from './support/fixtures';

test('a work saved in Explore appears in Saved', async ({ signUp, openApp }) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const page = await openApp('explore', await signUp('Blue Door'));

  await page.getByRole('button', { name: `Save ${work.title}` }).click();
  await page.getByRole('tab', { name: 'My Page' }).click();
  await page.getByText('Saved', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: work.title })).toBeVisible();
});

test('pressing a filled heart removes the work from Saved', async ({ signUp, openApp }) => {
  const work = await (await signUp('Sea Studio')).publishWork();
  const buyer = await signUp('Blue Door');
  await buyer.http.put(`/works/${work.id}/save`);
  const page = await openApp('saved', buyer);

  await page.getByRole('button', { name: `Remove ${work.title} from saved` }).click();

  await expect(page.getByText('Nothing saved yet')).toBeVisible();
});
