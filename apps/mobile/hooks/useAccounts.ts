import { useQuery } from "@tanstack/react-query";
import type { LinkedAccount } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

export function useAccounts(getPollIntervalMs?: (accounts: LinkedAccount[]) => number) {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listAccounts"),
    queryFn: () => api.listAccounts(),
    refetchInterval: ({ state }) => getPollIntervalMs?.(state.data?.items ?? []),
  });
}
