import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type ChatMessage, type ChatRow, getMessageTime, isQueuedMessage } from './chatRows';
import { formatDaySeparator, formatMessageContent, formatMessageStatus } from './chatText';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { joinDetails } from '../../utils/format';

interface MessageRowProps extends Omit<ChatRow, 'key'> {
  counterpartyName: string;
  onOpenActions(message: ChatMessage): void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwnMessage,
  isFirstOfDay,
  hasTimestamp,
  counterpartyName,
  onOpenActions,
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isQueued = isQueuedMessage(message);
  const content = formatMessageContent(message, isOwnMessage ? t('chat.you') : counterpartyName);
  const status = formatMessageStatus(message);
  const openActions = (): void => onOpenActions(message);

  function handlePress(): void {
    if (!isQueued && message.image) {
      navigation.navigate('ImageViewer', { images: [message.image], initialIndex: 0 });
    } else {
      openActions();
    }
  }

  return (
    <View style={styles.row}>
      {isFirstOfDay && (
        <AppText variant="caption" color="onSurfaceVariant" isCentered style={styles.day}>
          {formatDaySeparator(getMessageTime(message))}
        </AppText>
      )}
      <View style={[styles.line, isOwnMessage && styles.ownLine]}>
        <Touchable
          aria-label={joinDetails(content, status)}
          accessibilityActions={[{ name: 'options', label: t('common.moreOptions') }]}
          onAccessibilityAction={openActions}
          hitSlop={spacing.xs}
          onPress={handlePress}
          onLongPress={openActions}
          style={styles.bubble}
        >
          <MessageBubble message={message} isOwnMessage={isOwnMessage} />
        </Touchable>
        {hasTimestamp && (
          <AppText
            aria-hidden
            variant="caption"
            color={isQueued && message.errorCode ? 'error' : 'onSurfaceVariant'}
            style={styles.status}
          >
            {status}
          </AppText>
        )}
      </View>
      {isQueued && <SendFailure message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  day: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  ownLine: { flexDirection: 'row-reverse' },
  bubble: { maxWidth: '75%' },
  status: { flexShrink: 1 },
});
