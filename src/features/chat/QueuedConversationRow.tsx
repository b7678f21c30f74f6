import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from './ConversationRow';
import { useConversation } from './useConversation';
import { Divider } from '../../components/Card';

/** A chat with queued messages that the server's conversation list does not contain. */
export function QueuedConversationRow({ recipientId }: { recipientId: string }): ReactElement {
  const { t } = useTranslation();
  // While offline, the recipient's profile may not be cached.
  const counterparty = useConversation(recipientId).data?.counterparty ?? {
    id: recipientId,
    displayName: t('chat.newChat'),
    avatarUrl: null,
    isDeleted: false,
  };
  return (
    <>
      <ConversationRow counterparty={counterparty} />
      <Divider />
    </>
  );
}
