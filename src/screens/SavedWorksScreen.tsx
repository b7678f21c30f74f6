import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { SavedWorkGrid } from '../features/savedWorks/SavedWorkGrid';

export function SavedWorksScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('savedWorks.title')} />}>
      <AuthGuard icon="heart-outline" title={t('savedWorks.guestTitle')}>
        <SavedWorkGrid />
      </AuthGuard>
    </Screen>
  );
}
