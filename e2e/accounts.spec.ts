import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { pickPhotos } from './support/pickPhotos';
import { pressButton } from './support/pressButton';

const RESET_CODE_PATTERN = /^\d{6}$/m;

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

test('a guest signs up from Follow, returns to the artist and follows', async ({
  signUp,
  openApp,
}) => {
  const artist = await signUp('Sea Studio');
  await artist.publishWork();
  const page = await openApp(`artists/${artist.id}`);

  await pressButton(page, /^Follow\b/);
  await expect(page.getByRole('heading', { name: 'Sign in to follow Sea Studio' })).toBeVisible();
  await pressButton(page, 'Create an account');
  await fillFields(page, {
    'Display name': 'Blue Door',
    Email: 'bluedoor@example.com',
    Password: '가'.repeat(25),
  });
  await page.getByRole('combobox', { name: 'Region' }).selectOption('jeju');
  await pressButton(page, 'Sign up');
  await pressButton(page, /^Follow\b/);

  await expect.poll(async () => (await artist.http.get('/me')).data.followerCount).toBe(1);
});

test('a sign-in survives a restart', async ({ signUp, openApp }) => {
  const user = await signUp('Blue Door');
  const page = await openApp('my-page');

  await pressButton(page, 'Sign in');
  await fillFields(page, { Email: user.email.toUpperCase(), Password: user.password });
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(page).toHaveURL(/my-page/);
  await page.reload();

  await expect(page.getByText('Blue Door')).toBeVisible();
});

test('signing out leaves nothing of the account on the device', async ({ signUp, openApp }) => {
  const user = await signUp('Blue Door');
  const page = await openApp('my-page', user);
  await expect(page.getByText('Blue Door')).toBeVisible();

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('alertdialog'), 'Sign out');
  await expect(page.getByText('You’re signed out.')).toBeVisible();
  await page.getByRole('tab', { name: 'My Page' }).click();

  await expect(page.getByText('Welcome to Geolda')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState())).not.toContain(user.id);
});

test('a password reset signs this device in and the other device out', async ({
  server,
  signUp,
  openApp,
}) => {
  const user = await signUp('Blue Door');
  const otherDevice = await openApp('my-page', user);
  await expect(otherDevice.getByText('Blue Door')).toBeVisible();
  const page = await openApp('my-page');

  await pressButton(page, 'Sign in');
  await fillFields(page, { Email: user.email });
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await expect.poll(() => server.output).toMatch(RESET_CODE_PATTERN);
  const [code = ''] = RESET_CODE_PATTERN.exec(server.output) ?? [];
  await fillFields(page, { '6-digit code': code, 'New password': 'a new password' });
  await pressButton(page, 'Set new password');

  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await expect(otherDevice.getByText('You were signed out.')).toBeVisible();
});

test('an edited name and avatar appear on My Page', async ({ signUp, openApp }) => {
  const page = await openApp('my-page', await signUp('Blue Door'));

  await pressButton(page, 'Edit profile');
  await fillFields(page, { 'Display name': 'Red Door' });
  await pressButton(page, 'Add photo');
  await pickPhotos(page, ['dev/artworks/moon_jar.jpg']);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByText('Red Door')).toBeVisible();
  await expect(page.locator('img[src$="480.webp"]')).not.toHaveJSProperty('naturalWidth', 0);
});

test('the chosen theme and language apply and survive a restart', async ({ openApp }) => {
  const page = await openApp('my-page');
  const koreanHeading = page.getByRole('heading', { name: '마이페이지' });

  await pressButton(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: '한국어' }).click();
  await expect(koreanHeading).toBeVisible();
  await page.reload();

  await expect(koreanHeading).toHaveCSS('color', 'rgb(245, 245, 245)');
});
