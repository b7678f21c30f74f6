import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';

import { storageKeys } from '../../constants/storageKeys';
import type { PhotoSource } from '../../services/device/types';

/** Resolves to no assets if the user cancels. `screenId` must be the same after a restart. */
export async function launchSystemPicker(
  screenId: string,
  source: PhotoSource,
  options: ImagePicker.ImagePickerOptions,
): Promise<ImagePicker.ImagePickerAsset[]> {
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  await AsyncStorage.setItem(storageKeys.photoPickerScreen, screenId);
  const result = await launchPicker({ mediaTypes: 'images', quality: 1, ...options });
  return result.assets ?? [];
}

/**
 * Android can destroy the activity while the picker is open, and keeps the result for the next
 * start. Only the screen that opened the picker gets it, so a photo never reaches another chat.
 */
export async function consumePendingAssets(
  screenId: string,
): Promise<ImagePicker.ImagePickerAsset[]> {
  if ((await AsyncStorage.getItem(storageKeys.photoPickerScreen)) !== screenId) {
    return [];
  }
  await AsyncStorage.removeItem(storageKeys.photoPickerScreen);
  const result = await ImagePicker.getPendingResultAsync();
  if (result && 'code' in result) {
    throw new Error(`the pending picker result has code=${result.code}`);
  }
  return result?.assets ?? [];
}
