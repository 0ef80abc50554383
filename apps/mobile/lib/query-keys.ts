/** A query key is `[scope, operation name, ...inputs]`. */
import type { QueryClient, QueryFilters } from "@tanstack/react-query";
import type { Routes } from "@tsuzuri/shared";

/** For anything that a sync, an upload, an edit or a plan change can alter. */
export function createLedgerKey(operationName: keyof Routes, ...inputs: unknown[]) {
  return ["ledger", operationName, ...inputs] as const;
}

/** For everything else, such as the profile or the institution catalogue. */
export function createGeneralKey(operationName: keyof Routes, ...inputs: unknown[]) {
  return ["general", operationName, ...inputs] as const;
}

export const CURRENT_USER_KEY = createGeneralKey("getMe");

/** Refetches the mounted ledger queries and marks the others stale. Never rejects. */
export async function refreshLedger(
  queryClient: QueryClient,
  predicate?: QueryFilters["predicate"],
): Promise<void> {
  // Invalidation alone would reuse a first fetch that started before the change.
  await queryClient.cancelQueries({ queryKey: ["ledger"], predicate });
  await queryClient.invalidateQueries({ queryKey: ["ledger"], predicate });
}

/** Skips the queries of the deleted resource, which are about to unmount and would get a 404. */
export function refreshLedgerAfterDelete(queryClient: QueryClient, deletedId: string) {
  return refreshLedger(queryClient, ({ queryHash }) => !queryHash.includes(deletedId));
}
