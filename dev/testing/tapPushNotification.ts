import { act } from '@testing-library/react-native';

import type { DeviceServices } from '../../src/services/device/types';

/** Taps a notification that links to `path` while the app is running. */
export async function tapPushNotification(device: DeviceServices, path: string): Promise<void> {
  const listener = jest.mocked(device.push.addTapListener).mock.lastCall?.[0];
  await act(async () => listener?.(`geolda://${path}`));
}
