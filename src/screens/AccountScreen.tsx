import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { AccountSettings } from '../features/account/AccountSettings';
import { CurrentUserView } from '../features/account/CurrentUserView';
import { DataPolicy } from '../features/help/HelpTopics';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.title')} />}>
      <CurrentUserView guestTitle={t('account.guestTitle')}>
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
