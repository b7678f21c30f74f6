import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useDevice } from '../../context/ServicesContext';
import { usePushPermission } from '../../hooks/usePushPermission';

export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const { permission, requestPermission } = usePushPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <>
      <Notice
        tone="warning"
        icon="notifications-off-outline"
        message={t('notifications.settings.permissionOff')}
      />
      {permission === 'denied' ? (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      ) : (
        <Button label={t('notifications.settings.turnOn')} onPress={requestPermission} />
      )}
    </>
  );
}
