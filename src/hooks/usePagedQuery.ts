import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[], unknown>;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined, signal: AbortSignal): Promise<{ data: Page<Item> }>;
  enabled?: boolean;
  staleTime?: number;
}

/** The cache key of a paged query, distinct from a plain query of the same route. */
export function getPagedQueryKey(queryKey: QueryKey): QueryKey {
  return [...queryKey, 'pages'];
}

/** An item whose sort key changed between two requests can be in both pages. */
function flattenPages<Item extends { id: string }>(data: InfiniteData<Page<Item>>): Item[] {
  const items = data.pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Keeps only the first page, so that reopening a long list costs one request. */
function discardLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (data) => data && { pages: data.pages.slice(0, 1), pageParams: [null] },
  );
  // setQueryData marks the query as fresh.
  void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

/**
 * Loads a keyset-paged list while its screen is focused. A refetch requests every loaded page in
 * sequence, so a return to a list that is past its first page refetches only after an invalidation
 * or with `staleTime: 0`.
 */
export function usePagedQuery<Item extends { id: string }>({
  queryKey,
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const [mountedAt] = useState(Date.now);
  const pagedQueryKey = getPagedQueryKey(queryKey);

  // Not on a change of `queryKey`: another screen may be scrolled into the previous key's pages.
  const handleUnmount = useEffectEvent(() => discardLaterPages(queryClient, pagedQueryKey));
  useEffect(() => () => handleUnmount(), []);

  return useInfiniteQuery({
    ...options,
    queryKey: pagedQueryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: isFocused,
    refetchOnMount({ state }) {
      const pageCount = state.data?.pages.length ?? 0;
      // Pages cached before `mountedAt` are from an earlier visit and can be of any age.
      const isPastFirstPage = pageCount > 1 && state.dataUpdatedAt >= mountedAt;
      return !isPastFirstPage || state.isInvalidated || options.staleTime === 0;
    },
  });
}

export async function loadNextPage(query: PagedQuery<unknown>): Promise<void> {
  if (query.isRefetching) {
    // Joins the running refetch, which fetchNextPage would otherwise cancel.
    await query.refetch({ cancelRefetch: false });
  }
  if (query.hasNextPage) {
    await query.fetchNextPage({ cancelRefetch: false });
  }
}
