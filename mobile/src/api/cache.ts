import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import {
  removeOldestQuery,
  type PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';
import { DAY } from '../lib/shared';
import { isTranscript, newestPart } from '../lib/transcript';
import { currentAccountId } from '../stores/session';
import { errorCode } from './client';

const STORAGE_KEY = 'brolly.cache';
/** Raise this when the shape of any cached reply changes. An older cache is then dropped. */
const FORMAT = 1;
const UNUSED_LIFETIME = 21 * DAY;
/** Android writes a row over 2 MB without complaint, and then cannot read it back. */
const MOST_CHARACTERS = 1_000_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A device can report "offline" while the server is in reach, so requests are always tried.
    queries: {
      networkMode: 'always',
      staleTime: 30_000,
      gcTime: Infinity,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
      retry: (failures, error) => failures < 1 && errorCode(error) === 'unavailable',
    },
    mutations: { networkMode: 'always' },
  },
});

/** Call after any change. What is on screen reloads now, and the rest when it is next shown. */
export const refreshAll = () => queryClient.invalidateQueries();

/** The same for a screen coming into focus, where a request that is under way is fresh enough. */
export const refreshOnFocus = () => queryClient.invalidateQueries(undefined, { cancelRefetch: false });

/** Data whose refresh failed is kept too: that is what the app opens with offline. */
function worthSaving(query: Query): boolean {
  if (query.state.data === undefined || query.meta?.persist === false) return false;
  return query.isActive() || Date.now() - query.state.dataUpdatedAt < UNUSED_LIFETIME;
}

export function persistOptionsFor(accountId: string): PersistQueryClientProviderProps['persistOptions'] {
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    setItem: async (key: string, value: string) => {
      // The persister then drops its oldest query and tries again.
      if (value.length > MOST_CHARACTERS) throw new Error('The cache is too large to save.');
      // Writes are throttled, so one can come due after sign-out.
      if (currentAccountId() === accountId) await AsyncStorage.setItem(key, value);
    },
  };
  return {
    persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY, retry: removeOldestQuery }),
    buster: `${FORMAT}:${accountId}`,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: worthSaving,
      shouldDehydrateMutation: () => false,
      serializeData: (data: unknown) => (isTranscript(data) ? newestPart(data) : data),
    },
  };
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await AsyncStorage.removeItem(STORAGE_KEY);
}
