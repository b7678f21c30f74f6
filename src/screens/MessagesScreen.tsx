import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { ConversationList } from '../features/chat/ConversationList';

export function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen background="surface" header={<ScreenHeader variant="tab" title={t('tabs.Messages')} />}>
      <AuthGuard icon="chatbubble-ellipses-outline" title={t('chat.guestTitle')}>
        <ConversationList />
      </AuthGuard>
    </Screen>
  );
}
