import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import { isTransientError } from '../../services/api/errors';
import { listMessages, type MessageItem } from '../../services/api/generated';
import {
  listMessagesQueryKey,
  markConversationReadMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';

const MARK_READ_RETRY_COUNT = 3;

/** The stored messages, newest first. */
export function useMessages(conversationId: string | null | undefined): PagedQuery<MessageItem> {
  const id = conversationId ?? '';
  return usePagedQuery({
    queryKey: listMessagesQueryKey({ path: { id } }),
    fetchPage: (cursor, signal) => listMessages({ path: { id }, query: { cursor }, signal }),
    enabled: id !== '',
    // Events keep the pages current, and every reconnection invalidates them.
    staleTime: Infinity,
  });
}

export function useMarkRead(): (conversationId: string, messageId: string) => void {
  const { mutate: markRead } = useMutation({
    ...markConversationReadMutation(),
    // The server's `badge.update` event refreshes the counts.
    meta: { updatesCache: true },
    retry: (failureCount, error) => failureCount < MARK_READ_RETRY_COUNT && isTransientError(error),
  });
  return useCallback(
    (id, messageId) => markRead({ path: { id }, body: { messageId } }),
    [markRead],
  );
}

/** Marks the conversation read up to `message` while the screen is focused. */
export function useReadPosition(message: MessageItem | undefined): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const markRead = useMarkRead();
  const { id: messageId, conversationId } = message ?? {};
  useEffect(() => {
    if (isFocused && isOnline && conversationId && messageId) {
      markRead(conversationId, messageId);
    }
  }, [isFocused, isOnline, conversationId, messageId, markRead]);
}
