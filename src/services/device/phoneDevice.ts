import * as ImagePicker from 'expo-image-picker';
import { AccessibilityInfo, Linking, Platform, Share } from 'react-native';

import { expoFileAccess } from './expoFileAccess';
import { expoPushService } from './expoPushService';
import { keychainTokenStore } from './keychainTokenStore';
import { NativeDatePicker } from './NativeDatePicker';
import { NativePager } from './NativePager';
import { createSentryCrashReporter } from './sentryCrashReporter';
import type { DeviceServices, PhotoSource } from './types';

async function requestPhotoPermission(source: PhotoSource): Promise<boolean> {
  const response =
    source === 'camera'
      ? await ImagePicker.requestCameraPermissionsAsync()
      : await ImagePicker.requestMediaLibraryPermissionsAsync();
  return response.granted;
}

async function shareLink(title: string, url: string): Promise<void> {
  // Android ignores `url`.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { message: `${title}\n${url}` },
  );
}

export function createPhoneDevice(): DeviceServices {
  return {
    tokenStore: keychainTokenStore,
    crashReporter: createSentryCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    push: expoPushService,
    files: expoFileAccess,
    requestPhotoPermission,
    openSettings: () => Linking.openSettings(),
    shareLink,
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    Pager: NativePager,
    DatePicker: NativeDatePicker,
  };
}
