import { routes, toLedgerDate } from "@tsuzuri/shared";
import { eq, inArray } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import {
  loadOwnedAccount,
  runWithWritableAccount,
  updateAccount,
} from "../accounts/account-access";
import { loadLinkedAccount } from "../accounts/linked-accounts";
import {
  assertLoginNotLinked,
  deleteStoredLogin,
  prepareLogin,
  replaceStoredLogin,
  type LinkServices,
} from "../accounts/stored-logins";
import { accounts } from "../accounts/tables";
import { runWithUserLock } from "../auth/user-lock";
import type { DatabaseTransaction } from "../common/database";
import { HttpError, NotFoundError } from "../common/http-error";
import { createRateLimiter } from "../common/rate-limit";
import { implementRoute, type RouteImplementation } from "../common/routing";
import { loadEntitlements } from "../subscriptions/entitlements";
import { deleteAccountTransactions } from "../transactions/removal";
import { changeActiveLinks } from "./link-resumption";
import { requestSync } from "./sync-request";

const NEW_LINK_LIMIT = { name: "new_links", maxHits: 100, windowSeconds: 3600 };
const LOGIN_CHANGE_LIMIT = { name: "login_changes", maxHits: 100, windowSeconds: 3600 };

async function assertBelowLinkLimit(tx: DatabaseTransaction, userId: string, now: Date) {
  const { linkLimit: limit } = await loadEntitlements(tx, userId, now);
  if (limit !== null && (await tx.$count(accounts, eq(accounts.userId, userId))) >= limit) {
    throw new HttpError(402, "link_limit_reached", `The plan allows ${limit} links.`, { limit });
  }
}

export function createLinkRoutes(services: LinkServices): RouteImplementation[] {
  const { db, clock, catalog } = services;
  const newLinkLimiter = createRateLimiter(services, NEW_LINK_LIMIT);
  const loginChangeLimiter = createRateLimiter(services, LOGIN_CHANGE_LIMIT);

  return [
    implementRoute(routes.createAccount, async ({ userId, body }) => {
      const { institutionId, loginId, password } = body;
      const institution = catalog.findInstitution(institutionId);
      if (!institution) {
        throw new HttpError(400, "unknown_institution", "institutionId: Not in the catalogue");
      }
      await newLinkLimiter.consume(userId);
      const id = randomUUID();
      const owner = { userId, accountId: id, institutionId };
      const login =
        loginId && password ? await prepareLogin(services, { loginId, password }, owner) : null;

      await runWithUserLock(db, userId, async (tx) => {
        const now = clock.now();
        // Checked before the limit, since repairing the existing link needs no upgrade.
        if (login) await assertLoginNotLinked(tx, login);
        await assertBelowLinkLimit(tx, userId, now);
        await tx.insert(accounts).values({
          id,
          userId,
          institutionId,
          institutionType: institution.type,
          displayName: institution.name,
          silentBeforeDate: toLedgerDate(now),
          createdAt: now,
        });
        if (!login) return;
        await replaceStoredLogin(tx, login);
        await requestSync(tx, { id, institutionId }, "link", now);
      });
      return { status: 201, body: await loadLinkedAccount(services, { userId, params: { id } }) };
    }),

    implementRoute(routes.setCredentials, async (request) => {
      const { id: accountId, userId, institutionId } = await loadOwnedAccount(db, request);
      await loginChangeLimiter.consume(userId);
      const owner = { userId, accountId, institutionId };
      const login = await prepareLogin(services, request.body, owner);

      await runWithWritableAccount(services, request, async (tx, account) => {
        const now = clock.now();
        await assertLoginNotLinked(tx, login);
        const hadLogin = await replaceStoredLogin(tx, login);
        if (!hadLogin) await updateAccount(tx, accountId, { silentBeforeDate: toLedgerDate(now) });
        await requestSync(tx, account, hadLogin ? "new_credentials" : "link", now);
      });
      return { status: 200, body: await loadLinkedAccount(services, request) };
    }),

    implementRoute(routes.chooseActiveAccounts, async ({ userId, body }) => {
      await changeActiveLinks(services, userId, async (tx) => {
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

    // This route and the next also work on a read-only link: a secret can always be withdrawn.
    implementRoute(routes.removeCredentials, async (request) => {
      await runWithUserLock(db, request.userId, async (tx) => {
        const account = await loadOwnedAccount(tx, request);
        await deleteStoredLogin(tx, account.id);
        await updateAccount(tx, account.id, {
          syncState: "ok",
          needsActionReason: null,
          nextSyncAt: null,
          failureCount: 0,
          omissions: [],
        });
      });
      return { status: 200, body: await loadLinkedAccount(services, request) };
    }),

    implementRoute(routes.deleteAccount, async (request) => {
      await changeActiveLinks(services, request.userId, async (tx) => {
        const account = await loadOwnedAccount(tx, request);
        await deleteAccountTransactions(tx, account);
        await tx.delete(accounts).where(eq(accounts.id, account.id));
      });
      return { status: 204 };
    }),
  ];
}
