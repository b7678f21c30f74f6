import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChatMessage, isQueuedMessage } from './chatRows';
import { formatMessageContent } from './chatText';
import { useDeleteQueuedMessage } from './useDeleteQueuedMessage';
import { ActionSheet } from '../../components/layout/ActionSheet';
import type { ListRowProps } from '../../components/ListRow';
import { useSnackbar } from '../../context/SnackbarContext';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useSessionState } from '../../hooks/useSession';
import type { MessageItem } from '../../services/api/generated';

interface MessageActionSheetProps {
  message: ChatMessage;
  isVisible: boolean;
  onClose(): void;
}

export function MessageActionSheet({
  message,
  ...sheetProps
}: MessageActionSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const openReport = useOpenReport();
  const showSnackbar = useSnackbar();
  const deleteMessage = useDeleteQueuedMessage();
  const { userId: viewerId } = useSessionState();

  async function copyText(text: string): Promise<void> {
    await setStringAsync(text);
    showSnackbar(t('chat.copied'));
  }

  function reportMessage({ id, image }: MessageItem): void {
    openReport({
      targetType: 'message',
      targetId: id,
      title: formatMessageContent(message),
      imageUrl: image?.thumbnailUrl,
    });
  }

  const { text } = message;
  const actions: ListRowProps[] = [];
  if (text !== null) {
    actions.push({
      label: t('chat.copyText'),
      icon: 'copy-outline',
      onPress: () => copyText(text),
    });
  }
  if (isQueuedMessage(message)) {
    actions.push({
      label: t('common.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => deleteMessage(message),
    });
  } else if (message.senderId !== viewerId) {
    actions.push({
      label: t('chat.reportMessage'),
      icon: 'flag-outline',
      onPress: () => reportMessage(message),
    });
  }
  return actions.length > 0 ? <ActionSheet {...sheetProps} actions={actions} /> : null;
}
