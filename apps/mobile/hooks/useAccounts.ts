import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

export function useAccounts() {
  const api = useApi();
  return useQuery({ queryKey: createLedgerKey("listAccounts"), queryFn: () => api.listAccounts() });
}
