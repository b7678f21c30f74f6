import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { ChangePasswordForm } from '../features/auth/ChangePasswordForm';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('auth.change.title')} />}>
      <AuthGuard icon="lock-closed-outline" title={t('auth.change.guestTitle')}>
        <ChangePasswordForm />
      </AuthGuard>
    </Screen>
  );
}
