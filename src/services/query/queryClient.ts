import { MutationCache, QueryClient } from '@tanstack/react-query';

import { getErrorStatus, isTransientError } from '../api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation sets `updatesCache` if it updates the affected queries itself. */
    mutationMeta: { updatesCache?: boolean };
  }
}

const STALE_TIME_MS = 30_000;
const OUTDATED_DATA_STATUSES = [403, 404, 409];

/**
 * Every successful mutation invalidates every query, so no list can show data from before a
 * change. Only the focused screen refetches, and the mutation stays pending until it has.
 */
export function createQueryClient(): QueryClient {
  const mutationCache = new MutationCache({
    async onSuccess(_data, _variables, _result, mutation) {
      if (!mutation.meta?.updatesCache) {
        await queryClient.invalidateQueries();
      }
    },
    onError(error) {
      if (OUTDATED_DATA_STATUSES.includes(getErrorStatus(error) ?? 0)) {
        void queryClient.invalidateQueries();
      }
    },
  });
  const queryClient: QueryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused results stay available offline; cachePersistence bounds what outlives the process.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isTransientError(error),
        retryDelay: 300,
      },
      // A write fails while offline instead of running later, when the user no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  return queryClient;
}
