import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { buildChatRows } from './chatRows';
import { ChatSafetyNotice } from './HistoryStart';
import { MessageList } from './MessageList';
import { useChatAnnouncements } from './useChatAnnouncements';
import type { ConversationQuery } from './useConversation';
import { useMessages, useReadPosition } from './useMessages';
import { useQueuedMessages, useSendQueue } from './useSendQueue';
import { QueryFallback } from '../../components/states/QueryView';
import { SkeletonBlock, SkeletonGroup } from '../../components/states/Skeleton';
import { StateView } from '../../components/states/StateView';
import { radii, spacing } from '../../constants/theme';
import { formatUserName } from '../../utils/format';

const SKELETON_WIDTHS = ['62%', '48%', '40%', '70%', '54%'] as const;

function ChatSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {SKELETON_WIDTHS.map((width, index) => (
        <View key={width} style={index % 2 === 1 && styles.ownBlock}>
          <SkeletonBlock width={width} height={40} radius={radii.chip} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

interface ChatHistoryProps {
  counterpartyId: string;
  conversationQuery: ConversationQuery;
}

/** The stored and the queued messages, or the state that stands in for them. */
export function ChatHistory({ counterpartyId, conversationQuery }: ChatHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { data: conversation, isPlaceholderData } = conversationQuery;
  const name = conversation ? formatUserName(conversation.counterparty) : '';
  const messagesQuery = useMessages(conversation?.id);
  const { data: messages } = messagesQuery;
  const queuedMessages = useQueuedMessages(counterpartyId);
  const { userId: viewerId } = useSendQueue();
  const rows = useMemo(
    () => buildChatRows(viewerId, messages ?? [], queuedMessages),
    [viewerId, messages, queuedMessages],
  );
  useReadPosition(
    messages?.find(({ senderId }) => senderId === counterpartyId) ?? messages?.at(-1),
  );
  useChatAnnouncements(counterpartyId, name);

  if (rows.length > 0) {
    return <MessageList rows={rows} query={messagesQuery} counterpartyName={name} />;
  }
  const isEmpty = messages !== undefined || (conversation?.id === null && !isPlaceholderData);
  return (
    <ScrollView keyboardDismissMode="on-drag" contentContainerStyle={styles.state}>
      {!isEmpty && (
        <QueryFallback
          query={conversation?.id ? messagesQuery : conversationQuery}
          skeleton={<ChatSkeleton />}
          errorTitle={t('chat.errorTitle')}
          notFoundTitle={t('chat.notFoundTitle')}
        />
      )}
      {isEmpty && !conversation?.sendErrorCode && (
        <>
          <StateView
            icon="chatbubble-ellipses-outline"
            title={t('chat.firstMessageTitle', { name })}
            message={t('chat.firstMessageHint')}
          />
          <ChatSafetyNotice />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, paddingBottom: spacing.xs },
  skeleton: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.lg },
  ownBlock: { alignItems: 'flex-end' },
});
