import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';
import type { EventOfType, EventType } from '../services/realtime/RealtimeClient';

export function useRealtimeEvent<Type extends EventType>(
  type: Type,
  listener: (event: EventOfType<Type>) => void,
): void {
  const { realtime } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => realtime.addListener(type, (event) => handleEvent(event)), [realtime, type]);
}

/** Receives the work's events while the screen is focused. */
export function useWorkSubscription(workId: string): void {
  const { realtime } = useServices();
  useFocusEffect(useCallback(() => realtime.subscribeToWork(workId), [realtime, workId]));
}
