import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { CurrentUserView } from '../features/account/CurrentUserView';
import { ReportListSkeleton } from '../features/moderation/ReportList';
import { ReportTabs } from '../features/moderation/ReportTabs';

export function AdminReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('moderation.admin.title')} hasBorder={false} />}>
      <CurrentUserView skeleton={<ReportListSkeleton />}>
        {(user) => <ReportTabs user={user} />}
      </CurrentUserView>
    </Screen>
  );
}
