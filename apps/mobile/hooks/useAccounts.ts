import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import type { TsuzuriClient } from "@tsuzuri/api-client";
import type { LinkedAccount } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { isStopped } from "@/lib/account-status";
import { createLedgerKey, refreshLedger } from "@/lib/query-keys";

function createAccountsQuery(api: TsuzuriClient) {
  return queryOptions({
    queryKey: createLedgerKey("listAccounts"),
    queryFn: () => api.listAccounts(),
  });
}

export function useAccounts(getPollIntervalMs?: (accounts: LinkedAccount[]) => number) {
  return useQuery({
    ...createAccountsQuery(useApi()),
    refetchInterval: ({ state }) => getPollIntervalMs?.(state.data?.items ?? []),
  });
}

/** The number of links that wait for the user. */
export function useStoppedAccountCount(): number {
  const accounts = useAccounts().data?.items ?? [];
  return accounts.filter((account) => !account.readOnly && isStopped(account)).length;
}

/** Returns a function that upserts `accounts` into the cached list and refreshes the ledger. */
export function useCacheAccounts(): (accounts: LinkedAccount[]) => void {
  const queryClient = useQueryClient();
  const { queryKey } = createAccountsQuery(useApi());

  return (accounts) => {
    queryClient.setQueryData(queryKey, (list) => {
      if (list === undefined) return undefined;
      const itemsById = new Map([...list.items, ...accounts].map((item) => [item.id, item]));
      return { ...list, items: [...itemsById.values()] };
    });
    void refreshLedger(queryClient);
  };
}
