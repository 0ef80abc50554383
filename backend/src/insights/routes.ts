import {
  getMonthRange,
  listMonths,
  routes,
  shiftMonth,
  toLedgerDate,
  toMonth,
} from "@tsuzuri/shared";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { resolveLedgerFilter } from "../transactions/ledger-filter";
import { loadAssetHistory } from "./asset-history";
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

    implementRoute(routes.listMonthTotals, async ({ userId, query }) => {
      const now = clock.now();
      const { month: lastMonth = toMonth(toLedgerDate(now)), monthCount, ...scope } = query;
      const range = {
        from: getMonthRange(shiftMonth(lastMonth, 1 - monthCount)).from,
        to: getMonthRange(lastMonth).to,
      };
      const filter = await resolveLedgerFilter(db, { ...scope, userId, now, range });
      const totals = await loadCategoryTotals(db, filter);
      const items = listMonths(lastMonth, monthCount)
        .filter((month) => month >= toMonth(filter.hiddenBefore ?? range.from))
        .map((month) => summarizeMonth(totals, month))
        .map(({ month, total, income }) => ({ month, total, income }));
      return { status: 200, body: { items, nextCursor: null, hiddenBefore: filter.hiddenBefore } };
    }),

    implementRoute(routes.getAssetHistory, async ({ userId, query }) => {
      const history = await loadAssetHistory(db, { ...query, userId, now: clock.now() });
      return { status: 200, body: history };
    }),
  ];
}
