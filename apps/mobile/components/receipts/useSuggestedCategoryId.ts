import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { MAX_DESCRIPTION_LENGTH, type ReceiptLine } from "@tsuzuri/shared";
import { useLastCategoryIds } from "@/components/entry/useLastCategoryIds";
import { useApi } from "@/context/runtime";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";
import { createGeneralKey } from "@/lib/query-keys";

const DEBOUNCE_DELAY_MS = 400;

/** Falls back to the last category used, when offline or when the server has no suggestion. */
export function useSuggestedCategoryId(typedStoreName: string, lines: ReceiptLine[]): string {
  const api = useApi();
  const lastCategoryIds = useLastCategoryIds();
  const storeName = useDebouncedValue(typedStoreName, DEBOUNCE_DELAY_MS);
  const { data } = useQuery({
    queryKey: createGeneralKey("suggestReceiptCategory", storeName, lines),
    queryFn: () => api.suggestReceiptCategory({ body: { storeName, lines } }),
    enabled: storeName.length <= MAX_DESCRIPTION_LENGTH,
    placeholderData: keepPreviousData,
    // Saving a receipt changes the next suggestion for its store.
    gcTime: 0,
  });
  return data?.categoryId ?? lastCategoryIds.outflow;
}
