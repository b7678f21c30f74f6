import { screen, waitFor } from '@testing-library/react-native';

import { serveArtist } from '../../../dev/testing/artistFixtures';
import { fakeServer, NETWORK_FAILURE } from '../../../dev/testing/fakeServer';
import { createWork } from '../../../dev/testing/fixtures';
import { pressButton } from '../../../dev/testing/pressButton';
import { renderApp } from '../../../dev/testing/renderApp';

beforeEach(() => {
  serveArtist();
  fakeServer.setRoute('GET /works/work-1', () => createWork());
});

test.each([
  ['works/work-1', 'Surf at Hyeopjae · Sea Studio'],
  ['artists/artist-1', 'Sea Studio'],
])('Share on %s shares its page under the configured public URL', async (path, title) => {
  fakeServer.setRoute('GET /config', () => ({ publicUrl: 'https://geolda.example' }));
  const { device } = await renderApp(path, { user: null });

  await pressButton('Share');

  await waitFor(() =>
    expect(device.shareLink).toHaveBeenCalledWith(title, `https://geolda.example/share/${path}`),
  );
});

test('Share shows the error when the config cannot be loaded', async () => {
  fakeServer.setRoute('GET /config', () => NETWORK_FAILURE);
  await renderApp('artists/artist-1');

  await pressButton('Share');

  expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
});
