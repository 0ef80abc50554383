import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import type { InstitutionType } from "@tsuzuri/shared";
import { useApi } from "@/context/runtime";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { createGeneralKey } from "@/lib/query-keys";

const DEBOUNCE_MS = 150;
const CACHE_TIME_MS = 60_000;

export function useInstitutionSearch(searchText: string, type: InstitutionType | undefined) {
  const api = useApi();
  const q = useDebouncedValue(searchText.trim(), DEBOUNCE_MS);
  return useInfiniteQuery({
    queryKey: createGeneralKey("listInstitutions", q, type),
    queryFn: ({ pageParam }) => api.listInstitutions({ query: { q, type, cursor: pageParam } }),
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    meta: { persist: false },
  });
}
