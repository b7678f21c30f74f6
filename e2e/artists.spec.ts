import { expect, test } from './support/fixtures';

test('acceptance check 11: a followed artist gains a follower and appears in Following', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Sea Studio');
  await artist.publishWork();
  const page = await openApp(`artists/${artist.id}`, await signUp('Blue Door'));
  await expect(page.getByLabel('0, Followers')).toBeVisible();

  await page.getByRole('button', { name: 'Follow Sea Studio' }).click();

  await expect(page.getByLabel('1, Follower')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Following', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Following' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Sea Studio 1 follower' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Latest work Surf at Hyeopjae' })).toBeVisible();
});

test('a shared profile opens a page that leads to the work and its app link', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Sea Studio');
  const work = await artist.publishWork();
  const page = await openApp(`artists/${artist.id}`);

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share' }).click();
  const sharePage = await popupPromise;
  await sharePage.getByRole('link', { name: work.title }).click();

  await expect(sharePage.getByRole('img', { name: work.title })).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(sharePage.getByRole('link', { name: 'Open in Geolda' })).toHaveAttribute(
    'href',
    `geolda://works/${work.id}`,
  );
});
