import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { TokenStore } from './types';
import { storageKeys } from '../../constants/storageKeys';

const service = 'kr.geolda.app.refreshToken';

export const keychainTokenStore: TokenStore = {
  async readCredentials() {
    // iOS keeps keychain entries after an uninstall, but deletes AsyncStorage.
    if ((await AsyncStorage.getItem(storageKeys.installationMarker)) === null) {
      return null;
    }
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? { userId: entry.username, refreshToken: entry.password } : null;
  },

  async writeCredentials({ userId, refreshToken }) {
    await Keychain.setGenericPassword(userId, refreshToken, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(storageKeys.installationMarker, 'true');
  },

  async deleteCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
