import { useEffect, useState } from "react";
import { useServices } from "@/context/runtime";
import { isSyncing } from "@/lib/account-status";
import { useAccounts } from "./useAccounts";
import { useRefreshLedger } from "./useRefreshLedger";

const SYNCING_POLL_INTERVAL_MS = 1_000;
const IDLE_POLL_INTERVAL_MS = 60_000;
/** A sync this shortly before launch may have committed between two of the first requests. */
const LAUNCH_OVERLAP_MS = 10_000;

/** Polls the account list, and refreshes the ledger each time a sync completes. */
export function useSyncWatcher(): void {
  const { clock } = useServices();
  const refreshLedger = useRefreshLedger();
  const [watchStartTime] = useState(() => clock.now().getTime() - LAUNCH_OVERLAP_MS);
  const { data } = useAccounts((accounts) =>
    accounts.some(isSyncing) ? SYNCING_POLL_INTERVAL_MS : IDLE_POLL_INTERVAL_MS,
  );
  const recentSyncTimes = (data?.items ?? [])
    .map((account) => account.lastSyncedAt)
    .filter((syncTime) => syncTime !== null && Date.parse(syncTime) > watchStartTime)
    .join();

  useEffect(() => {
    if (recentSyncTimes !== "") void refreshLedger();
  }, [recentSyncTimes, refreshLedger]);
}
