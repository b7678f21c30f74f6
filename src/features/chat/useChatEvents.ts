import { cacheMessage } from './messageCache';
import { useServices } from '../../context/ServicesContext';
import { useRealtimeEvent } from '../../hooks/useRealtime';
import { listConversationsQueryKey } from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateTags } from '../../services/query/invalidation';

/** Applies chat events to the query cache, whichever screen is open. */
export function useChatEvents(viewerId: string | null): void {
  const { queryClient } = useServices();
  const invalidateConversations = (): void =>
    void queryClient.invalidateQueries({ queryKey: listConversationsQueryKey() });

  useRealtimeEvent('message.new', ({ message, recipientId }) => {
    cacheMessage(queryClient, recipientId === viewerId ? message.senderId : recipientId, message);
    invalidateConversations();
  });
  useRealtimeEvent('badge.update', invalidateConversations);
  useRealtimeEvent('conversation.updated', () => invalidateTags(queryClient, ['chat']));
}
