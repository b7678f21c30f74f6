import { useMutation } from '@tanstack/react-query';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { type PagedQuery, usePagedQuery } from '../../hooks/usePagedQuery';
import { listNotifications, type NotificationItem } from '../../services/api/generated';
import {
  listNotificationsQueryKey,
  markNotificationReadMutation,
} from '../../services/api/generated/@tanstack/react-query.gen';

export function useNotifications(): PagedQuery<NotificationItem> {
  return usePagedQuery({
    queryKey: listNotificationsQueryKey(),
    fetchPage: (cursor, signal) => listNotifications({ query: { cursor }, signal }),
  });
}

/** Returns a function that marks a notification read and opens its target. */
export function useOpenNotification(): (notification: NotificationItem) => void {
  const navigation = useAppNavigation();
  const { mutate: markRead } = useMutation(markNotificationReadMutation());

  return ({ id, isRead, transactionId, commissionId, workId }) => {
    if (!isRead) {
      markRead({ path: { id } });
    }
    if (transactionId) {
      navigation.push('TransactionDetail', { transactionId });
    } else if (commissionId) {
      navigation.push('CommissionDetail', { commissionId });
    } else if (workId) {
      navigation.push('WorkDetail', { workId });
    } else {
      navigation.push('Help');
    }
  };
}
