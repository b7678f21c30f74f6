import { screen } from '@testing-library/react-native';

import { createCurrentUser } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';

test('shows a guest the sign-in state', async () => {
  await renderApp('account', { user: null });

  expect(await screen.findByText('Sign in to manage your account')).toBeOnTheScreen();
});

test('shows an adult their email and no consent row', async () => {
  await renderApp('account');

  expect(await screen.findByText('buyer@example.com')).toBeOnTheScreen();
  expect(screen.queryByText('Guardian consent')).toBeNull();
});

test('shows a browse-only user that consent is needed', async () => {
  await renderApp('account', { user: createCurrentUser({ isBrowseOnly: true }) });

  expect(await screen.findByRole('button', { name: /Guardian consent/ })).toHaveTextContent(
    /Needed/,
  );
});

test('Change password opens its form', async () => {
  await renderApp('account');

  await pressButton('Change password');

  expect(await screen.findByLabelText('New password')).toBeOnTheScreen();
});
