import { t } from 'i18next';
import { useState } from 'react';

import { type OpenAuction, PRICE_LIMIT } from './openAuction';
import type { OfferCallbacks } from './useCreateOffer';
import { formatPrice } from '../../utils/format';

/** What the user saw on pressing Offer. An incoming offer does not change it. */
interface OfferDraft {
  amount: number;
  isHighestBidder: boolean;
}

export interface OfferConfirmation extends OfferCallbacks {
  draft: OfferDraft;
  isVisible: boolean;
  onClose(): void;
}

interface OfferForm {
  field: { value: number | null; error?: string; onChange(amount: number | null): void };
  confirmation: OfferConfirmation;
  submitAmount(): void;
}

interface AmountError {
  type: 'belowMinimum' | 'minimumRaised' | 'aboveLimit';
  minimumAmount: number;
}

function describeError(error: AmountError, cachedMinimum: number): string {
  if (error.type === 'aboveLimit') {
    return t('validation.maximum', { limit: formatPrice(PRICE_LIMIT) });
  }
  // A 409 is newer than the cache at first, and older once another offer has come in.
  const price = formatPrice(Math.max(error.minimumAmount, cachedMinimum));
  return t(`auctions.offer.${error.type}`, { price });
}

/** The field follows the minimum until the user edits it. */
export function useOfferForm({ minimumAmount, isHighestBidder }: OpenAuction): OfferForm {
  // Undefined until the first edit, and null while the field is empty.
  const [typedAmount, setTypedAmount] = useState<number | null>();
  const [error, setError] = useState<AmountError>();
  const [isConfirming, setIsConfirming] = useState(false);
  const [draft, setDraft] = useState({ amount: minimumAmount, isHighestBidder });
  const amount = typedAmount === undefined ? minimumAmount : typedAmount;

  function submitAmount(): void {
    if (amount === null || amount < minimumAmount) {
      setError({ type: 'belowMinimum', minimumAmount });
    } else if (amount > PRICE_LIMIT) {
      setError({ type: 'aboveLimit', minimumAmount });
    } else {
      setError(undefined);
      setDraft({ amount, isHighestBidder });
      setIsConfirming(true);
    }
  }

  return {
    submitAmount,
    field: {
      value: amount,
      error: error && describeError(error, minimumAmount),
      onChange(newAmount) {
        setTypedAmount(newAmount);
        setError(undefined);
      },
    },
    confirmation: {
      draft,
      isVisible: isConfirming,
      onClose: () => setIsConfirming(false),
      onAccepted() {
        setIsConfirming(false);
        setTypedAmount(undefined);
      },
      // `draft.amount` met the minimum on screen, so a refusal means that the minimum rose.
      onTooLow(newMinimum) {
        setError({ type: 'minimumRaised', minimumAmount: newMinimum });
        setIsConfirming(false);
      },
    },
  };
}
