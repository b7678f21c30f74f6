import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { useSendQueue } from './useSendQueue';
import { IconButton } from '../../components/IconButton';
import { usePhotoPicker } from '../../components/photos/usePhotoPicker';
import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useSnackbar } from '../../context/SnackbarContext';
import { usePushPermission } from '../../hooks/usePushPermission';

const SELECTION_LIMIT = 10;

/** Queues each picked photo as a message of its own. */
export function AttachPhotoButton({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation();
  const queue = useSendQueue();
  const showSnackbar = useSnackbar();
  const { promptForPushOnce } = usePushPermission();
  const { openPicker, isPreparing, pickerSheets } = usePhotoPicker({
    purpose: 'chat',
    selectionLimit: SELECTION_LIMIT,
    onPick(photos) {
      Promise.all(photos.map((photo) => queue.enqueuePhoto(recipientId, photo))).then(
        promptForPushOnce,
        () => showSnackbar(t('chat.photoNotStored')),
      );
    },
  });
  return (
    <>
      {isPreparing ? (
        <ActivityIndicator aria-label={t('states.loading')} size={20} style={styles.indicator} />
      ) : (
        <IconButton
          icon="image-outline"
          label={t('chat.attachPhoto')}
          color="primary"
          size={26}
          onPress={openPicker}
        />
      )}
      {pickerSheets}
    </>
  );
}

const styles = StyleSheet.create({
  indicator: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE },
});
