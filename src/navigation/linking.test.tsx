import { screen } from '@testing-library/react-native';

import { serveArtist } from '../../dev/testing/artistFixtures';
import { fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
import { fillFields } from '../../dev/testing/forms';
import { pressButton } from '../../dev/testing/pressButton';
import { renderApp } from '../../dev/testing/renderApp';
import { tapPushNotification } from '../../dev/testing/tapPushNotification';

test('Back after a link to another work returns to the first work', async () => {
  fakeServer.setRoute('GET /works/work-1', () => createWork());
  fakeServer.setRoute('GET /works/work-2', () => createWork({ id: 'work-2', title: 'Moon Jar' }));
  const { device } = await renderApp('works/work-1');
  await tapPushNotification(device, 'works/work-2');
  await screen.findByRole('heading', { name: 'Moon Jar' });

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Surf at Hyeopjae' })).toBeOnTheScreen();
});

test('a link to another artist’s commission form opens an empty form', async () => {
  serveArtist();
  serveArtist({ id: 'artist-2', displayName: 'Icheon Kiln' });
  const { device } = await renderApp('artists/artist-2');
  await screen.findByRole('heading', { name: 'Icheon Kiln' });
  await tapPushNotification(device, 'artists/artist-1/commission');
  await fillFields({ Description: 'A moon jar' });

  await tapPushNotification(device, 'artists/artist-2/commission');

  await screen.findByText('Icheon Kiln');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});
