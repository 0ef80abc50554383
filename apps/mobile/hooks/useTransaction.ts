import {
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from "@tanstack/react-query";
import type { Transaction } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

interface Page {
  items: Transaction[];
}

/** Returns the most recently fetched copy of the transaction in any cached list. */
function findListedTransaction(queryClient: QueryClient, id: string) {
  return queryClient
    .getQueriesData<Page | InfiniteData<Page>>({ queryKey: createLedgerKey("listTransactions") })
    .flatMap(([queryKey, data]) => {
      const pages = data && "pages" in data ? data.pages : [data];
      const transaction = pages.flatMap((page) => page?.items ?? []).find((item) => item.id === id);
      const fetchedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return transaction ? [{ transaction, fetchedAt }] : [];
    })
    .sort((first, second) => second.fetchedAt - first.fetchedAt)[0];
}

/** Starts from a list's copy, so that a row opens at once, also offline. */
export function useTransaction(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: createLedgerKey("getTransaction", id),
    queryFn: () => api.getTransaction({ params: { id } }),
    initialData: () => findListedTransaction(queryClient, id)?.transaction,
    initialDataUpdatedAt: () => findListedTransaction(queryClient, id)?.fetchedAt,
    // The list may have been invalidated since, so its copy is always refetched.
    staleTime: 0,
  });
}
