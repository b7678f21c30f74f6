import { patchResponse } from './captureSteps';
import { defineCaptures } from './defineCaptures';
import { pressButton } from '../../e2e/support/pressButton';
import logins from '../logins.json';

const serveExtremeProfile = patchResponse(/\/me$/, () => ({
  displayName: '바닷가작은작업실에서그림그리는사람들모임',
  avatarUrl: null,
  followerCount: 1_284_000,
}));

defineCaptures([
  { name: 'sign-in', path: 'sign-in?action=follow&name=Sea Studio', hasOfflineState: true },
  {
    name: 'sign-in-invalid',
    path: 'sign-in',
    interact: (page, text) => pressButton(page, text.common.signIn),
  },
  {
    name: 'sign-in-refused',
    path: 'sign-in',
    async interact(page, text) {
      await page.getByLabel(text.auth.email, { exact: true }).fill('name@example.com');
      await page.getByLabel(text.auth.password, { exact: true }).fill(logins.password);
      await pressButton(page, text.common.signIn);
      await page.getByText(text.errors.invalidCredentials).waitFor();
    },
  },
  { name: 'sign-up', path: 'sign-up', hasOfflineState: true },
  {
    name: 'sign-up-errors',
    path: 'sign-up',
    async interact(page, text) {
      await page.getByLabel(text.auth.email, { exact: true }).fill('name@example');
      await page.getByLabel(text.auth.password, { exact: true }).fill('short');
      await page.getByLabel(text.auth.signUp.birthYear).fill('12');
      await pressButton(page, text.auth.signUp.submit);
    },
  },
  {
    name: 'sign-up-minor',
    path: 'sign-up',
    async interact(page, text) {
      await page.getByLabel(text.auth.signUp.birthYear).fill(String(new Date().getFullYear() - 12));
      await page.getByRole('checkbox').click();
      await page.getByText(text.auth.signUp.guardianEmailHint).scrollIntoViewIfNeeded();
    },
  },
  { name: 'reset-password', path: 'reset-password', hasOfflineState: true },
  {
    name: 'reset-password-code',
    path: 'reset-password?email=name@example.com',
    async interact(page, text) {
      await pressButton(page, text.auth.reset.sendCode);
      await page.getByText(text.auth.reset.codeHeading).waitFor();
    },
  },
  { name: 'change-password', login: 'buyer', path: 'account/password', hasOfflineState: true },
  { name: 'change-password-guest', path: 'account/password' },
  { name: 'my-page', login: 'artist', path: 'my-page', endpoint: /^\/me\b/ },
  { name: 'my-page-extreme', login: 'artist', path: 'my-page', preparePage: serveExtremeProfile },
  { name: 'my-page-guest', path: 'my-page' },
  { name: 'my-page-moderator', login: 'moderator', path: 'my-page' },
  {
    name: 'my-page-appearance',
    path: 'my-page',
    interact: (page, text) => page.getByRole('button', { name: text.myPage.appearance }).click(),
  },
  {
    name: 'my-page-language',
    path: 'my-page',
    interact: (page, text) => page.getByRole('button', { name: text.myPage.language }).click(),
  },
  {
    name: 'my-page-sign-out',
    login: 'buyer',
    path: 'my-page',
    interact: (page, text) => pressButton(page, text.myPage.signOut.label),
  },
  { name: 'edit-profile', login: 'artist', path: 'edit-profile', endpoint: /^\/me$/ },
  {
    name: 'edit-profile-discard-dialog',
    login: 'artist',
    path: 'edit-profile',
    async interact(page, text) {
      await page.getByRole('textbox').first().fill('Wave Studio');
      await pressButton(page, text.common.back);
    },
  },
  { name: 'edit-profile-guest', path: 'edit-profile' },
]);
