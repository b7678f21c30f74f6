import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatConversationTime, formatMessageContent, formatMessageStatus } from './chatText';
import { useMarkRead } from './useMessages';
import { useQueuedMessages } from './useSendQueue';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { CountBadge } from '../../components/CountBadge';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { ConversationSummary, UserSummary } from '../../services/api/generated';
import { formatUserName, joinDetails } from '../../utils/format';

interface ConversationRowProps {
  counterparty: Pick<UserSummary, 'id' | 'displayName' | 'avatarUrl' | 'isDeleted'>;
  /** Omitted for a row that shows only queued messages. */
  conversation?: ConversationSummary;
}

export function ConversationRow({
  counterparty,
  conversation,
}: ConversationRowProps): ReactElement {
  const { lastMessage, lastMessageAt, unreadCount = 0 } = conversation ?? {};
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const markRead = useMarkRead();
  const queuedMessage = useQueuedMessages(counterparty.id).at(-1);
  const isUnread = unreadCount > 0;
  const name = formatUserName(counterparty);
  const message = queuedMessage ?? lastMessage;
  const isOwnMessage = queuedMessage !== undefined || lastMessage?.senderId !== counterparty.id;
  const preview =
    message && formatMessageContent(message, isOwnMessage ? t('chat.you') : undefined);
  const status = queuedMessage
    ? formatMessageStatus(queuedMessage)
    : lastMessageAt && formatConversationTime(lastMessageAt);

  function openChat(): void {
    // Clears the badge even if the user leaves before the history has loaded.
    if (isUnread && conversation?.lastMessage) {
      markRead(conversation.id, conversation.lastMessage.id);
    }
    navigation.navigate('Chat', { userId: counterparty.id });
  }

  return (
    <Touchable
      role="link"
      aria-label={joinDetails(
        name,
        isUnread && t('chat.unreadCount', { count: unreadCount }),
        preview,
        status,
      )}
      onPress={openChat}
      style={styles.row}
    >
      <Avatar user={counterparty} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText variant="button" numberOfLines={1} style={styles.text}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={queuedMessage?.errorCode ? 'error' : 'onSurfaceVariant'}
          >
            {status}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
            weight={isUnread ? 'semiBold' : 'regular'}
            numberOfLines={1}
            style={styles.text}
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} variant="primary" style={styles.badge} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  badge: { alignSelf: 'center' },
});
