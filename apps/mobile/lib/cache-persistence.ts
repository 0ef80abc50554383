import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { Query, QueryClient } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { deserializeCache, serializeCache } from "./cache-serialization";
import { CACHE_MAX_AGE_MS } from "./query-client";

const STORAGE_KEY = "tsuzuri.cache";

/** A query opts out with `meta: { persist: false }`. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.persist !== false;
}

/**
 * Restores the cache that `userId` stored under `appVersion`, discards any other, and then stores
 * each change. Resolves to a function that stops the writes.
 */
export async function startCachePersistence(
  queryClient: QueryClient,
  { userId, appVersion }: { userId: string; appVersion: string },
): Promise<() => void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: STORAGE_KEY,
    serialize: serializeCache,
    deserialize: deserializeCache,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can still be scheduled when the session ends.
      setItem: (key, value) => (isStopped ? undefined : AsyncStorage.setItem(key, value)),
    },
  });
  const options = { queryClient, persister, buster: `${appVersion}:${userId}` };

  try {
    await persistQueryClientRestore({ ...options, maxAge: CACHE_MAX_AGE_MS });
  } catch {
    // The unreadable cache has been removed, and the queries refetch.
  }
  // Restored data can predate the last edit, so it is shown but always refetched.
  await queryClient.invalidateQueries({ refetchType: "none" });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery },
  });
  return () => {
    isStopped = true;
    unsubscribe();
  };
}

export function removePersistedCache(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY);
}
