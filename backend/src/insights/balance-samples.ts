/** Reads balances by index lookups, so the cost does not depend on how many are stored. */
import type { InstitutionType } from "@tsuzuri/shared";
import { and, desc, eq, lte, min, sql, type SQL } from "drizzle-orm";
import { accounts, balances, subAccounts } from "../accounts/tables";
import type { Queryable } from "../common/database";

export interface BalanceSample {
  date: string;
  type: InstitutionType;
  assets: number;
  debt: number;
}

function selectFirstBalance(db: Queryable) {
  return db
    .select({ date: balances.date, amount: balances.amount })
    .from(balances)
    .where(eq(balances.subAccountId, subAccounts.id))
    .orderBy(balances.date, desc(balances.sequence))
    .limit(1)
    .as("first_balance");
}

/** Returns the date of the accounts' first balance, and how many accounts lack a balance. */
export async function loadBalanceCoverage(db: Queryable, accountCondition: SQL | undefined) {
  const firstBalance = selectFirstBalance(db);
  const [coverage] = await db
    .select({
      firstDate: min(firstBalance.date),
      unknownBalanceCount: sql`
        count(distinct ${accounts.id}) filter (where ${firstBalance.date} is null)`.mapWith(Number),
    })
    .from(accounts)
    .leftJoin(subAccounts, eq(subAccounts.accountId, accounts.id))
    .leftJoinLateral(firstBalance, sql`true`)
    .where(accountCondition);
  return coverage ?? { firstDate: null, unknownBalanceCount: 0 };
}

/**
 * Returns the assets and debt of each institution type on each of `dates`. Before its first balance
 * a sub-account has its opening balance, so that linking an account does not look like a gain.
 */
export function loadBalanceSamples(
  db: Queryable,
  accountCondition: SQL | undefined,
  dates: string[],
): Promise<BalanceSample[]> {
  const sampleDate = sql<string>`sample.date`;
  const firstBalance = selectFirstBalance(db);
  const latestBalance = db
    .select({ amount: balances.amount })
    .from(balances)
    .where(and(eq(balances.subAccountId, subAccounts.id), lte(balances.date, sampleDate)))
    .orderBy(desc(balances.date), desc(balances.sequence))
    .limit(1)
    .as("latest_balance");
  const amount = sql`
    coalesce(${latestBalance.amount}, ${subAccounts.openingBalance}, ${firstBalance.amount})`;

  return db
    .select({
      date: sql<string>`${sampleDate}::text`,
      type: accounts.institutionType,
      assets: sql`sum(greatest(${amount}, 0))`.mapWith(Number),
      debt: sql`sum(least(${amount}, 0))`.mapWith(Number),
    })
    .from(accounts)
    .innerJoin(subAccounts, eq(subAccounts.accountId, accounts.id))
    .crossJoinLateral(firstBalance)
    .crossJoin(sql`unnest(${sql.param(dates)}::date[]) as sample (date)`)
    .leftJoinLateral(latestBalance, sql`true`)
    .where(accountCondition)
    .groupBy(sampleDate, accounts.institutionType)
    .orderBy(sampleDate);
}
