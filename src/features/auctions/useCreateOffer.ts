import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { t } from 'i18next';
import { useRef } from 'react';

import { useSnackbar } from '../../context/SnackbarContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { usePushPermission } from '../../hooks/usePushPermission';
import { getErrorResponse } from '../../services/api/errors';
import type { OfferRequest } from '../../services/api/generated';
import { createOfferMutation } from '../../services/api/generated/@tanstack/react-query.gen';
import { formatPrice } from '../../utils/format';

export interface OfferCallbacks {
  onAccepted(): void;
  onTooLow(minimumAmount: number): void;
}

interface CreateOfferControls {
  sendOffer(amount: number, maximumAmount?: number): void;
  isPending: boolean;
}

export function useCreateOffer(workId: string, callbacks: OfferCallbacks): CreateOfferControls {
  const showSnackbar = useSnackbar();
  const { promptForPushOnce } = usePushPermission();
  const unconfirmedRequest = useRef<OfferRequest>(null);

  const { mutate, isPending } = useApiMutation({
    ...createOfferMutation(),
    onSuccess({ isHighestBidder, highestOffer }) {
      unconfirmedRequest.current = null;
      const { Success, Warning } = Haptics.NotificationFeedbackType;
      void Haptics.notificationAsync(isHighestBidder ? Success : Warning);
      const messageKey = isHighestBidder ? 'auctions.offer.accepted' : 'auctions.offer.answered';
      showSnackbar(t(messageKey, { price: formatPrice(highestOffer) }));
      callbacks.onAccepted();
      promptForPushOnce();
    },
    handleError(error) {
      void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
      const minimumAmount = getErrorResponse(error)?.minimumAmount;
      if (minimumAmount) {
        callbacks.onTooLow(minimumAmount);
      }
      return Boolean(minimumAmount);
    },
  });

  function sendOffer(amount: number, maximumAmount?: number): void {
    const previous = unconfirmedRequest.current;
    // The server may have recorded an offer whose response was lost, so a retry keeps its clientId.
    const isRetry = previous?.amount === amount && previous.maximumAmount === maximumAmount;
    const body = isRetry ? previous : { amount, maximumAmount, clientId: randomUUID() };
    unconfirmedRequest.current = body;
    mutate({ path: { id: workId }, body });
  }

  return { sendOffer, isPending };
}
