import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { isTransientFailure } from "@/lib/query-client";
import { useIsOnline } from "./useIsOnline";

/**
 * Returns when the oldest mounted data that cannot be refreshed was fetched, in epoch milliseconds.
 * Returns null when there is no such data.
 */
export function useStaleDataTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const isOnline = useIsOnline();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  return useSyncExternalStore(subscribeToCache, () => {
    const fetchTimes = queryCache
      .findAll({ type: "active" })
      .filter(({ state }) => state.data !== undefined)
      .filter(({ state }) => !isOnline || isTransientFailure(state.error))
      .map(({ state }) => state.dataUpdatedAt);
    return fetchTimes.length === 0 ? null : Math.min(...fetchTimes);
  });
}
