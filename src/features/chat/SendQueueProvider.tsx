import { type PropsWithChildren, type ReactElement, useEffect, useMemo } from 'react';

import { SendQueue } from './SendQueue';
import { useChatEvents } from './useChatEvents';
import { SendQueueContext } from './useSendQueue';
import { useServices } from '../../context/ServicesContext';
import { useSessionState } from '../../hooks/useSession';

/** Sends and receives the signed-in account's messages for as long as the app runs. */
export function SendQueueProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { userId } = useSessionState();
  const queue = useMemo(
    () => (userId ? new SendQueue(services, userId) : null),
    [services, userId],
  );
  useEffect(() => queue?.startSending(), [queue]);
  useChatEvents(userId);
  return <SendQueueContext value={queue}>{children}</SendQueueContext>;
}
