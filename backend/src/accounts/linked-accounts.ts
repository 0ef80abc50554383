/** Builds the API's view of a user's accounts. */
import {
  MIN_SYNC_INTERVAL_SECONDS,
  sumAmounts,
  type AccountTotals,
  type LinkedAccount,
  type SubAccount,
} from "@tsuzuri/shared";
import { addSeconds } from "date-fns/addSeconds";
import { desc, eq, sql } from "drizzle-orm";
import { definePreparedQuery } from "../common/database";
import { NotFoundError } from "../common/http-error";
import type { CoreServices } from "../common/services";
import type { InstitutionCatalog } from "../institutions/catalog";
import { loadReadOnlyAccountIds, type AccountRequest } from "./account-access";
import { accounts, balances, storedLogins, subAccounts, type AccountRecord } from "./tables";

export interface AccountServices extends CoreServices {
  catalog: InstitutionCatalog;
}

/** Returns null if a manual sync is allowed at `now`. */
export function getNextSyncAllowedAt({ lastSyncStartedAt }: AccountRecord, now: Date): Date | null {
  if (!lastSyncStartedAt) return null;
  const allowedAt = addSeconds(lastSyncStartedAt, MIN_SYNC_INTERVAL_SECONDS);
  return allowedAt > now ? allowedAt : null;
}

function getKnownBalances(items: SubAccount[]): number[] {
  return items.map((item) => item.balance).filter((balance) => balance !== null);
}

const getAccountsQuery = definePreparedQuery((db) =>
  db
    .select({ account: accounts, storedLoginId: storedLogins.id })
    .from(accounts)
    .leftJoin(storedLogins, eq(storedLogins.accountId, accounts.id))
    .where(eq(accounts.userId, sql.placeholder("userId")))
    .orderBy(accounts.sequence)
    .prepare("load_linked_accounts"),
);

const getSubAccountBalancesQuery = definePreparedQuery((db) => {
  const latest = db
    .select({ amount: balances.amount, date: balances.date })
    .from(balances)
    .where(eq(balances.subAccountId, subAccounts.id))
    .orderBy(desc(balances.date), desc(balances.sequence))
    .limit(1)
    .as("latest");
  return db
    .select({
      accountId: subAccounts.accountId,
      id: subAccounts.id,
      name: subAccounts.name,
      kind: subAccounts.kind,
      balance: latest.amount,
      balanceDate: latest.date,
    })
    .from(subAccounts)
    .innerJoin(accounts, eq(accounts.id, subAccounts.accountId))
    .leftJoinLateral(latest, sql`true`)
    .where(eq(accounts.userId, sql.placeholder("userId")))
    .orderBy(subAccounts.sequence)
    .prepare("load_sub_account_balances");
});

export async function loadLinkedAccounts(
  { db, clock, catalog }: AccountServices,
  userId: string,
): Promise<LinkedAccount[]> {
  const now = clock.now();
  const rows = await getAccountsQuery(db).execute({ userId });
  // Read after the accounts, so that a sync reported as finished comes with its balances.
  const subAccountRows = await getSubAccountBalancesQuery(db).execute({ userId });
  const readOnlyIds = await loadReadOnlyAccountIds(db, userId, now);

  return rows.map(({ account, storedLoginId }) => {
    const ownSubAccounts = subAccountRows
      .filter((row) => row.accountId === account.id)
      .map(({ accountId, ...subAccount }) => subAccount);
    const knownBalances = getKnownBalances(ownSubAccounts);
    const readOnly = readOnlyIds.has(account.id);
    const nextSyncAt = readOnly ? null : account.nextSyncAt;
    return {
      id: account.id,
      userId,
      institutionId: account.institutionId,
      institutionName: catalog.findInstitution(account.institutionId)?.name ?? account.displayName,
      institutionType: account.institutionType,
      displayName: account.displayName,
      linkMethod: storedLoginId ? "login" : "file",
      balance: knownBalances.length > 0 ? sumAmounts(knownBalances) : null,
      subAccounts: ownSubAccounts,
      syncState: account.syncState,
      needsActionReason: account.needsActionReason,
      rejectionCount: account.rejectionCount,
      lastSyncedAt: account.lastSyncedAt?.toISOString() ?? null,
      nextSyncAllowedAt: getNextSyncAllowedAt(account, now)?.toISOString() ?? null,
      nextSyncAt: nextSyncAt && nextSyncAt > now ? nextSyncAt.toISOString() : null,
      omissions: account.omissions,
      readOnly,
      createdAt: account.createdAt.toISOString(),
    };
  });
}

export async function loadLinkedAccount(
  services: AccountServices,
  { userId, params }: AccountRequest,
): Promise<LinkedAccount> {
  const linkedAccounts = await loadLinkedAccounts(services, userId);
  const account = linkedAccounts.find(({ id }) => id === params.id.toLowerCase());
  if (!account) throw new NotFoundError("Account");
  return account;
}

export function computeTotals(linkedAccounts: LinkedAccount[]): AccountTotals {
  const amounts = linkedAccounts.flatMap((account) => getKnownBalances(account.subAccounts));
  const incompleteAccounts = linkedAccounts.filter(
    (account) =>
      account.balance === null || account.subAccounts.some(({ balance }) => balance === null),
  );
  return {
    assets: sumAmounts(amounts.filter((amount) => amount > 0)),
    debt: sumAmounts(amounts.filter((amount) => amount < 0)),
    net: sumAmounts(amounts),
    unknownBalanceCount: incompleteAccounts.length,
  };
}
