import { screen, userEvent } from '@testing-library/react-native';

import { FakeFailure, fakeServer } from '../../dev/testing/fakeServer';
import { createCurrentUser } from '../../dev/testing/fixtures';
import { waitForRequestBody } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { darkTheme } from '../constants/theme';

async function choosePreference(rowName: string, optionName: string) {
  await pressButton(rowName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

test('an artist sees their rating and follower count', async () => {
  const user = createCurrentUser({
    isArtist: true,
    ratingAvg: 4.9,
    ratingCount: 38,
    followerCount: 1284,
  });

  await renderApp('my-page', { user });

  expect(await screen.findByText('4.9 (38) · 1,284 followers')).toBeOnTheScreen();
});

test('the shortcuts show the server’s counts', async () => {
  fakeServer.setRoute('GET /me/badges', () => ({
    unreadNotificationCount: 0,
    unreadMessageCount: 0,
    pendingRequestCount: 1,
  }));
  fakeServer.setRoute('GET /me/summary', () => ({
    leadingAuctionCount: 2,
    followedArtistCount: 9,
    savedWorkCount: 1,
  }));

  await renderApp('my-page');

  for (const text of ['1 to answer', 'Leading in 2', '9 artists', '1 work']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a shortcut opens its screen', async () => {
  await renderApp('my-page');

  await pressButton('Following');

  expect(await screen.findByRole('heading', { name: 'Following' })).toBeOnTheScreen();
});

test.each([
  ['moderator', 1],
  ['member', 0],
] as const)('a %s sees %i Admin Reports rows', async (role, expectedCount) => {
  await renderApp('my-page', { user: createCurrentUser({ role }) });

  await screen.findByText('Blue Door');

  expect(screen.queryAllByText('Admin Reports')).toHaveLength(expectedCount);
});

test('a browse-only user has no Edit profile button', async () => {
  await renderApp('my-page', { user: createCurrentUser({ isBrowseOnly: true }) });

  await screen.findByText('Blue Door');

  expect(screen.queryByText('Edit profile')).not.toBeOnTheScreen();
});

test('a guest sees only the rows that need no account', async () => {
  await renderApp('my-page', { user: null });

  expect(await screen.findAllByText(/^(Appearance|Language|Help)$/)).toHaveLength(3);
  expect(screen.queryByText(/Notification|Blocked|Account and|Sign out/)).not.toBeOnTheScreen();
});

test('choosing Dark applies the dark theme', async () => {
  await renderApp('my-page', { user: null });

  await choosePreference('Appearance', 'Dark');

  expect(await screen.findByRole('heading', { name: 'My Page' })).toHaveStyle({
    color: darkTheme.colors.onSurface,
  });
});

test('choosing Korean translates the screen', async () => {
  await renderApp('my-page', { user: null });

  await choosePreference('Language', '한국어');

  expect(await screen.findByRole('heading', { name: '마이페이지' })).toBeOnTheScreen();
});

test('a confirmed sign-out revokes the refresh token', async () => {
  await renderApp('my-page');
  await pressButton('Sign out');
  await screen.findByText('Sign out of Geolda?');

  await pressButton('Sign out');

  await screen.findByText('You’re signed out.');
  expect(await waitForRequestBody('POST /auth/logout')).toEqual({ refreshToken: 'refresh-token' });
});

test('Sign out stays available when the profile fails to load', async () => {
  fakeServer.setRoute('POST /auth/refresh', () => new FakeFailure(503, 'serviceUnavailable'));

  await renderApp('my-page');

  await screen.findByText('We couldn’t load your profile');
  expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
});
