import { useQuery } from "@tanstack/react-query";
import { useApi } from "@/context/runtime";
import { CURRENT_USER_KEY } from "@/lib/query-keys";

export function useCurrentUser() {
  const api = useApi();
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: () => api.getMe() });
}
