import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { ResetCodeForm } from '../features/auth/ResetCodeForm';
import { ResetEmailForm } from '../features/auth/ResetEmailForm';
import type { ScreenProps } from '../navigation/types';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const { t } = useTranslation();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  function showCodeForm(requestedEmail: string): void {
    setEmail(requestedEmail);
    setIsCodeRequested(true);
  }

  return (
    <Screen background="surface" header={<ScreenHeader title={t('auth.reset.title')} />}>
      {isCodeRequested ? (
        <ResetCodeForm email={email} onChangeEmail={() => setIsCodeRequested(false)} />
      ) : (
        <ResetEmailForm initialEmail={email} onCodeRequested={showCodeForm} />
      )}
    </Screen>
  );
}
