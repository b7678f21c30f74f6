import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderButton } from '../components/layout/HeaderButton';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { NotificationList } from '../features/notifications/NotificationList';
import { useApiMutation } from '../hooks/useApiMutation';
import { useBadgeCounts } from '../hooks/useBadgeCounts';
import { markAllNotificationsReadMutation } from '../services/api/generated/@tanstack/react-query.gen';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { unreadNotificationCount } = useBadgeCounts();
  const markAllRead = useApiMutation(markAllNotificationsReadMutation());
  const markAllReadButton = unreadNotificationCount > 0 && (
    <HeaderButton
      label={t('notifications.markAllRead')}
      needsConnection
      isLoading={markAllRead.isPending}
      onPress={() => markAllRead.mutate({})}
    />
  );
  return (
    <Screen
      background="surface"
      header={<ScreenHeader title={t('notifications.title')} actions={markAllReadButton} />}
    >
      <AuthGuard icon="notifications-outline" title={t('notifications.guestTitle')}>
        <NotificationList />
      </AuthGuard>
    </Screen>
  );
}
