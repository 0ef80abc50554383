import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { createGeneralKey } from "@/lib/query-keys";

export function useInstitution(id: string) {
  const api = useApi();
  return useQuery({
    queryKey: createGeneralKey("getInstitution", id),
    queryFn: () => api.getInstitution({ params: { id } }),
  });
}
