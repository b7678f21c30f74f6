import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ScrollContent } from '../components/layout/ScrollContent';
import { Notice } from '../components/Notice';
import { AuthGuard } from '../components/states/AuthGuard';
import { DeleteAccountBar } from '../features/account/DeleteAccountBar';
import { TopicList } from '../features/help/TopicList';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.deletion.title')} />}>
      <AuthGuard title={t('account.guestTitle')}>
        <ScrollContent>
          <TopicList
            tone="neutral"
            heading={t('account.deletion.heading')}
            topics={t('account.deletion.topics', { returnObjects: true })}
            icons={{
              hidden: 'eye-off-outline',
              erased: 'trash-outline',
              retained: 'receipt-outline',
            }}
          />
          <Notice tone="warning" icon="warning-outline" message={t('account.deletion.warning')} />
        </ScrollContent>
        <DeleteAccountBar />
      </AuthGuard>
    </Screen>
  );
}
