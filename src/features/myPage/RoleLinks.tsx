import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components/ListRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCurrentUser } from '../../hooks/useSession';

export function AdminReportsLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (user?.status !== 'active' || user.role !== 'moderator') {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        label={t('myPage.adminReports')}
        onPress={() => navigation.navigate('AdminReports')}
      />
    </ListGroup>
  );
}

export function ArtistProfileLink(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const user = useCurrentUser();
  if (user?.status !== 'active' || !user.isArtist) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="color-palette-outline"
        label={t('myPage.artistProfile')}
        onPress={() => navigation.navigate('ArtistProfile', { artistId: user.id })}
      />
    </ListGroup>
  );
}
