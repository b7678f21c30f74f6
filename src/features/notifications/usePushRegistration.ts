import { isAxiosError } from 'axios';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { getChannelNames } from './pushCategories';
import { useServices } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePushPermission';
import { useSessionState } from '../../hooks/useSession';
import { registerPushToken, unregisterPushToken } from '../../services/api/generated';
import type { PushService } from '../../services/device/types';

async function syncPushToken(push: PushService, isSignedIn: boolean): Promise<void> {
  const token = await push.getToken();
  if (token) {
    // A guest unregisters, because the last sign-out may not have reached the server.
    await (isSignedIn ? registerPushToken : unregisterPushToken)({ body: { token } });
  }
}

/** Binds this device's push token to the signed-in account. Each reconnect repeats the attempt. */
export function usePushRegistration(): void {
  const { language } = useTranslation().i18n;
  const { device, realtime } = useServices();
  const { userId } = useSessionState();
  const { permission } = usePushPermission();
  const isConnected = useSyncExternalStore(
    realtime.isConnected.subscribe,
    realtime.isConnected.getValue,
  );

  useEffect(() => {
    device.push.createChannels(getChannelNames()).catch(device.crashReporter.reportError);
  }, [device, language]);

  useEffect(() => {
    if (permission === 'granted' && isConnected) {
      syncPushToken(device.push, userId !== null).catch((error: unknown) => {
        if (!isAxiosError(error)) {
          device.crashReporter.reportError(error);
        }
      });
    }
  }, [device, permission, isConnected, userId]);
}
