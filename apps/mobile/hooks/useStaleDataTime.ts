import { notifyManager, useQueryClient } from "@tanstack/react-query";
import { useCallback, useSyncExternalStore } from "react";
import { useServices } from "@/context/runtime";
import { isTransientFailure } from "@/lib/query-client";
import type { AppServices } from "@/lib/services";
import { useIsOnline } from "./useIsOnline";

/** The cache records system time, which can differ from the injected clock. */
function toClockTime(systemTime: number, clock: AppServices["clock"]): number {
  const ageMs = Date.now() - systemTime;
  return clock.now().getTime() - ageMs;
}

/**
 * Returns when the oldest mounted data that cannot be refreshed was fetched, in epoch milliseconds.
 * Returns null when there is no such data.
 */
export function useStaleDataTime(): number | null {
  const queryCache = useQueryClient().getQueryCache();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const subscribeToCache = useCallback(
    (onChange: () => void) => queryCache.subscribe(notifyManager.batchCalls(onChange)),
    [queryCache],
  );

  const oldestFetchTime = useSyncExternalStore(subscribeToCache, () => {
    const fetchTimes = queryCache
      .findAll({ type: "active" })
      .filter(({ state }) => state.data !== undefined)
      .filter(({ state }) => !isOnline || isTransientFailure(state.error))
      .map(({ state }) => state.dataUpdatedAt);
    return fetchTimes.length === 0 ? null : Math.min(...fetchTimes);
  });
  return oldestFetchTime === null ? null : toClockTime(oldestFetchTime, clock);
}
