import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { refreshLedger } from "@/lib/query-keys";

/** Returns the function to call after any write that changes the ledger. */
export function useRefreshLedger(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => refreshLedger(queryClient), [queryClient]);
}
