import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { CurrentUserView } from '../features/account/CurrentUserView';
import { GuardianConsentView } from '../features/consent/GuardianConsentView';
import { TopicList } from '../features/help/TopicList';

export function GuardianConsentScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('consent.title')} />}>
      <CurrentUserView>
        {(user) => (
          <GuardianConsentView user={user}>
            <TopicList
              heading={t('auth.signUp.guardianTitle')}
              topics={t('consent.topics', { returnObjects: true })}
              icons={{ browsing: 'eye-outline', asking: 'people-outline' }}
            />
          </GuardianConsentView>
        )}
      </CurrentUserView>
    </Screen>
  );
}
