import { t } from 'i18next';

import { type ChatMessage, isQueuedMessage } from './chatRows';
import { formatDate, formatDay } from '../../utils/formatTime';

export function formatDaySeparator(date: string): string {
  return formatDay(date, t('time.today'), 'weekday');
}

export function formatConversationTime(date: string): string {
  return formatDay(date, formatDate(date, 'time'), 'monthDay');
}

/** The message's text or "Photo", after `senderName` if one is given. */
export function formatMessageContent(
  message: { text: string | null },
  senderName?: string,
): string {
  const text = message.text ?? t('chat.photo');
  return senderName ? `${senderName}: ${text}` : text;
}

/** "Sending…", "Not sent" or the time. */
export function formatMessageStatus(message: ChatMessage): string {
  if (isQueuedMessage(message)) {
    return t(message.errorCode ? 'chat.notSent' : 'chat.sending');
  }
  return formatDate(message.sentAt, 'time');
}
