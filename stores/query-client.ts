import AsyncStorage from '@react-native-async-storage/async-storage';
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { ApiError } from '@/lib/api/errors';
import { RESOURCE_DEPENDENTS, type Resource } from '@/lib/api/resources';
import { createBoundedStorage } from '@/lib/storage/bounded-storage';
import { CACHE_KEY_PREFIX } from '@/lib/storage/types';

const QUERY_KEY_PREFIX = `${CACHE_KEY_PREFIX}query`;
const PERSISTED_QUERY_MAX_AGE_MS = 30 * 24 * 60 * 60_000;

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
  }
}

export const queryClient = new QueryClient({
  defaultOptions: {
    // On a weak signal the reported network state is unreliable, so a request is always attempted.
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failureCount, error) => failureCount < 1 && error instanceof ApiError && error.status >= 500,
    },
    mutations: { networkMode: 'always' },
  },
});

const persister = experimental_createQueryPersister({
  // Android gives AsyncStorage 6 MB in all. The cache must leave room for unsent callouts.
  storage: createBoundedStorage(AsyncStorage, {
    keyPrefix: QUERY_KEY_PREFIX,
    maxValueLength: 900_000,
    maxTotalLength: 2_500_000,
  }),
  prefix: QUERY_KEY_PREFIX,
  maxAge: PERSISTED_QUERY_MAX_AGE_MS,
  // Another version of the app may have stored responses that lack fields.
  buster: Constants.expoConfig?.version,
  refetchOnRestore: 'always',
});

/** Pass it as the `persister` of a query that must read offline after a restart. */
export const persistQuery = persister.persisterFn;

/** Fills a persisted query with data that another response contained. */
export async function primePersistedQuery(queryKey: QueryKey, data: unknown, updatedAt?: number): Promise<void> {
  queryClient.setQueryData(queryKey, data, { updatedAt });
  await persister.persistQueryByKey(queryKey, queryClient);
}

/** Marks the queries of the resources and their dependents as stale, and resolves once those in use are refetched. */
export function invalidateResources(...resources: Resource[]): Promise<void> {
  const staleResources = resources.flatMap((resource) => [resource, ...RESOURCE_DEPENDENTS[resource]]);
  return queryClient.invalidateQueries({ predicate: ({ queryKey }) => staleResources.includes(queryKey[0]) });
}
