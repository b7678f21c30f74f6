import { t } from 'i18next';

import type { IconName } from '../../components/Icon';
import type { Tone } from '../../constants/theme';
import type { NotificationItem, NotificationType } from '../../services/api/generated';
import { formatPrice, formatUserName } from '../../utils/format';

export const ICON_BY_TYPE: Record<NotificationType, [IconName, Tone]> = {
  purchaseRequested: ['receipt-outline', 'warning'],
  transactionPromised: ['receipt-outline', 'success'],
  transactionDeclined: ['close-circle-outline', 'error'],
  transactionExpired: ['time-outline', 'neutral'],
  transactionCancelled: ['close-circle-outline', 'error'],
  completionMarked: ['checkmark-outline', 'success'],
  completionReminder: ['time-outline', 'warning'],
  transactionCompleted: ['checkmark-done-outline', 'success'],
  ratingReceived: ['star-outline', 'warning'],
  firstOffer: ['hammer-outline', 'price'],
  outbid: ['trending-up-outline', 'error'],
  leadRestored: ['hammer-outline', 'success'],
  offerVoided: ['hammer-outline', 'neutral'],
  auctionWon: ['trophy-outline', 'success'],
  auctionLost: ['hammer-outline', 'neutral'],
  auctionSold: ['hammer-outline', 'success'],
  auctionUnsold: ['hammer-outline', 'neutral'],
  auctionCancelled: ['close-circle-outline', 'error'],
  commissionReceived: ['brush-outline', 'warning'],
  commissionAccepted: ['brush-outline', 'success'],
  commissionDeclined: ['brush-outline', 'error'],
  commissionWithdrawn: ['brush-outline', 'neutral'],
  newWork: ['image-outline', 'price'],
  savedAuctionEnding: ['time-outline', 'price'],
  savedPriceDropped: ['pricetag-outline', 'price'],
  workHidden: ['eye-off-outline', 'error'],
  messageHidden: ['eye-off-outline', 'error'],
  ratingHidden: ['eye-off-outline', 'error'],
  accountHidden: ['eye-off-outline', 'error'],
  contentRestored: ['eye-outline', 'success'],
  messageReceived: ['chatbubble-outline', 'primary'],
};

function getSubjectTitle({ work, commissionId }: NotificationItem): string {
  if (work) {
    return t('notifications.quotedTitle', { title: work.title });
  }
  return t(commissionId ? 'notifications.commissionedWork' : 'notifications.unknownWork');
}

export function getNotificationText(notification: NotificationItem): string {
  return t(`notifications.types.${notification.type}`, {
    name: notification.actor ? formatUserName(notification.actor) : t('common.deletedUser'),
    title: getSubjectTitle(notification),
    amount: notification.amount === null ? '' : formatPrice(notification.amount),
  });
}
