import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from './useIsOnline';
import { useRealtimeEvent } from './useRealtime';
import { useSessionState } from './useSession';
import { useServices } from '../context/ServicesContext';
import { getWorkQueryKey } from '../services/api/generated/@tanstack/react-query.gen';
import { measureClockOffset } from '../services/api/serverClock';
import { invalidateAfterEvent, invalidateTags } from '../services/query/invalidation';

/** Keeps the socket open while the app is online and in the foreground, and applies its events. */
export function useRealtimeConnection(): void {
  const { realtime, queryClient } = useServices();
  const { userId } = useSessionState();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    const unsubscribe = realtime.isConnected.subscribe((isConnected) => {
      if (isConnected) {
        // Any event may have been missed while the socket was closed.
        void invalidateAfterEvent(queryClient);
        void measureClockOffset();
      }
    });
    void measureClockOffset();
    realtime.openConnection();
    return () => {
      unsubscribe();
      realtime.closeConnection();
    };
  }, [realtime, queryClient, userId, isOnline, isForeground]);

  const refetchWork = ({ workId }: { workId: string }): void =>
    void invalidateAfterEvent(queryClient, getWorkQueryKey({ path: { id: workId } }));
  const refetchTrades = (): void => invalidateTags(queryClient, ['transactions', 'commissions']);

  useRealtimeEvent('work.subscribed', refetchWork);
  useRealtimeEvent('work.updated', refetchWork);
  useRealtimeEvent('transaction.updated', refetchTrades);
  useRealtimeEvent('commission.updated', refetchTrades);
  useRealtimeEvent('badge.update', () => invalidateTags(queryClient, ['activity', 'users']));
}
