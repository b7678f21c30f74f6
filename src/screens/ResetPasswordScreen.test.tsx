import { screen } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createAuthResult } from '../../dev/testing/fixtures';
import { fillFields, waitForRequestBody } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

const REQUEST_ROUTE = 'POST /auth/password-reset';
const CONFIRM_ROUTE = 'POST /auth/password-reset/confirm';

async function renderCodeForm() {
  fakeServer.setRoute(REQUEST_ROUTE, () => null);
  fakeServer.setRoute(CONFIRM_ROUTE, () => createAuthResult());
  const services = await renderApp('reset-password', { user: null });
  await fillFields({ Email: 'buyer@example.com' });
  await pressButton('Send code');
  await screen.findByText('Check your email');
  return services;
}

async function submitCode(code: string) {
  await fillFields({ '6-digit code': code, 'New password': 'a new password' });
  await pressButton('Set new password');
}

test('a pasted code is sent as plain digits with its leading zero', async () => {
  await renderCodeForm();

  await submitCode('012 ３４５');

  expect(await waitForRequestBody(CONFIRM_ROUTE)).toEqual({
    email: 'buyer@example.com',
    code: '012345',
    newPassword: 'a new password',
  });
});

test('a correct code signs the user in', async () => {
  const { session } = await renderCodeForm();

  await submitCode('123456');

  await screen.findByText('Password changed. You’re signed in.');
  expect(session.state.getValue().status).toBe('signedIn');
});

test('a five-digit code is refused without a request', async () => {
  await renderCodeForm();

  await submitCode('12345');

  expect(await screen.findByText('Enter the 6 digits from the email.')).toBeOnTheScreen();
  expect(fakeServer.getRequests(CONFIRM_ROUTE)).toEqual([]);
});

test('a wrong code shows an error and keeps the new password', async () => {
  await renderCodeForm();
  fakeServer.setRoute(CONFIRM_ROUTE, () => new FakeFailure(400, 'invalidResetCode'));

  await submitCode('123456');

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue('a new password');
});

test('Send a new code repeats the request', async () => {
  await renderCodeForm();

  await pressButton('Send a new code');

  await screen.findByText(/Earlier codes no longer work/);
  expect(fakeServer.getRequests(REQUEST_ROUTE)).toHaveLength(2);
});

test('Use another email returns to the filled email form', async () => {
  await renderCodeForm();

  await pressButton('Use another email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('buyer@example.com');
});
