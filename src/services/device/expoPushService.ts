import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushPermission, PushService } from './types';

function getPermissionState(status: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getTargetUrl(response: Notifications.NotificationResponse | null): string | null {
  const url = response?.notification.request.content.data?.url;
  return typeof url === 'string' ? url : null;
}

export const expoPushService: PushService = {
  async createChannels(channelNames) {
    if (Platform.OS !== 'android') {
      return;
    }
    for (const [channelId, name] of Object.entries(channelNames)) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(channelId, { name, importance });
    }
  },

  getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

  requestPermission: async () => getPermissionState(await Notifications.requestPermissionsAsync()),

  async getToken() {
    const projectId: string | undefined = Constants.expoConfig?.extra?.eas?.projectId;
    return projectId ? (await Notifications.getExpoPushTokenAsync({ projectId })).data : null;
  },

  getInitialUrl() {
    const url = getTargetUrl(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return url;
  },

  addTapListener(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      // Otherwise getInitialUrl would return this tap when Android recreates the activity.
      Notifications.clearLastNotificationResponse();
      const url = getTargetUrl(response);
      if (url) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
