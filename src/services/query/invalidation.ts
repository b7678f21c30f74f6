import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Invalidates the matching queries so that their final result is newer than the event. */
export async function invalidateAfterEvent(
  queryClient: QueryClient,
  queryKey?: QueryKey,
): Promise<void> {
  const initialFetchCount = queryClient.isFetching({
    queryKey,
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  // invalidateQueries restarts a refetch but only awaits an initial fetch, which may be outdated.
  if (initialFetchCount > 0) {
    await queryClient.invalidateQueries({ queryKey });
  }
}

/** Invalidates every query whose route has one of these OpenAPI tags. */
export function invalidateTags(queryClient: QueryClient, tags: string[]): void {
  for (const tag of tags) {
    void invalidateAfterEvent(queryClient, [{ tags: [tag] }]);
  }
}
