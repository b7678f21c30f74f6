import { useQueryClient } from '@tanstack/react-query';

import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import { useRealtimeEvent, useWorkSubscription } from '../../hooks/useRealtime';
import {
  type BidStatus,
  listMyOffers,
  listOffers,
  type MyOfferItem,
  type OfferHistoryItem,
} from '../../services/api/generated';
import {
  listMyOffersQueryKey,
  listOffersQueryKey,
} from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateAfterEvent } from '../../services/query/invalidation';

export function useOfferHistory(workId: string): PagedQuery<OfferHistoryItem> {
  const queryClient = useQueryClient();
  const path = { id: workId };

  function refetchHistory(event: { workId: string }): void {
    void invalidateAfterEvent(queryClient, listOffersQueryKey({ path: { id: event.workId } }));
  }

  useWorkSubscription(workId);
  useRealtimeEvent('work.subscribed', refetchHistory);
  useRealtimeEvent('work.updated', refetchHistory);
  useRealtimeEvent('offer.new', refetchHistory);
  return usePagedQuery({
    queryKey: listOffersQueryKey({ path }),
    fetchPage: (cursor, signal) => listOffers({ path, query: { cursor }, signal }),
    staleTime: 0,
  });
}

export function useMyOffers(status: BidStatus | undefined): PagedQuery<MyOfferItem> {
  const queryClient = useQueryClient();
  const refetchOffers = (): void => void invalidateAfterEvent(queryClient, listMyOffersQueryKey());

  // Each row of a running auction subscribes to its work.
  useRealtimeEvent('offer.new', refetchOffers);
  useRealtimeEvent('work.updated', refetchOffers);
  useRealtimeEvent('badge.update', refetchOffers);
  return usePagedQuery({
    queryKey: listMyOffersQueryKey({ query: { status } }),
    fetchPage: (cursor, signal) => listMyOffers({ query: { status, cursor }, signal }),
    staleTime: 0,
  });
}
