import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { MyOfferList } from '../features/auctions/MyOfferList';

export function MyOffersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('auctions.myOffers.title')} hasBorder={false} />}>
      <AuthGuard icon="hammer-outline" title={t('auctions.myOffers.guestTitle')}>
        <MyOfferList />
      </AuthGuard>
    </Screen>
  );
}
