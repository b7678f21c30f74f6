import { screen, waitFor } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createAuthResult } from '../../dev/testing/fixtures';
import { fillFields, waitForRequestBody } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const ROUTE = 'PUT /me/password';

async function submitNewPassword(newPassword: string, response: FakeFailure | null = null) {
  fakeServer.setRoute(ROUTE, () => response);
  await renderApp('account/password');
  await fillFields({ 'Current password': 'old password', 'New password': newPassword });
  await pressButton('Change password');
}

test('submitting sends both passwords', async () => {
  await submitNewPassword('new password');

  expect(await waitForRequestBody(ROUTE)).toEqual({
    currentPassword: 'old password',
    newPassword: 'new password',
  });
});

test('a successful change confirms and closes the screen', async () => {
  await submitNewPassword('new password');

  expect(await screen.findByText('Password changed.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Current password')).not.toBeOnTheScreen());
});

test('a wrong current password shows an error under its field', async () => {
  await submitNewPassword('new password', new FakeFailure(403, 'wrongPassword'));

  expect(
    await screen.findByRole('alert', { name: 'That isn’t your current password.' }),
  ).toBeOnTheScreen();
});

test('a short new password is refused without a request', async () => {
  await submitNewPassword('short');

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(fakeServer.getRequests(ROUTE)).toEqual([]);
});

test('a reset through Forgot password returns to Account instead of this form', async () => {
  fakeServer.setRoute('POST /auth/password-reset', () => null);
  fakeServer.setRoute('POST /auth/password-reset/confirm', () => createAuthResult());
  await renderApp('account');
  await pressButton('Change password');
  await fillFields({ 'Current password': 'wrong password' });

  await pressButton('Forgot password?');
  await pressButton('Send code');
  await fillFields({ '6-digit code': '123456', 'New password': 'new password' });
  await pressButton('Set new password');

  expect(await screen.findByRole('heading', { name: 'Account and data' })).toBeOnTheScreen();
});

test('a guest sees the sign-in state', async () => {
  await renderApp('account/password', { user: null });

  expect(await screen.findByText('Sign in to change your password')).toBeOnTheScreen();
});
