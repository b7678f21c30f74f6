import { useIsFocused } from '@react-navigation/native';
import * as Haptics from 'expo-haptics';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { WorkDetail } from '../../services/api/generated';
import { formatPrice } from '../../utils/format';

function isLaterTime(time: string | null, previousTime: string | null): boolean {
  return time !== null && previousTime !== null && Date.parse(time) > Date.parse(previousTime);
}

function announceChange(work: WorkDetail, previousWork: WorkDetail): void {
  if (work.highestOffer === null || work.highestOffer === previousWork.highestOffer) {
    return;
  }
  const sentences = [t('auctions.priceAnnouncement', { price: formatPrice(work.highestOffer) })];
  if (isLaterTime(work.endsAt, previousWork.endsAt)) {
    sentences.push(t('auctions.extended'));
  }
  if (previousWork.isHighestBidder && !work.isHighestBidder) {
    sentences.push(t('auctions.statuses.outbid'));
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  }
  AccessibilityInfo.announceForAccessibility(sentences.join(' '));
}

/** Reports each new highest offer to a screen reader, and a lost lead with haptics too. */
export function useOfferAnnouncements(work: WorkDetail): void {
  const isFocused = useIsFocused();
  const previousWork = useRef(work);
  useEffect(() => {
    if (isFocused) {
      announceChange(work, previousWork.current);
    }
    previousWork.current = work;
  }, [work, isFocused]);
}

/** True if the latest change of `endsAt` moved it later. */
export function useIsExtended(endsAt: string | null): boolean {
  const [state, setState] = useState({ endsAt, isExtended: false });
  if (endsAt !== state.endsAt) {
    setState({ endsAt, isExtended: isLaterTime(endsAt, state.endsAt) });
  }
  return state.isExtended;
}
