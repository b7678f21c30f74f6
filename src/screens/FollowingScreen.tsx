import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { FollowedArtistList } from '../features/artists/FollowedArtistList';

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('artists.following.title')} />}>
      <AuthGuard icon="people-outline" title={t('artists.following.guestTitle')}>
        <FollowedArtistList />
      </AuthGuard>
    </Screen>
  );
}
