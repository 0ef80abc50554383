import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";

export function useGroups() {
  const api = useApi();
  return useQuery({ queryKey: createLedgerKey("listGroups"), queryFn: () => api.listGroups() });
}
