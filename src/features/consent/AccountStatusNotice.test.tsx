import { screen, userEvent } from '@testing-library/react-native';

import { createCurrentUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

test('a browse-only user’s notice opens the consent form', async () => {
  await renderApp('my-page', { user: createCurrentUser({ isBrowseOnly: true }) });

  await userEvent.press(await screen.findByText('You can only look around for now'));

  expect(await screen.findByText('Show them this screen')).toBeOnTheScreen();
});

test('a hidden user’s notice opens Help', async () => {
  await renderApp('my-page', { user: createCurrentUser({ status: 'hidden' }) });

  await userEvent.press(await screen.findByText('A moderator hid your account'));

  expect(await screen.findByText('help@geolda.example')).toBeOnTheScreen();
});

test('an active user has no notice', async () => {
  await renderApp('my-page');

  await screen.findByText('Blue Door');
  expect(screen.queryByText(/only look around/)).toBeNull();
});
