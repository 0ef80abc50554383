import { routes, toLedgerDate } from "@tsuzuri/shared";
import { eq, inArray } from "drizzle-orm";
import { runWithUserLock } from "../auth/user-lock";
import { NotFoundError } from "../common/http-error";
import { implementRoute, type RouteImplementation } from "../common/routing";
import { loadEntitlements } from "../subscriptions/entitlements";
import { runWithWritableAccount, updateAccount } from "./account-access";
import { storeBalances } from "./balances";
import { createHistoryRoutes } from "./history-routes";
import {
  computeTotals,
  loadLinkedAccount,
  loadLinkedAccounts,
  type AccountServices,
} from "./linked-accounts";
import { resolveSubAccount } from "./sub-accounts";
import { accounts } from "./tables";

/** Routes that also write logins or transactions are in the sync domain. */
export function createAccountRoutes(services: AccountServices): RouteImplementation[] {
  const { db, clock } = services;
  return [
    implementRoute(routes.listAccounts, async ({ userId }) => {
      const items = await loadLinkedAccounts(services, userId);
      const { linkLimit } = await loadEntitlements(db, userId, clock.now());
      return {
        status: 200,
        body: { items, nextCursor: null, totals: computeTotals(items), linkLimit },
      };
    }),

    implementRoute(routes.getAccount, async (request) => ({
      status: 200,
      body: await loadLinkedAccount(services, request),
    })),

    implementRoute(routes.renameAccount, async (request) => {
      await runWithWritableAccount(services, request, (tx, account) =>
        updateAccount(tx, account.id, { displayName: request.body.displayName }),
      );
      return { status: 200, body: await loadLinkedAccount(services, request) };
    }),

    implementRoute(routes.setBalance, async (request) => {
      await runWithWritableAccount(services, request, async (tx, account) => {
        const { id } = await resolveSubAccount(tx, account, request.body.subAccountId);
        const date = toLedgerDate(clock.now());
        await storeBalances(tx, [{ subAccountId: id, date, amount: request.body.balance }]);
      });
      return { status: 200, body: await loadLinkedAccount(services, request) };
    }),

    implementRoute(routes.chooseActiveAccounts, async ({ userId, body }) => {
      await runWithUserLock(db, userId, async (tx) => {
        const updated = await tx
          .update(accounts)
          .set({ isPreferred: inArray(accounts.id, body.accountIds) })
          .where(eq(accounts.userId, userId))
          .returning({ isPreferred: accounts.isPreferred });
        const preferredCount = updated.filter((account) => account.isPreferred).length;
        if (preferredCount < new Set(body.accountIds).size) throw new NotFoundError("Account");
      });
      return { status: 204 };
    }),

    ...createHistoryRoutes(services),
  ];
}
