import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { useDevice } from '../../context/ServicesContext';
import type { MediaPurpose } from '../../services/api/generated';
import type { PhotoSource } from '../../services/device/types';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { IconCircle } from '../Icon';
import { BottomSheet } from '../layout/BottomSheet';

export const ICON_BY_SOURCE = { camera: 'camera-outline', library: 'images-outline' } as const;

interface PhotoPermissionSheetProps {
  isVisible: boolean;
  source: PhotoSource;
  purpose: MediaPurpose;
  onClose(): void;
}

export function PhotoPermissionSheet({
  isVisible,
  source,
  purpose,
  onClose,
}: PhotoPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();

  function openSettings(): void {
    onClose();
    device.openSettings().catch(device.crashReporter.reportError);
  }

  const footer = (
    <>
      <Button label={t('common.openSettings')} onPress={openSettings} />
      <Button variant="neutral" label={t('photos.permission.notNow')} onPress={onClose} />
    </>
  );
  return (
    <BottomSheet isVisible={isVisible} onClose={onClose} footer={footer}>
      <View style={styles.content}>
        <IconCircle name={ICON_BY_SOURCE[source]} size={72} />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {t(`photos.permission.titles.${source}`)}
        </AppText>
        <AppText color="onSurfaceVariant" isCentered>
          {t(`photos.permission.reasons.${purpose}`)} {t('photos.permission.privacy')}
        </AppText>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
