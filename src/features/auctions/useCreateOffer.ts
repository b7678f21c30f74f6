import * as Haptics from 'expo-haptics';
import { t } from 'i18next';

import { useSnackbar } from '../../context/SnackbarContext';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useClientId } from '../../hooks/useClientId';
import { usePushPermission } from '../../hooks/usePushPermission';
import { getErrorResponse } from '../../services/api/errors';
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
  const { addClientId, resetClientId } = useClientId();

  const { mutate, isPending } = useApiMutation({
    ...createOfferMutation(),
    onSuccess({ isHighestBidder, highestOffer }) {
      resetClientId();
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
    mutate({ path: { id: workId }, body: addClientId({ amount, maximumAmount }) });
  }

  return { sendOffer, isPending };
}
