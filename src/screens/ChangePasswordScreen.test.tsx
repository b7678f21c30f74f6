import { screen, waitFor } from '@testing-library/react-native';

import { fillFields, waitForRequestBody } from '../../dev/testing/accountForms';
import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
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

test('a guest sees the sign-in state', async () => {
  await renderApp('account/password', { user: null });

  expect(await screen.findByText('Sign in to change your password')).toBeOnTheScreen();
});
