import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { expoPushService } from './expoPushService';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: async ({ projectId }) => ({ data: `token-of-${projectId}` }),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

function createTapResponse(data) {
  return { notification: { request: { content: { data } } } };
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps permission status %o to %s', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await expoPushService.getPermission()).toBe(expected);
});

test('creates channels on Android only', async () => {
  await expoPushService.createChannels({ messages: 'Messages' });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test.each([
  [undefined, null],
  ['project-1', 'token-of-project-1'],
])('project ID %s gives token %s', async (projectId, expected) => {
  Constants.expoConfig.extra = { eas: { projectId } };

  expect(await expoPushService.getToken()).toBe(expected);
});

test('returns the URL of the notification that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(
    createTapResponse({ url: 'geolda://works/1' }),
  );

  expect(expoPushService.getInitialUrl()).toBe('geolda://works/1');
});

test('reports only taps that carry a URL', () => {
  const listener = jest.fn();
  expoPushService.addTapListener(listener);
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitTap(createTapResponse({}));
  emitTap(createTapResponse({ url: 'geolda://works/1' }));

  expect(listener.mock.calls).toEqual([['geolda://works/1']]);
});

test('a tap while the app runs clears the stored launch response', () => {
  Notifications.clearLastNotificationResponse.mockClear();
  expoPushService.addTapListener(jest.fn());
  const [emitTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitTap(createTapResponse({ url: 'geolda://works/1' }));

  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
