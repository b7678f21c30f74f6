import { screen, userEvent } from '@testing-library/react-native';

import { serveArtist } from '../../dev/testing/artistFixtures';
import { FakeFailure, fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { createCurrentUser } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp, setOnline } from '../../dev/testing/renderApp';
import { tapPushNotification } from '../../dev/testing/tapPushNotification';

const PATH = 'artists/artist-1';
const FOLLOW_ROUTE = 'PUT /artists/artist-1/follow';
const FOLLOW_LABEL = 'Follow Sea Studio';
const UNFOLLOW_LABEL = 'Following Sea Studio. Unfollow';

beforeEach(() => serveArtist());

test('shows the bio, region, statistics and works', async () => {
  await renderApp(PATH, { user: null });

  expect(await screen.findByText('Surf at Hyeopjae')).toBeOnTheScreen();
  expect(screen.getByText('I paint the sea.')).toBeOnTheScreen();
  expect(screen.getByText('Jeju · Joined March 2026')).toBeOnTheScreen();
  expect(screen.getByLabelText('1,284, Followers')).toBeOnTheScreen();
  expect(screen.getByLabelText('4.9, 38 reviews')).toBeOnTheScreen();
});

test('an unrated artist has no average', async () => {
  serveArtist({ ratingAvg: null, ratingCount: 0 });
  await renderApp(PATH);

  expect(await screen.findByLabelText('–, 0 reviews')).toBeOnTheScreen();
});

test('Follow updates the button and the follower count', async () => {
  fakeServer.setRoute(FOLLOW_ROUTE, () => serveArtist({ isFollowing: true, followerCount: 1285 }));
  await renderApp(PATH);

  await pressButton(FOLLOW_LABEL);

  expect(await screen.findByRole('button', { name: UNFOLLOW_LABEL })).toBeOnTheScreen();
  expect(screen.getByText('1,285')).toBeOnTheScreen();
});

test('pressing Following unfollows the artist', async () => {
  serveArtist({ isFollowing: true });
  fakeServer.setRoute('DELETE /artists/artist-1/follow', () => serveArtist());
  await renderApp(PATH);

  await pressButton(UNFOLLOW_LABEL);

  expect(await screen.findByRole('button', { name: FOLLOW_LABEL })).toBeOnTheScreen();
});

test('a failed follow shows the error', async () => {
  fakeServer.setRoute(FOLLOW_ROUTE, () => NETWORK_FAILURE);
  await renderApp(PATH);

  await pressButton(FOLLOW_LABEL);

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});

test('Follow while offline explains why and sends nothing', async () => {
  await renderApp(PATH);
  await screen.findByText('Surf at Hyeopjae');
  await setOnline(false);

  await pressButton(FOLLOW_LABEL);

  expect(await screen.findByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
  expect(fakeServer.getRequests(FOLLOW_ROUTE)).toEqual([]);
});

test.each([FOLLOW_LABEL, 'Message', 'Commission'])('%s asks a guest to sign in', async (name) => {
  await renderApp(PATH, { user: null });

  await pressButton(name);

  expect(await screen.findByText(/^Sign in to .* Sea Studio$/)).toBeOnTheScreen();
});

test('the Reviews tab replaces the works', async () => {
  await renderApp(PATH);
  await screen.findByText('Surf at Hyeopjae');

  await userEvent.press(screen.getByRole('tab', { name: 'Reviews' }));

  expect(screen.getByRole('tab', { name: 'Reviews' })).toBeSelected();
  expect(screen.queryByText('Surf at Hyeopjae')).not.toBeOnTheScreen();
});

test('a link to another artist resets the selected tab', async () => {
  serveArtist({ id: 'artist-2', displayName: 'Icheon Kiln' });
  const { device } = await renderApp(PATH);
  await userEvent.press(await screen.findByRole('tab', { name: 'Reviews' }));

  await tapPushNotification(device, 'artists/artist-2');

  await screen.findByRole('heading', { name: 'Icheon Kiln' });
  expect(screen.getByRole('tab', { name: 'Works' })).toBeSelected();
});

test('a buyer’s profile opens on Reviews', async () => {
  serveArtist({ isArtist: false, latestWork: null, workCount: 0 });
  await renderApp(PATH);

  expect(await screen.findByRole('tab', { name: 'Reviews', selected: true })).toBeOnTheScreen();
});

test('a buyer’s profile has no Commission button', async () => {
  serveArtist({ isArtist: false });
  await renderApp(PATH);

  await screen.findByRole('button', { name: 'Message' });

  expect(screen.queryByRole('button', { name: 'Commission' })).not.toBeOnTheScreen();
});

test('the own profile has Edit profile instead of Follow and the menu', async () => {
  await renderApp(PATH, { user: createCurrentUser({ id: 'artist-1' }) });

  expect(await screen.findByRole('button', { name: 'Edit profile' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: FOLLOW_LABEL })).not.toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'More options' })).not.toBeOnTheScreen();
});

test('the menu has Report and Block', async () => {
  await renderApp(PATH);

  await pressButton('More options');

  expect(await screen.findByRole('button', { name: 'Report' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block' })).toBeOnTheScreen();
});

test('an artist without works shows the empty state', async () => {
  serveArtist({ latestWork: null, workCount: 0 });
  await renderApp(PATH);

  expect(await screen.findByText('No works yet')).toBeOnTheScreen();
});

test('a 404 shows the not-found state with a Back button', async () => {
  fakeServer.setRoute('GET /artists/artist-1', () => new FakeFailure(404, 'notFound'));
  await renderApp(PATH);

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
