import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `message` whenever it changes, but not on mount. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessage = useRef(message);
  useEffect(() => {
    if (message !== null && message !== previousMessage.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessage.current = message;
  }, [message]);
}
