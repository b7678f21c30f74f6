import { screen } from '@testing-library/react-native';

import { fakeServer } from '../../dev/testing/fakeServer';
import { createWork } from '../../dev/testing/fixtures';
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
