import { sumAmounts, type BalancePoint } from "@tsuzuri/shared";
import { and, desc, eq, gte, sql } from "drizzle-orm";
import type { DatabaseTransaction, Queryable } from "../common/database";
import type { DatedBalance } from "../statements/statement";
import { balances, subAccounts } from "./tables";

export interface SubAccountBalance extends DatedBalance {
  subAccountId: string;
}

/**
 * Banks date after-hours movements on the next business day. Such a balance is stored under
 * `today`, or it would outrank every balance reported until then.
 */
export function toSubAccountBalances(
  subAccountId: string,
  datedBalances: DatedBalance[],
  today: string,
): SubAccountBalance[] {
  const amountsByDate = new Map(
    datedBalances.map(({ date, amount }) => [date < today ? date : today, amount]),
  );
  return [...amountsByDate].map(([date, amount]) => ({ subAccountId, date, amount }));
}

function selectFromEntries(entries: SubAccountBalance[]) {
  return sql`unnest(
    ${sql.param(entries.map((entry) => entry.subAccountId))}::uuid[],
    ${sql.param(entries.map((entry) => entry.date))}::date[],
    ${sql.param(entries.map((entry) => entry.amount))}::bigint[]
  ) as entry (sub_account_id, date, amount)`;
}

/**
 * Stores synced or typed balances, which replace whatever applied on their dates. A balance that
 * is already stored and applies is not written again.
 */
export async function storeBalances(
  tx: DatabaseTransaction,
  entries: SubAccountBalance[],
): Promise<void> {
  await tx.execute(sql`
    insert into ${balances} (sub_account_id, date, amount)
    select * from ${selectFromEntries(entries)}
    where entry.amount is distinct from (
      select case when upload_id is null then amount end from ${balances}
      where sub_account_id = entry.sub_account_id and date = entry.date
      order by sequence desc limit 1
    )
    on conflict (sub_account_id, date, upload_id)
    do update set amount = excluded.amount, sequence = default`);
}

/** Stores balances that are deleted with their upload. */
export async function storeUploadedBalances(
  tx: DatabaseTransaction,
  uploadId: string,
  entries: SubAccountBalance[],
): Promise<void> {
  await tx.execute(sql`
    insert into ${balances} (sub_account_id, date, amount, upload_id)
    select *, ${uploadId}::uuid from ${selectFromEntries(entries)}`);
}

/** Returns the sub-account's first balance dated `date` or later. */
export async function findBalanceOnOrAfter(
  db: Queryable,
  subAccountId: string,
  date: string,
): Promise<DatedBalance | undefined> {
  const [balance] = await db
    .select({ date: balances.date, amount: balances.amount })
    .from(balances)
    .where(and(eq(balances.subAccountId, subAccountId), gte(balances.date, date)))
    .orderBy(balances.date, desc(balances.sequence))
    .limit(1);
  return balance;
}

/** Returns the account's total on each date on which any of its sub-accounts has a balance. */
export async function loadBalanceHistory(
  db: Queryable,
  accountId: string,
): Promise<BalancePoint[]> {
  const rows = await db
    .select({
      subAccountId: balances.subAccountId,
      date: balances.date,
      amount: balances.amount,
      openingBalance: subAccounts.openingBalance,
    })
    .from(balances)
    .innerJoin(subAccounts, eq(subAccounts.id, balances.subAccountId))
    .where(eq(subAccounts.accountId, accountId))
    .orderBy(balances.date, balances.sequence);

  // An unknown balance is not 0: starting from 0 would draw a jump on the day of linking.
  const amountsById = new Map<string, number>();
  for (const { subAccountId, amount, openingBalance } of rows) {
    if (!amountsById.has(subAccountId)) amountsById.set(subAccountId, openingBalance ?? amount);
  }
  const totalsByDate = new Map<string, number>();
  for (const { subAccountId, date, amount } of rows) {
    amountsById.set(subAccountId, amount);
    totalsByDate.set(date, sumAmounts([...amountsById.values()]));
  }
  return [...totalsByDate].map(([date, balance]) => ({ date, balance }));
}
