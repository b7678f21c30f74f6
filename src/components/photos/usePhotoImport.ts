import type { ImagePickerAsset } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { compressPhoto, type LocalPhoto } from './compressPhoto';
import { useDevice } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';

interface PhotoImport {
  isPreparing: boolean;
  importPhotos(pickerResult: Promise<ImagePickerAsset[]>): Promise<void>;
}

/** Compresses a picker's result, passes on the readable photos and explains the others. */
export function usePhotoImport(
  selectionLimit: number,
  onImport: (photos: LocalPhoto[]) => void,
): PhotoImport {
  const { t } = useTranslation();
  const { files, crashReporter } = useDevice();
  const showSnackbar = useSnackbar();
  const [isPreparing, setIsPreparing] = useState(false);

  async function compressAssets(assets: ImagePickerAsset[]): Promise<LocalPhoto[]> {
    const photos: LocalPhoto[] = [];
    // Sequential, because one decoded camera photo can take hundreds of megabytes.
    for (const asset of assets) {
      try {
        photos.push(await compressPhoto(files, asset));
      } catch {
        showSnackbar(t('photos.unreadable'));
      }
    }
    return photos;
  }

  async function importPhotos(pickerResult: Promise<ImagePickerAsset[]>): Promise<void> {
    const assets = await pickerResult.catch((error: unknown) => {
      crashReporter.reportError(error);
      showSnackbar(t('photos.pickerFailed'));
      return [];
    });
    if (assets.length === 0) {
      return;
    }
    // Some Android pickers ignore the selection limit.
    if (assets.length > selectionLimit) {
      showSnackbar(t('photos.limitExceeded', { count: selectionLimit }));
    }
    setIsPreparing(true);
    const photos = await compressAssets(assets.slice(0, selectionLimit));
    setIsPreparing(false);
    if (photos.length > 0) {
      onImport(photos);
    }
  }

  return { isPreparing, importPhotos };
}
