import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConversationRow } from './ConversationRow';
import { QueuedConversationRow } from './QueuedConversationRow';
import { getRecipientIds } from './sendQueueStorage';
import { useAllQueuedMessages } from './useSendQueue';
import { Divider } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { RowListSkeleton } from '../../components/states/Skeleton';
import { useExploreAction } from '../../hooks/useExploreAction';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { listConversations } from '../../services/api/generated';
import { listConversationsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';

export function ConversationList(): ReactElement {
  const { t } = useTranslation();
  const exploreAction = useExploreAction();
  const query = usePagedQuery({
    queryKey: listConversationsQueryKey(),
    fetchPage: (cursor, signal) => listConversations({ query: { cursor }, signal }),
  });
  const queuedRows = getRecipientIds(useAllQueuedMessages())
    .filter((id) => !query.data?.some(({ counterparty }) => counterparty.id === id))
    .map((id) => <QueuedConversationRow key={id} recipientId={id} />)
    .reverse();
  return (
    <PagedList
      query={query}
      header={<View>{queuedRows}</View>}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => (
        <ConversationRow counterparty={item.counterparty} conversation={item} />
      )}
      ItemSeparatorComponent={Divider}
      skeleton={<RowListSkeleton hasAvatars />}
      errorTitle={t('chat.errorTitle')}
      emptyState={{
        icon: 'chatbubble-ellipses-outline',
        title: t(queuedRows.length > 0 ? 'chat.noOtherChatsTitle' : 'chat.emptyTitle'),
        message: t('chat.emptyMessage'),
        action: exploreAction,
      }}
    />
  );
}
