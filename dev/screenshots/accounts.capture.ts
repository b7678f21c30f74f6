import type { Page } from '@playwright/test';

import { defineCaptures } from './defineCaptures';

async function serveExtremeProfile(page: Page): Promise<void> {
  await page.route('**/me', async (route) => {
    const response = await route.fetch();
    const overrides = {
      displayName: '바닷가작은작업실에서그림그리는사람들모임',
      avatarUrl: null,
      followerCount: 1_284_000,
    };
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
}

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).click();
}

defineCaptures([
  { name: 'sign-in', path: 'sign-in?action=follow&name=Sea Studio' },
  {
    name: 'sign-in-invalid',
    path: 'sign-in',
    interact: (page, text) => clickButton(page, text.common.signIn),
  },
  { name: 'sign-up', path: 'sign-up' },
  {
    name: 'sign-up-minor',
    path: 'sign-up',
    async interact(page, text) {
      await page.getByLabel(text.auth.signUp.birthYear).fill(String(new Date().getFullYear() - 12));
      await page.getByRole('checkbox').click();
      await page.getByText(text.auth.signUp.guardianEmailHint).scrollIntoViewIfNeeded();
    },
  },
  { name: 'reset-password', path: 'reset-password' },
  {
    name: 'reset-password-code',
    path: 'reset-password?email=name@example.com',
    async interact(page, text) {
      await clickButton(page, text.auth.reset.sendCode);
      await page.getByText(text.auth.reset.codeHeading).waitFor();
    },
  },
  { name: 'change-password', login: 'buyer', path: 'account/password' },
  { name: 'change-password-guest', path: 'account/password' },
  { name: 'my-page', login: 'artist', path: 'my-page', endpoint: /^\/me\b/ },
  { name: 'my-page-extreme', login: 'artist', path: 'my-page', preparePage: serveExtremeProfile },
  { name: 'my-page-guest', path: 'my-page' },
  { name: 'my-page-moderator', login: 'moderator', path: 'my-page' },
  {
    name: 'my-page-appearance',
    path: 'my-page',
    interact: (page, text) => clickButton(page, text.myPage.appearance),
  },
  {
    name: 'my-page-language',
    path: 'my-page',
    interact: (page, text) => clickButton(page, text.myPage.language),
  },
  {
    name: 'my-page-sign-out',
    login: 'buyer',
    path: 'my-page',
    interact: (page, text) => clickButton(page, text.myPage.signOut.label),
  },
  { name: 'edit-profile', login: 'artist', path: 'edit-profile', endpoint: /^\/me$/ },
  { name: 'edit-profile-guest', path: 'edit-profile' },
]);
