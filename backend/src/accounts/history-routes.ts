import { routes } from "@tsuzuri/shared";
import { desc, eq } from "drizzle-orm";
import { toPage } from "../common/pagination";
import { implementRoute, type RouteImplementation } from "../common/routing";
import type { CoreServices } from "../common/services";
import { loadEntitlements } from "../subscriptions/entitlements";
import { loadOwnedAccount } from "./account-access";
import { loadBalanceHistory } from "./balances";
import { loginUses, uploads } from "./tables";

const PAGE_SIZE = 50;

export function createHistoryRoutes({ db, clock }: CoreServices): RouteImplementation[] {
  return [
    implementRoute(routes.listBalances, async (request) => {
      const account = await loadOwnedAccount(db, request);
      const { historyStartDate } = await loadEntitlements(db, account.userId, clock.now());
      const history = await loadBalanceHistory(db, account.id);
      const items = history.filter(({ date }) => !historyStartDate || date >= historyStartDate);
      const hasHiddenHistory = items.length < history.length;
      return { status: 200, body: { items, nextCursor: null, hasHiddenHistory } };
    }),

    implementRoute(routes.listLoginUses, async (request) => {
      const account = await loadOwnedAccount(db, request);
      const offset = Number(request.query.cursor ?? 0);
      const rows = await db
        .select()
        .from(loginUses)
        .where(eq(loginUses.accountId, account.id))
        .orderBy(desc(loginUses.usedAt))
        .limit(PAGE_SIZE + 1)
        .offset(offset);
      const items = rows.map(({ accountId, storedLoginId, usedAt, ...use }) => ({
        ...use,
        usedAt: usedAt.toISOString(),
      }));
      return { status: 200, body: toPage(items, PAGE_SIZE, () => String(offset + PAGE_SIZE)) };
    }),

    implementRoute(routes.listUploads, async (request) => {
      const account = await loadOwnedAccount(db, request);
      const offset = Number(request.query.cursor ?? 0);
      const rows = await db
        .select()
        .from(uploads)
        .where(eq(uploads.accountId, account.id))
        .orderBy(desc(uploads.sequence))
        .limit(PAGE_SIZE + 1)
        .offset(offset);
      const items = rows.map(({ accountId, sequence, createdAt, ...upload }) => ({
        ...upload,
        createdAt: createdAt.toISOString(),
      }));
      return { status: 200, body: toPage(items, PAGE_SIZE, () => String(offset + PAGE_SIZE)) };
    }),
  ];
}
