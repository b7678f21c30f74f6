import { screen } from '@testing-library/react-native';

import { serveArtist } from '../../../dev/testing/artistFixtures';
import { fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { createWork } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => fakeServer.setRoute('GET /works/work-1', () => createWork()));

test('shows the seller’s rating, followers and Follow button', async () => {
  serveArtist();
  await renderApp('works/work-1');

  expect(await screen.findByText('4.9 (38) · 1,284 followers')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Follow Sea Studio' })).toBeOnTheScreen();
});

test('still links to the seller when the profile fails to load', async () => {
  fakeServer.setRoute('GET /artists/artist-1', () => NETWORK_FAILURE);
  await renderApp('works/work-1');

  expect(await screen.findByRole('link', { name: 'Sea Studio' })).toBeOnTheScreen();
});
