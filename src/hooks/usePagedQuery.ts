import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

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

/** Loads a keyset-paged list while its screen is focused. */
export function usePagedQuery<Item extends { id: string }>({
  queryKey,
  fetchPage,
  ...options
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...options,
    queryKey: getPagedQueryKey(queryKey),
    queryFn: async ({ pageParam, signal }) =>
      (await fetchPage(pageParam ?? undefined, signal)).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    subscribed: isFocused,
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
