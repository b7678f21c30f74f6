import { screen, userEvent } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage, createUserSummary } from '../../dev/testing/fixtures';
import { renderApp, setOnline } from '../../dev/testing/renderApp';

async function renderBlockedUser() {
  fakeServer.setRoute('GET /me/blocked-users', () => createPage([createUserSummary()]));
  await renderApp('blocked');
  return screen.findByRole('button', { name: 'Unblock Sea Studio' });
}

test('shows a guest the sign-in state', async () => {
  await renderApp('blocked', { user: null });

  expect(await screen.findByText('Sign in to see who you’ve blocked')).toBeOnTheScreen();
});

test('unblocking the only member shows the empty state', async () => {
  const unblockButton = await renderBlockedUser();
  fakeServer.setRoute('DELETE /users/artist-1/block', () =>
    fakeServer.setRoute('GET /me/blocked-users', () => createPage([])),
  );

  await userEvent.press(unblockButton);

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

test('Unblock is disabled while offline', async () => {
  const unblockButton = await renderBlockedUser();

  await setOnline(false);

  expect(unblockButton).toBeDisabled();
});
