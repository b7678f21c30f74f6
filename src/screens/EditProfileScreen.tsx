import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { QueryView } from '../components/states/QueryView';
import { ProfileForm } from '../features/myPage/ProfileForm';
import { ProfileFormSkeleton } from '../features/myPage/ProfileFormSkeleton';
import { useScreenQuery } from '../hooks/useScreenQuery';
import { getCurrentUserOptions } from '../services/api/generated/@tanstack/react-query.gen';

function ProfileEditor(): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getCurrentUserOptions());
  return (
    <QueryView
      query={query}
      skeleton={<ProfileFormSkeleton />}
      errorTitle={t('myPage.profileErrorTitle')}
    >
      {(user) => <ProfileForm user={user} />}
    </QueryView>
  );
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('myPage.profile.title')} />}>
      <AuthGuard title={t('myPage.profile.guestTitle')}>
        <ProfileEditor />
      </AuthGuard>
    </Screen>
  );
}
