import { screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../../dev/testing/fakeDevice';
import { fakeServer } from '../../../dev/testing/fakeServer';
import { createCurrentUser } from '../../../dev/testing/fixtures';
import { renderApp } from '../../../dev/testing/renderApp';
import { tapPushNotification } from '../../../dev/testing/tapPushNotification';

const TOKEN_BODY = { token: 'ExponentPushToken[device-1]' };

function createPermittedDevice() {
  return { push: createFakePush({ getPermission: async () => 'granted' }) };
}

test('launch does not ask for the permission', async () => {
  const { device } = await renderApp('');

  expect(device.push.requestPermission).not.toHaveBeenCalled();
});

test('launch creates a channel for every category that the server sends', async () => {
  const { device } = await renderApp('');

  const [channelNames] = device.push.createChannels.mock.lastCall;
  expect(Object.keys(channelNames)).toEqual([
    'messages',
    'transactions',
    'auctions',
    'commissions',
    'newWorks',
    'account',
  ]);
});

test('a signed-in device registers its token', async () => {
  await renderApp('', { device: createPermittedDevice() });

  await waitFor(() =>
    expect(fakeServer.getRequests('PUT /me/push-token')[0].body).toEqual(TOKEN_BODY),
  );
});

test('a guest device unregisters its token', async () => {
  await renderApp('', { user: null, device: createPermittedDevice() });

  await waitFor(() =>
    expect(fakeServer.getRequests('POST /push-tokens/unregister')[0].body).toEqual(TOKEN_BODY),
  );
});

test('a tap that launches the app opens the target screen', async () => {
  const push = createFakePush({ getInitialUrl: () => 'geolda://notifications' });

  await renderApp('', { device: { push } });

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test('a tap while the app runs opens the target screen', async () => {
  const { device } = await renderApp('');

  await tapPushNotification(device, 'notifications');

  expect(await screen.findByRole('heading', { name: 'Notifications' })).toBeOnTheScreen();
});

test('an account in another language is updated to the language of the app', async () => {
  await renderApp('', { user: createCurrentUser({ language: 'ko' }) });

  await waitFor(() =>
    expect(fakeServer.getRequests('PATCH /me')[0].body).toEqual({ language: 'en' }),
  );
});
