import { useIsFocused } from '@react-navigation/native';
import { t } from 'i18next';
import { AccessibilityInfo } from 'react-native';

import { formatMessageContent } from './chatText';
import { useRealtimeEvent } from '../../hooks/useRealtime';

/** Reads incoming messages and refusals to a screen reader while the chat is focused. */
export function useChatAnnouncements(counterpartyId: string, counterpartyName: string): void {
  const isFocused = useIsFocused();
  useRealtimeEvent('message.new', ({ message }) => {
    if (isFocused && message.senderId === counterpartyId) {
      AccessibilityInfo.announceForAccessibility(formatMessageContent(message, counterpartyName));
    }
  });
  useRealtimeEvent('error', ({ code }) => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(t(`errors.${code}`));
    }
  });
}
