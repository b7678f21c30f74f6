import type { QueryClient } from '@tanstack/react-query';

/** Invalidates every query whose route has one of these OpenAPI tags. */
export function invalidateTags(queryClient: QueryClient, tags: string[]): void {
  for (const tag of tags) {
    void queryClient.invalidateQueries({ queryKey: [{ tags: [tag] }] });
  }
}
