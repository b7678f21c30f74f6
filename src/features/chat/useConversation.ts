import type { InfiniteData, QueryClient, UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { getPagedQueryKey, type Page } from '../../hooks/usePagedQuery';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { useIsSignedIn } from '../../hooks/useSession';
import type { ConversationDetail, ConversationSummary } from '../../services/api/generated';
import {
  getArtistOptions,
  getConversationOptions,
  listConversationsQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';

export type ConversationQuery = UseQueryResult<ConversationDetail, unknown>;

/** What Messages or Artist Profile already loaded, so that Chat also opens while offline. */
function findPlaceholder(queryClient: QueryClient, userId: string): ConversationDetail | undefined {
  const summary = queryClient
    .getQueryData<InfiniteData<Page<ConversationSummary>>>(
      getPagedQueryKey(listConversationsQueryKey()),
    )
    ?.pages.flatMap((page) => page.items)
    .find(({ counterparty }) => counterparty.id === userId);
  if (summary) {
    return { id: summary.id, counterparty: summary.counterparty, sendErrorCode: null };
  }
  const artist = queryClient.getQueryData(getArtistOptions({ path: { id: userId } }).queryKey);
  return artist && { id: null, counterparty: { ...artist, isDeleted: false }, sendErrorCode: null };
}

export function useConversation(userId: string): ConversationQuery {
  const { queryClient } = useServices();
  return useScreenQuery({
    ...getConversationOptions({ path: { id: userId } }),
    enabled: useIsSignedIn(),
    placeholderData: () => findPlaceholder(queryClient, userId),
  });
}
