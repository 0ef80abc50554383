import { toMonth } from "@tsuzuri/shared";
import { isHistoryLocked } from "@/lib/paywall";
import { useEntitlements } from "./useEntitlements";

/**
 * Whether the plan hides all of `month`, which the cache can still hold after a downgrade. Offline
 * there is no `queryError`, so the cached plan decides.
 */
export function useIsMonthLocked(month: string | undefined, queryError: unknown): boolean {
  const historyStartDate = useEntitlements()?.historyStartDate;
  if (isHistoryLocked(queryError)) return true;
  if (!month || !historyStartDate) return false;
  return month < toMonth(historyStartDate);
}
