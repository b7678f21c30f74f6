import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import { keychainTokenStore } from './keychainTokenStore';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

const CREDENTIALS = { userId: 'user-1', refreshToken: 'refresh-token' };

beforeEach(() => keychainTokenStore.writeCredentials(CREDENTIALS));

test('reads the written credentials', async () => {
  expect(await keychainTokenStore.readCredentials()).toEqual(CREDENTIALS);
});

test('reads null after deletion', async () => {
  await keychainTokenStore.deleteCredentials();

  expect(await keychainTokenStore.readCredentials()).toBeNull();
});

test('reads null after a reinstallation that kept the keychain entry', async () => {
  await AsyncStorage.clear();

  expect(await keychainTokenStore.readCredentials()).toBeNull();
});

test('excludes the token from device transfers', () => {
  expect(Keychain.setGenericPassword.mock.lastCall[2].accessible).toBe('thisDeviceOnly');
});
