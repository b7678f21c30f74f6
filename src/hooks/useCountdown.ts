import { useSyncExternalStore } from 'react';

import { getRemainingSeconds } from '../utils/formatTime';

// Shorter than a second, so that timer drift never makes the display skip one.
const TICK_INTERVAL_MS = 250;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (listeners.size === 0) {
    timer = setInterval(
      () => listeners.forEach((notifyListener) => notifyListener()),
      TICK_INTERVAL_MS,
    );
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Follows a deadline on the server's clock. Re-renders only when the selected value changes. */
export function useCountdown<Value extends string | number | boolean>(
  deadline: string,
  selectValue: (remainingSeconds: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selectValue(getRemainingSeconds(deadline)));
}
