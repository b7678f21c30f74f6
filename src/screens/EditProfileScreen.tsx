import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { CurrentUserView } from '../features/account/CurrentUserView';
import { ProfileForm } from '../features/myPage/ProfileForm';
import { ProfileFormSkeleton } from '../features/myPage/ProfileFormSkeleton';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('myPage.profile.title')} />}>
      <CurrentUserView
        guestTitle={t('myPage.profile.guestTitle')}
        skeleton={<ProfileFormSkeleton />}
      >
        {(user) => <ProfileForm user={user} />}
      </CurrentUserView>
    </Screen>
  );
}
