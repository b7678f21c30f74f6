import * as Keychain from 'react-native-keychain';

import type { TokenStore } from './types';

const service = 'kr.geolda.app.refreshToken';

export const keychainTokenStore: TokenStore = {
  async readCredentials() {
    const entry = await Keychain.getGenericPassword({ service });
    return entry ? { userId: entry.username, refreshToken: entry.password } : null;
  },

  async writeCredentials({ userId, refreshToken }) {
    await Keychain.setGenericPassword(userId, refreshToken, {
      service,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async deleteCredentials() {
    await Keychain.resetGenericPassword({ service });
  },
};
