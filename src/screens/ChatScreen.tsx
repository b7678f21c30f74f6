import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../components/AppText';
import { BottomBar } from '../components/layout/BottomBar';
import { KeyboardSafeView } from '../components/layout/KeyboardSafeView';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { UnblockButton } from '../features/blocks/UnblockButton';
import { useBlockAction } from '../features/blocks/useBlockAction';
import type { BlockTarget } from '../features/blocks/useUnblockUser';
import { ChatHeader } from '../features/chat/ChatHeader';
import { ChatHistory } from '../features/chat/ChatHistory';
import { Composer } from '../features/chat/Composer';
import { useConversation } from '../features/chat/useConversation';
import { PinnedTransaction } from '../features/transactions/PinnedTransaction';
import type { ScreenProps } from '../navigation/types';
import { getErrorStatus } from '../services/api/errors';
import type { ConversationDetail, UserSummary } from '../services/api/generated';
import { formatUserName } from '../utils/format';

function getBlockTarget(user: UserSummary): BlockTarget {
  return { id: user.id, displayName: formatUserName(user) };
}

function CounterpartyHeader({ conversation }: { conversation: ConversationDetail }): ReactElement {
  const { counterparty, sendErrorCode } = conversation;
  const blockAction = useBlockAction(getBlockTarget(counterparty));
  if (counterparty.displayName === null || sendErrorCode === 'selfAction') {
    return <ScreenHeader title={formatUserName(counterparty)} />;
  }
  return <ChatHeader counterparty={counterparty} blockAction={blockAction} />;
}

interface ChatFooterProps {
  userId: string;
  conversation: ConversationDetail | undefined;
}

/** The composer, or why no message can be sent. */
function ChatFooter({ userId, conversation }: ChatFooterProps): ReactElement {
  const { t } = useTranslation();
  if (!conversation?.sendErrorCode) {
    return <Composer recipientId={userId} />;
  }
  return (
    <BottomBar needsConnection={false}>
      <AppText color="onSurfaceVariant" isCentered>
        {t(`errors.${conversation.sendErrorCode}`)}
      </AppText>
      {conversation.sendErrorCode === 'recipientBlocked' && (
        <UnblockButton user={getBlockTarget(conversation.counterparty)} />
      )}
    </BottomBar>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { t } = useTranslation();
  const { userId } = route.params;
  const conversationQuery = useConversation(userId);
  const { data: conversation, error } = conversationQuery;
  const header = conversation ? (
    <CounterpartyHeader conversation={conversation} />
  ) : (
    <ScreenHeader title={t('chat.title')} />
  );
  return (
    <Screen header={header} offlineMessage={t('chat.offlineBanner')}>
      <AuthGuard icon="chatbubble-ellipses-outline" title={t('chat.guestTitle')}>
        <PinnedTransaction userId={userId} />
        <KeyboardSafeView>
          <ChatHistory counterpartyId={userId} conversationQuery={conversationQuery} />
          {getErrorStatus(error) !== 404 && (
            <ChatFooter userId={userId} conversation={conversation} />
          )}
        </KeyboardSafeView>
      </AuthGuard>
    </Screen>
  );
}
