import { toMonth } from "@tsuzuri/shared";
import { useCategoriesQuery } from "./useCategories";
import { useServiceInfo } from "./useServiceInfo";
import { useToday } from "./useToday";
import { useTransactionPages } from "./useTransactions";

/** Caches what Transactions, Quick Entry and Settings need offline, before they are first opened. */
export function useOfflinePrefetch(): void {
  useTransactionPages({ month: toMonth(useToday()) });
  useCategoriesQuery();
  useServiceInfo();
}
