import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import type { TransactionQuery } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

/** The newest `query.limit` transactions. */
export function useLatestTransactions(query: Omit<TransactionQuery, "cursor">) {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listTransactions", "latest", query),
    queryFn: () => api.listTransactions({ query }),
  });
}

export function useTransactionPages(query: Omit<TransactionQuery, "cursor" | "limit">) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createLedgerKey("listTransactions", "pages", query),
    queryFn: ({ pageParam }) => api.listTransactions({ query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // Search results stay on screen while the results for the next keystroke load.
    placeholderData: query.q === undefined ? undefined : keepPreviousData,
    meta: { persist: query.q === undefined },
  });
}
