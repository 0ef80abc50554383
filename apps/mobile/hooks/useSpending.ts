import { useQuery } from "@tanstack/react-query";
import type { LedgerScope } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

export function useSpending(query: LedgerScope & { month: string }) {
  const api = useApi();
  return useQuery({
    queryKey: createLedgerKey("getSpending", query),
    queryFn: () => api.getSpending({ query }),
  });
}
