import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryClient } from '@tanstack/react-query';

import { configureApiClient } from './api/configureApiClient';
import { Session } from './api/Session';
import type { DeviceServices } from './device/types';
import { monitorConnectivity } from './query/connectivity';
import { createQueryClient } from './query/queryClient';
import { RealtimeClient } from './realtime/RealtimeClient';
import { ACCOUNT_KEY_PREFIX } from '../constants/storageKeys';

/** The long-lived objects outside React. An entry point creates them once. */
export interface AppServices {
  device: DeviceServices;
  session: Session;
  queryClient: QueryClient;
  realtime: RealtimeClient;
}

export function createAppServices(apiUrl: string, device: DeviceServices): AppServices {
  const baseUrl = apiUrl.replace(/\/$/, '');
  const queryClient = createQueryClient();

  async function deleteAccountData(): Promise<void> {
    queryClient.clear();
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(ACCOUNT_KEY_PREFIX)));
    await device.files.deleteAccountFiles();
  }

  const session = new Session(device.tokenStore, deleteAccountData);
  session.state.subscribe(({ userId }) => device.crashReporter.setUserId(userId));
  session.restoreCredentials().catch(device.crashReporter.reportError);
  configureApiClient(baseUrl, session);
  monitorConnectivity(baseUrl);
  return { device, session, queryClient, realtime: new RealtimeClient(baseUrl, session) };
}
