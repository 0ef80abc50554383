import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

export function useReviewItems() {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listReviewItems"),
    queryFn: () => api.listReviewItems(),
  });
}

export function useSuggestedPairs() {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("listSuggestedPairs"),
    queryFn: () => api.listSuggestedPairs(),
  });
}
