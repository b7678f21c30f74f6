import { t } from 'i18next';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useIsOnline } from './useIsOnline';

/** iOS has no live regions, so the offline banner cannot announce itself. */
export function useOfflineAnnouncement(): void {
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) {
      AccessibilityInfo.announceForAccessibility(t('states.offline'));
    }
  }, [isOnline]);
}
