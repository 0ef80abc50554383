import { routes, toLedgerDate } from "@tsuzuri/shared";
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

/** Routes that also write logins or transactions, or schedule syncs, are in the sync domain. */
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

    ...createHistoryRoutes(services),
  ];
}
