import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { OfferHistoryList } from '../features/auctions/OfferHistoryList';
import type { ScreenProps } from '../navigation/types';

export function OfferHistoryScreen({ route }: ScreenProps<'OfferHistory'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader title={t('auctions.history.title')} />}>
      <OfferHistoryList workId={route.params.workId} />
    </Screen>
  );
}
