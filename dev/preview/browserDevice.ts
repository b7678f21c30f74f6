import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFileAccess } from './browserFileAccess';
import { BrowserPager } from './BrowserPager';
import type { DeviceServices } from '../../src/services/device/types';

export const browserDevice: DeviceServices = {
  tokenStore: {
    readCredentials: async () => JSON.parse(localStorage.getItem('credentials') ?? 'null'),
    writeCredentials: async (credentials) =>
      localStorage.setItem('credentials', JSON.stringify(credentials)),
    deleteCredentials: async () => localStorage.removeItem('credentials'),
  },
  crashReporter: { setUserId: () => {}, reportError: (error) => console.error(error) },
  push: {
    createChannels: async () => {},
    getPermission: async () => 'undetermined',
    requestPermission: async () => 'denied',
    getToken: async () => null,
    getInitialUrl: () => null,
    addTapListener: () => () => {},
  },
  files: browserFileAccess,
  // Set localStorage.photoPermission to "denied" to see the explanation.
  requestPhotoPermission: async () => localStorage.getItem('photoPermission') !== 'denied',
  openSettings: async () => window.alert('On a phone, this opens the system settings.'),
  shareLink: async (_title, url) => void window.open(url),
  // react-native-web has no AccessibilityInfo.sendAccessibilityEvent.
  moveAccessibilityFocus: () => {},
  Pager: BrowserPager,
  DatePicker: BrowserDatePicker,
};
