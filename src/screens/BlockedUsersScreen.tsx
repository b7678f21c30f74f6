import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { BlockedUserList } from '../features/blocks/BlockedUserList';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('blocks.title')} />}>
      <AuthGuard icon="ban-outline" title={t('blocks.guestTitle')}>
        <BlockedUserList />
      </AuthGuard>
    </Screen>
  );
}
