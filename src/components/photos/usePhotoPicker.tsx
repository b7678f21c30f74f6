import { useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalPhoto } from './compressPhoto';
import { ICON_BY_SOURCE, PhotoPermissionSheet } from './PhotoPermissionSheet';
import { consumePendingAssets, launchSystemPicker } from './systemPicker';
import { usePhotoImport } from './usePhotoImport';
import { useDevice } from '../../context/ServicesContext';
import type { MediaPurpose } from '../../services/api/generated';
import type { PhotoSource } from '../../services/device/types';
import { ActionSheet } from '../layout/ActionSheet';

const PHOTO_SOURCES: PhotoSource[] = ['camera', 'library'];

interface PhotoPickerOptions {
  purpose: MediaPurpose;
  selectionLimit?: number;
  /** Receives at least one compressed photo. */
  onPick(photos: LocalPhoto[]): void;
}

export interface PhotoPicker {
  openPicker(): void;
  /** True while the picked photos are being compressed. */
  isPreparing: boolean;
  /** The source sheet and the permission explanation. Render it anywhere in the screen. */
  pickerSheets: ReactElement;
}

export function usePhotoPicker({
  purpose,
  selectionLimit = 1,
  onPick,
}: PhotoPickerOptions): PhotoPicker {
  const { t } = useTranslation();
  const device = useDevice();
  const route = useRoute();
  const screenId = JSON.stringify([route.name, route.params ?? {}]);
  const { isPreparing, importPhotos } = usePhotoImport(selectionLimit, onPick);
  const [openSheet, setOpenSheet] = useState<'source' | 'permission' | null>(null);
  const [deniedSource, setDeniedSource] = useState<PhotoSource>('library');
  const closeSheet = (): void => setOpenSheet(null);

  const importPendingPhotos = useEffectEvent(() => importPhotos(consumePendingAssets(screenId)));
  useEffect(() => {
    void importPendingPhotos();
  }, []);

  async function pickFromSource(source: PhotoSource): ReturnType<typeof launchSystemPicker> {
    if (!(await device.requestPhotoPermission(source))) {
      setDeniedSource(source);
      setOpenSheet('permission');
      return [];
    }
    return launchSystemPicker(screenId, source, {
      selectionLimit,
      allowsMultipleSelection: selectionLimit > 1,
      orderedSelection: true,
      ...(purpose === 'avatar' && { allowsEditing: true, aspect: [1, 1] }),
    });
  }

  const pickerSheets = (
    <>
      <ActionSheet
        title={t('photos.add')}
        isVisible={openSheet === 'source'}
        onClose={closeSheet}
        actions={PHOTO_SOURCES.map((source) => ({
          label: t(`photos.${source}`),
          icon: ICON_BY_SOURCE[source],
          onPress: () => void importPhotos(pickFromSource(source)),
        }))}
      />
      <PhotoPermissionSheet
        isVisible={openSheet === 'permission'}
        source={deniedSource}
        purpose={purpose}
        onClose={closeSheet}
      />
    </>
  );

  return { openPicker: () => setOpenSheet('source'), isPreparing, pickerSheets };
}
