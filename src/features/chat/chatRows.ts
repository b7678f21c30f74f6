import dayjs from 'dayjs';

import type { QueuedMessage } from './sendQueueStorage';
import type { MessageItem } from '../../services/api/generated';

export type ChatMessage = MessageItem | QueuedMessage;

export interface ChatRow {
  /** Stays the same when a queued message becomes a stored one. */
  key: string;
  message: ChatMessage;
  isOwnMessage: boolean;
  isFirstOfDay: boolean;
  /** False if the same sender's next message shows the same time. */
  hasTimestamp: boolean;
}

export function isQueuedMessage(message: ChatMessage): message is QueuedMessage {
  return 'queuedAt' in message;
}

export function getMessageTime(message: ChatMessage): string {
  return isQueuedMessage(message) ? message.queuedAt : message.sentAt;
}

function isSameGroup(message: ChatMessage, nextMessage: ChatMessage | undefined): boolean {
  if (!nextMessage || isQueuedMessage(message) || isQueuedMessage(nextMessage)) {
    return false;
  }
  return (
    message.senderId === nextMessage.senderId &&
    dayjs(message.sentAt).isSame(nextMessage.sentAt, 'minute')
  );
}

/** Returns rows newest first. A message that is both queued and stored appears once. */
export function buildChatRows(
  viewerId: string,
  storedMessages: MessageItem[],
  queuedMessages: QueuedMessage[],
): ChatRow[] {
  const getSenderId = (message: ChatMessage): string =>
    isQueuedMessage(message) ? viewerId : message.senderId;
  const getKey = (message: ChatMessage): string => `${getSenderId(message)}/${message.clientId}`;
  const storedKeys = new Set(storedMessages.map(getKey));
  const unsentMessages = queuedMessages.filter((message) => !storedKeys.has(getKey(message)));
  const messages = [...unsentMessages.reverse(), ...storedMessages];
  const days = messages.map((message) => new Date(getMessageTime(message)).toDateString());
  return messages.map((message, index) => ({
    key: getKey(message),
    message,
    isOwnMessage: getSenderId(message) === viewerId,
    isFirstOfDay: days[index] !== days[index + 1],
    hasTimestamp: !isSameGroup(message, messages[index - 1]),
  }));
}
