import { notifyManager } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useMemo, useSyncExternalStore } from 'react';

import type { SendQueue } from './SendQueue';
import type { QueuedMessage } from './sendQueueStorage';

export const SendQueueContext = createContext<SendQueue | null>(null);

export function useSendQueue(): SendQueue {
  const queue = useContext(SendQueueContext);
  if (!queue) {
    throw new Error('useSendQueue was called for a guest or outside SendQueueProvider');
  }
  return queue;
}

/** The unacknowledged messages to all users, oldest first. */
export function useAllQueuedMessages(): QueuedMessage[] {
  const { messages: store } = useSendQueue();
  // An acknowledgement changes both the queue and the query cache; one batch renders them once.
  const subscribe = useCallback(
    (listener: () => void) => store.subscribe(notifyManager.batchCalls(listener)),
    [store],
  );
  return useSyncExternalStore(subscribe, store.getValue);
}

export function useQueuedMessages(recipientId: string): QueuedMessage[] {
  const messages = useAllQueuedMessages();
  return useMemo(
    () => messages.filter((message) => message.recipientId === recipientId),
    [messages, recipientId],
  );
}
