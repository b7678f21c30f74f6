import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../dev/testing/fakeDevice';
import { fakeServer, NETWORK_FAILURE } from '../../dev/testing/fakeServer';
import { renderApp } from '../../dev/testing/renderApp';

const UPDATE_ROUTE = 'PUT /me/notification-settings';
const ALL_ENABLED = {
  messages: true,
  transactions: true,
  auctions: true,
  commissions: true,
  newWorks: true,
};

beforeEach(() => fakeServer.setRoute('GET /me/notification-settings', () => ALL_ENABLED));

test('switching a category off stores it on the server', async () => {
  fakeServer.setRoute(UPDATE_ROUTE, ({ body }) => body);
  await renderApp('notification-settings');

  await userEvent.press(await screen.findByRole('switch', { name: 'Auctions' }));

  await waitFor(() =>
    expect(fakeServer.getRequests(UPDATE_ROUTE)[0].body).toEqual({
      ...ALL_ENABLED,
      auctions: false,
    }),
  );
});

test('a failed change reverts the switch', async () => {
  fakeServer.setRoute(UPDATE_ROUTE, () => NETWORK_FAILURE);
  await renderApp('notification-settings');

  await userEvent.press(await screen.findByRole('switch', { name: 'Auctions' }));

  await screen.findByText('Check your connection and try again.');
  expect(await screen.findByRole('switch', { name: 'Auctions', checked: true })).toBeOnTheScreen();
});

test('a denied permission offers the system settings', async () => {
  const push = createFakePush({ getPermission: async () => 'denied' });
  const { device } = await renderApp('notification-settings', { device: { push } });

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
});

test('granting the permission registers the token', async () => {
  const push = createFakePush({ requestPermission: async () => 'granted' });
  await renderApp('notification-settings', { device: { push } });

  await userEvent.press(await screen.findByRole('button', { name: 'Turn on alerts' }));

  await waitFor(() => expect(fakeServer.getRequests('PUT /me/push-token')).toHaveLength(1));
});
