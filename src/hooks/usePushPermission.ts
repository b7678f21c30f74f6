import { useQuery } from '@tanstack/react-query';

import { usePreferences } from '../context/PreferencesContext';
import { useServices } from '../context/ServicesContext';
import type { PushPermission } from '../services/device/types';

const PERMISSION_QUERY_KEY = ['pushPermission'];

interface PushPermissionControls {
  permission: PushPermission | undefined;
  requestPermission(): void;
  /** Call after an action that the user awaits an answer to. It asks once per installation. */
  promptForPushOnce(): void;
}

export function usePushPermission(): PushPermissionControls {
  const { device, queryClient } = useServices();
  const { preferences, updatePreferences } = usePreferences();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => device.push.getPermission(),
    networkMode: 'always',
    // The user can change it in the system settings while the app is in the background.
    refetchOnWindowFocus: 'always',
  });

  function requestPermission(): void {
    updatePreferences({ hasPromptedForPush: true });
    device.push
      .requestPermission()
      .then((result) => queryClient.setQueryData(PERMISSION_QUERY_KEY, result))
      .catch(device.crashReporter.reportError);
  }

  function promptForPushOnce(): void {
    if (permission === 'undetermined' && !preferences.hasPromptedForPush) {
      requestPermission();
    }
  }

  return { permission, requestPermission, promptForPushOnce };
}
