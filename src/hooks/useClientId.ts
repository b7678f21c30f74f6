import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

interface ClientIdControls {
  /** Adds the previous call's `clientId` if `body` is unchanged, and otherwise a new one. */
  addClientId<Body extends object>(body: Body): Body & { clientId: string };
  /** Call it after a success, so that an equal body is a new request. */
  resetClientId(): void;
}

/** Lets the server recognize the retry of a request whose response was lost. */
export function useClientId(): ClientIdControls {
  const lastRequest = useRef<{ json: string; clientId: string }>(null);
  return {
    addClientId(body) {
      const json = JSON.stringify(body);
      if (lastRequest.current?.json !== json) {
        lastRequest.current = { json, clientId: randomUUID() };
      }
      return { ...body, clientId: lastRequest.current.clientId };
    },
    resetClientId() {
      lastRequest.current = null;
    },
  };
}
