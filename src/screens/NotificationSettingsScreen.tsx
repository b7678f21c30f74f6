import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { OfflineHint } from '../components/layout/BottomBar';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { AuthGuard } from '../components/states/AuthGuard';
import { ListGroupSkeleton } from '../components/states/ListGroupSkeleton';
import { QueryView } from '../components/states/QueryView';
import { PUSH_CATEGORIES } from '../features/notifications/pushCategories';
import { PushCategorySwitches } from '../features/notifications/PushCategorySwitches';
import { PushPermissionNotice } from '../features/notifications/PushPermissionNotice';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { getNotificationSettingsOptions } from '../services/api/generated/@tanstack/react-query.gen';

function NotificationSettingsContent(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView
      query={useScreenQuery(getNotificationSettingsOptions())}
      skeleton={<ListGroupSkeleton rowCounts={[PUSH_CATEGORIES.length]} hasSwitches />}
    >
      {(settings) => (
        <ScrollContent>
          <PushPermissionNotice />
          <PushCategorySwitches storedSettings={settings} />
          <OfflineHint />
          <AppText variant="secondary" color="onSurfaceVariant">
            {t('notifications.settings.badgesHint')}
          </AppText>
        </ScrollContent>
      )}
    </QueryView>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('notifications.settings.title')} />}>
      <AuthGuard icon="notifications-outline">
        <NotificationSettingsContent />
      </AuthGuard>
    </Screen>
  );
}
