import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { fillFields, waitForRequestBody } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp, setOnline } from '../../dev/testing/renderApp';

const renderSignIn = () => renderApp('sign-in', { user: null });

async function submitSignInForm(): Promise<void> {
  await fillFields({ Email: 'buyer@example.com', Password: 'a long password' });
  await pressButton('Sign in');
}

test('the title names the action that opened the screen', async () => {
  await renderApp('', { user: null });

  await userEvent.press(screen.getByRole('tab', { name: 'Sell' }));

  expect(
    await screen.findByRole('heading', { name: 'Sign in to sell your work' }),
  ).toBeOnTheScreen();
});

test('signing in returns to the previous screen and refetches it with the token', async () => {
  fakeServer.setRoute('GET /works/work-1', ({ config }) =>
    createWork({ title: config.headers.Authorization ? 'Fetched with token' : 'Fetched as guest' }),
  );
  await renderApp('works/work-1', { user: null });
  await pressButton('Request purchase');

  await submitSignInForm();

  expect(await screen.findByRole('heading', { name: 'Fetched with token' })).toBeOnTheScreen();
});

test('signing in stores the refresh token in the token store', async () => {
  const { device } = await renderSignIn();

  await submitSignInForm();

  await screen.findByText('You’re signed in.');
  expect(await device.tokenStore.readCredentials()).toEqual({
    userId: 'buyer-1',
    refreshToken: 'refresh-token',
  });
});

test('the return key submits a trimmed email and an untrimmed password', async () => {
  await renderSignIn();
  await fillFields({ Email: ' \u202Abuyer@example.com\u202C ' });

  await userEvent.type(screen.getByLabelText('Password'), ' a ', { submitEditing: true });

  expect(await waitForRequestBody('POST /auth/login')).toEqual({
    email: 'buyer@example.com',
    password: ' a ',
  });
});

test('an empty form shows an error under each field and sends nothing', async () => {
  await renderSignIn();

  await pressButton('Sign in');

  expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  expect(fakeServer.getRequests('POST /auth/login')).toEqual([]);
});

test.each([
  [/email or password is wrong/, new FakeFailure(401, 'invalidCredentials')],
  [/too many tries/, new FakeFailure(429, 'rateLimited')],
  [/Check your connection/, NETWORK_FAILURE],
])('a failure shows %s and keeps the input', async (expectedMessage, failure) => {
  fakeServer.setRoute('POST /auth/login', () => failure);
  await renderSignIn();

  await submitSignInForm();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('buyer@example.com');
});

test('Forgot password carries the typed email to the reset screen', async () => {
  await renderSignIn();
  await fillFields({ Email: 'buyer@example.com' });

  await pressButton('Forgot password?');

  await screen.findByText('Forgot your password?');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('buyer@example.com');
});

test('offline, the button is disabled with a reason', async () => {
  await renderSignIn();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('a refused refresh token opens Sign in with an explanation', async () => {
  fakeServer.setRoute('POST /auth/refresh', () => new FakeFailure(401, 'unauthenticated'));

  await renderApp('my-page');

  await waitFor(() => expect(screen.getByText(/You were signed out/)).toBeOnTheScreen());
});
