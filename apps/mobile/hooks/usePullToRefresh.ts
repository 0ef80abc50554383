import { useState } from "react";
import { useIsOnline } from "./useIsOnline";

/** The props of a `RefreshControl` or a list. A background refetch does not show the spinner. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function onRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  // Offline, a refetch is paused and does not settle until reconnection.
  return { refreshing: isRefreshing && isOnline, onRefresh };
}
