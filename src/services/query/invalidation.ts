import type { QueryClient } from '@tanstack/react-query';

import { invalidateAfterEvent } from '../realtime/invalidateAfterEvent';

/** Invalidates every query whose route has one of these OpenAPI tags. */
export function invalidateTags(queryClient: QueryClient, tags: string[]): void {
  for (const tag of tags) {
    void invalidateAfterEvent(queryClient, [{ tags: [tag] }]);
  }
}
