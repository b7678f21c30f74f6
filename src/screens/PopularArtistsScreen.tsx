import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { PopularArtistList } from '../features/artists/PopularArtistList';

export function PopularArtistsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('artists.popular.title')} />}>
      <PopularArtistList />
    </Screen>
  );
}
