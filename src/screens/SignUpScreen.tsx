import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { SignUpForm } from '../features/auth/SignUpForm';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('auth.createAccount')} />}>
      <SignUpForm />
    </Screen>
  );
}
