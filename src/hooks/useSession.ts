import { useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import type { CurrentUser } from '../services/api/generated';
import { getCurrentUserOptions } from '../services/api/generated/@tanstack/react-query.gen';
import type { SessionState } from '../services/api/Session';

export function useSessionState(): SessionState {
  const { state } = useServices().session;
  return useSyncExternalStore(state.subscribe, state.getValue);
}

export function useIsSignedIn(): boolean {
  return useSessionState().status === 'signedIn';
}

/** Undefined for a guest, and until the account has loaded. */
export function useCurrentUser(): CurrentUser | undefined {
  const isSignedIn = useIsSignedIn();
  return useQuery({ ...getCurrentUserOptions(), enabled: isSignedIn }).data;
}
