import { router } from "expo-router";
import type { LedgerFilters } from "@/lib/ledger-filters";

/** Shows the Transactions tab with exactly `filters`, from another tab or a screen above the tabs. */
export function openTransactions(filters: LedgerFilters): void {
  const href = { pathname: "/transactions", params: filters };
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
