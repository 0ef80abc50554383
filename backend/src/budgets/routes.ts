import { routes, toLedgerDate, toMonth } from "@tsuzuri/shared";
import { runWithUserLock } from "../auth/user-lock";
import { implementRoute } from "../common/routing";
import type { CoreServices } from "../common/services";
import { listBudgets, updateBudgets } from "./budgets";
import { suggestBudgets } from "./peer-averages";

export function createBudgetRoutes({ db, clock }: CoreServices) {
  return [
    implementRoute(routes.listBudgets, async ({ userId, query }) => {
      const { month = toMonth(toLedgerDate(clock.now())) } = query;
      const items = await listBudgets(db, { userId, month });
      return { status: 200, body: { items, nextCursor: null } };
    }),

    implementRoute(routes.updateBudgets, async ({ userId, body }) => {
      const budgetMonth = { userId, month: body.month };
      const items = await runWithUserLock(db, userId, async (tx) => {
        await updateBudgets(tx, budgetMonth, body.items);
        return listBudgets(tx, budgetMonth);
      });
      return { status: 200, body: { items, nextCursor: null } };
    }),

    implementRoute(routes.suggestBudgets, ({ query }) => {
      return { status: 200, body: { ...suggestBudgets(query), nextCursor: null } };
    }),
  ];
}
