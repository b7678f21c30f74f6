import { View } from 'react-native';

import type { Credentials, DeviceServices } from '../../src/services/device/types';

/** Drive the two components with fireEvent: `indexChange` on "pager" and `select` on "date-picker". */
export function createFakeDevice(initialCredentials: Credentials | null): DeviceServices {
  let storedCredentials = initialCredentials;
  return {
    tokenStore: {
      readCredentials: async () => storedCredentials,
      async writeCredentials(credentials) {
        storedCredentials = credentials;
      },
      async deleteCredentials() {
        storedCredentials = null;
      },
    },
    crashReporter: { setUserId: jest.fn(), reportError: jest.fn() },
    push: createFakePush(),
    files: {
      getFileSize: jest.fn(async () => 500_000),
      createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),
      persistFile: jest.fn(async (uri) => uri),
      getPersistedFileUri: (key) => key,
      deletePersistedFile: jest.fn(async () => {}),
      deleteAccountFiles: jest.fn(async () => {}),
    },
    requestPhotoPermission: jest.fn(async () => true),
    openSettings: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
    moveAccessibilityFocus: jest.fn(),
    Pager: (props) => <View testID="pager" {...props} />,
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  };
}

export function createFakePush(
  overrides: Partial<DeviceServices['push']> = {},
): DeviceServices['push'] {
  return {
    createChannels: jest.fn(async () => {}),
    getPermission: async () => 'undetermined',
    requestPermission: jest.fn(async () => 'denied' as const),
    getToken: async () => 'ExponentPushToken[device-1]',
    getInitialUrl: () => null,
    addTapListener: jest.fn(() => () => {}),
    ...overrides,
  };
}
