import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { getPagedQueryKey, type Page } from '../../hooks/usePagedQuery';
import type { MessageItem } from '../../services/api/generated';
import {
  getConversationOptions,
  listMessagesQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';

type MessagePages = InfiniteData<Page<MessageItem>>;

function getMessagesKey(conversationId: string): QueryKey {
  return getPagedQueryKey(listMessagesQueryKey({ path: { id: conversationId } }));
}

function insertMessage(data: MessagePages | undefined, message: MessageItem): MessagePages {
  if (data?.pages.some((page) => page.items.some(({ id }) => id === message.id))) {
    return data;
  }
  const [firstPage = { items: [], nextCursor: null }, ...olderPages] = data?.pages ?? [];
  const items = [message, ...firstPage.items].sort(
    (first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt),
  );
  // A resent message that is older than the first page arrives with its own page.
  if (data && firstPage.nextCursor !== null && items.at(-1) === message) {
    return data;
  }
  return {
    pages: [{ ...firstPage, items }, ...olderPages],
    pageParams: data?.pageParams ?? [null],
  };
}

/** Adds a message from the socket to its chat, without a request if the chat is up to date. */
export function cacheMessage(
  queryClient: QueryClient,
  counterpartyId: string,
  message: MessageItem,
): void {
  const queryKey = getMessagesKey(message.conversationId);
  const state = queryClient.getQueryState(queryKey);
  const isUpToDate = state?.data && !state.isInvalidated && state.fetchStatus === 'idle';
  // A response in flight may predate the message and would overwrite it.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<MessagePages>(queryKey, (data) => insertMessage(data, message));
  if (!isUpToDate) {
    void queryClient.invalidateQueries({ queryKey });
  }
  queryClient.setQueryData(
    getConversationOptions({ path: { id: counterpartyId } }).queryKey,
    (conversation) => conversation && { ...conversation, id: message.conversationId },
  );
}
