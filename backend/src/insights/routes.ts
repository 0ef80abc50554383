import { getMonthRange, routes, toLedgerDate, toMonth } from "@tsuzuri/shared";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { resolveLedgerFilter } from "../transactions/ledger-filter";
import { loadCategoryTotals, summarizeMonth } from "./spending";

export function createInsightRoutes({ db, clock }: CoreServices) {
  return [
    implementRoute(routes.getSpending, async ({ userId, query }) => {
      const now = clock.now();
      const { month = toMonth(toLedgerDate(now)), ...scope } = query;
      const range = getMonthRange(month);
      const filter = await resolveLedgerFilter(db, { ...scope, userId, now, range });
      const summary = summarizeMonth(await loadCategoryTotals(db, filter), month);
      return { status: 200, body: { ...summary, hiddenBefore: filter.hiddenBefore } };
    }),
  ];
}
