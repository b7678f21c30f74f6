import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { QueryView } from '../components/states/QueryView';
import { CommissionForm } from '../features/commissions/CommissionForm';
import { CommissionFormSkeleton } from '../features/commissions/CommissionFormSkeleton';
import { useScreenQuery } from '../hooks/useScreenQuery';
import type { ScreenProps } from '../navigation/types';
import { getArtistOptions } from '../services/api/generated/@tanstack/react-query.gen';

export function CommissionFormScreen({ route }: ScreenProps<'CommissionForm'>): ReactElement {
  const { t } = useTranslation();
  const query = useScreenQuery(getArtistOptions({ path: { id: route.params.artistId } }));
  return (
    <Screen
      background="surface"
      header={<ScreenHeader variant="modal" title={t('commissions.form.title')} />}
    >
      <AuthGuard icon="brush-outline" title={t('commissions.form.guestTitle')}>
        <QueryView
          query={query}
          skeleton={<CommissionFormSkeleton />}
          notFoundTitle={t('commissions.form.notFoundTitle')}
        >
          {(artist) => <CommissionForm artist={artist} />}
        </QueryView>
      </AuthGuard>
    </Screen>
  );
}
