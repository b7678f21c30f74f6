import { screen } from '@testing-library/react-native';

import { createArtist } from '../../dev/testing/artistFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createPage } from '../../dev/testing/fixtures';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import type { ArtistWithLatestWork } from '../services/api/generated';

function serveFollowedArtists(artists: ArtistWithLatestWork[]) {
  fakeServer.setRoute('GET /me/following', () => createPage(artists));
}

test('shows a guest the sign-in state', async () => {
  await renderApp('following', { user: null });

  expect(await screen.findByText('Sign in to see the artists you follow')).toBeOnTheScreen();
});

test('lists a followed artist with the latest work', async () => {
  serveFollowedArtists([createArtist({ isFollowing: true })]);
  await renderApp('following');

  expect(await screen.findByText('Sea Studio')).toBeOnTheScreen();
  expect(screen.getByText('Surf at Hyeopjae')).toBeOnTheScreen();
  expect(screen.getByText('₩50,000')).toBeOnTheScreen();
});

test('an artist without works shows No works yet', async () => {
  serveFollowedArtists([createArtist({ isFollowing: true, latestWork: null })]);
  await renderApp('following');

  expect(await screen.findByText('No works yet')).toBeOnTheScreen();
});

test('a confirmed unfollow removes the artist', async () => {
  serveFollowedArtists([createArtist({ isFollowing: true })]);
  fakeServer.setRoute('DELETE /artists/artist-1/follow', () => serveFollowedArtists([]));
  await renderApp('following');

  await pressButton(/^Following Sea Studio/);
  await pressButton('Unfollow');

  expect(await screen.findByText('You aren’t following anyone yet')).toBeOnTheScreen();
});

test('the empty state opens Explore', async () => {
  serveFollowedArtists([]);
  await renderApp('following');

  await pressButton('Explore works');

  expect(await screen.findByRole('tab', { name: 'Explore', selected: true })).toBeOnTheScreen();
});
