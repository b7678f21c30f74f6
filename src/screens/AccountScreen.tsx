import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { ListGroupSkeleton } from '../components/states/ListGroupSkeleton';
import { AccountSettings } from '../features/account/AccountSettings';
import { CurrentUserView } from '../features/account/CurrentUserView';
import { DataPolicy } from '../features/help/HelpTopics';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <CurrentUserView
        guestTitle={t('account.guestTitle')}
        skeleton={<ListGroupSkeleton rowCounts={[3, 2, 4]} />}
      >
        {(user) => (
          <ScrollContent>
            <AccountSettings user={user} />
            <DataPolicy />
          </ScrollContent>
        )}
      </CurrentUserView>
    </Screen>
  );
}
