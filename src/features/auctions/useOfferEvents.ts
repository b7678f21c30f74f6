import { useQueryClient } from '@tanstack/react-query';

import { isOpenAuction } from './openAuction';
import { useRealtimeEvent } from '../../hooks/useRealtime';
import type { OfferNewEvent, WorkDetail } from '../../services/api/generated';
import { getWorkOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { invalidateAfterEvent } from '../../services/query/invalidation';

function applyOffer(work: WorkDetail, event: OfferNewEvent): WorkDetail {
  const { highestOffer, bidCount, minimumAmount, endsAt, isHighestBidder } = event;
  return {
    ...work,
    ...{ highestOffer, bidCount, minimumAmount, endsAt, isHighestBidder },
    currentPrice: highestOffer,
    bidStatus: isHighestBidder ? 'leading' : work.bidStatus && 'outbid',
    maximumAmount: isHighestBidder ? work.maximumAmount : null,
  };
}

/** Writes `offer.new` into the cached work, so that an offer costs no request per watcher. */
export function useOfferEvents(workId: string): void {
  const queryClient = useQueryClient();
  useRealtimeEvent('offer.new', (event) => {
    if (event.workId !== workId) {
      return;
    }
    const { queryKey } = getWorkOptions({ path: { id: workId } });
    const updatedWork = queryClient.setQueryData(queryKey, (work) =>
      work && isOpenAuction(work) ? applyOffer(work, event) : undefined,
    );
    // A response in flight may predate the event and would overwrite it.
    if (!updatedWork || queryClient.isFetching({ queryKey })) {
      void invalidateAfterEvent(queryClient, queryKey);
    }
  });
}
