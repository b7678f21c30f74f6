import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, partialMatchKey, type Query } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { storageKeys } from '../../constants/storageKeys';
import { getErrorStatus } from '../api/errors';

const MAXIMUM_AGE_MS = 7 * 24 * 60 * 60 * 1000;
// At three UTF-8 bytes per character this stays under Android's 2 MB limit for one stored value.
export const MAXIMUM_CACHE_LENGTH = 600_000;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown): unknown {
  return isInfiniteData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Keeps the most recent queries that fit, without their errors, which hold request headers. */
export function serializeCache(cache: PersistedClient): string {
  let totalLength = 0;
  const queries = cache.clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: keepFirstPage(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query) => {
      totalLength += JSON.stringify(query).length + 1;
      return totalLength <= MAXIMUM_CACHE_LENGTH;
    });
  return JSON.stringify({ ...cache, clientState: { queries, mutations: [] } });
}

function shouldPersistQuery({ state, queryKey }: Query): boolean {
  const isModerationData = partialMatchKey(queryKey, [{ tags: ['moderation'] }]);
  return state.data !== undefined && getErrorStatus(state.error) !== 404 && !isModerationData;
}

export function createPersistOptions(): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createAsyncStoragePersister({
      storage: AsyncStorage,
      key: storageKeys.queryCache,
      serialize: serializeCache,
    }),
    maxAge: MAXIMUM_AGE_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  };
}
