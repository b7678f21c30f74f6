import { useTranslation } from 'react-i18next';

import type { QueuedMessage } from './sendQueueStorage';
import { useSendQueue } from './useSendQueue';
import { useConfirmation } from '../../context/ConfirmationContext';

/** Returns a function that deletes an unsent message after a confirmation. */
export function useDeleteQueuedMessage(): (message: QueuedMessage) => void {
  const { t } = useTranslation();
  const queue = useSendQueue();
  const requestConfirmation = useConfirmation();
  return (message) =>
    requestConfirmation({
      title: t('chat.deleteTitle'),
      message: t('chat.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
      onConfirm: () => queue.deleteMessage(message),
    });
}
