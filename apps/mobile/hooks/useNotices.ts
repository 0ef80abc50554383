import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useApi } from "@/context/runtime";
import { createLedgerKey } from "@/lib/query-keys";
import { useStoppedAccountCount } from "./useAccounts";

const UNREAD_COUNT_KEY = createLedgerKey("countUnreadNotices");

export function useUnreadNoticeCount(): number {
  const api = useApi();
  const stoppedAccountCount = useStoppedAccountCount();
  const { data, refetch } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: () => api.countUnreadNotices(),
  });

  // A link that stops adds a notice, and no successful sync follows to refresh the count.
  useEffect(() => {
    if (stoppedAccountCount > 0) void refetch();
  }, [stoppedAccountCount, refetch]);

  return data?.unreadCount ?? 0;
}

export function useNoticePages() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: createLedgerKey("listNotices"),
    queryFn: ({ pageParam }) => api.listNotices({ query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
  });
}

/** Leaves the cached list as it is, so that new notices stay marked while the user reads them. */
export function useMarkNoticesRead(): (newestId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId: string) => api.markNoticesRead({ body: { newestId } }),
    onSuccess: (result) => queryClient.setQueryData(UNREAD_COUNT_KEY, result),
  }).mutate;
}
