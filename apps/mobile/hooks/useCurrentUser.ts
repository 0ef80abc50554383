import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { User } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { CURRENT_USER_KEY } from "@/lib/query-keys";

export function useCurrentUser() {
  const api = useApi();
  return useQuery({ queryKey: CURRENT_USER_KEY, queryFn: () => api.getMe() });
}

/** Returns a function that caches the user from a write's response. */
export function useCacheUser(): (user: User) => void {
  const queryClient = useQueryClient();
  // A response that arrives after a sign-out must not enter the next user's cache.
  return (user) =>
    queryClient.setQueryData<User>(CURRENT_USER_KEY, (cachedUser) =>
      cachedUser?.id === user.id ? user : cachedUser,
    );
}
