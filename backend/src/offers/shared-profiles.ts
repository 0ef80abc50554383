/** The only source of user data for the partner bank, offer targeting and the data-sharing screen. */
import {
  findBuiltInCategory,
  listMonths,
  SHARED_MONTH_COUNT,
  shiftMonth,
  toLedgerDate,
  toMonth,
  type SharedProfile,
} from "@tsuzuri/shared";
import { and, eq, gt, gte, inArray, lt, type SQL } from "drizzle-orm";
import { users } from "../auth/tables";
import type { Queryable } from "../common/database";
import { toPage } from "../common/pagination";
import { loadCategoryTotals, summarizeMonth } from "../insights/spending";
import { ledger } from "../transactions/tables";

async function loadSharedProfiles(
  db: Queryable,
  { userCondition, limit, now }: { userCondition: SQL | undefined; limit: number; now: Date },
): Promise<SharedProfile[]> {
  const consentingUsers = await db
    .select({
      userId: users.id,
      pseudonymousId: users.pseudonymousId,
      ageBand: users.ageBand,
      region: users.region,
      incomeBand: users.incomeBand,
    })
    .from(users)
    .where(and(eq(users.bankSharingConsent, true), userCondition))
    .orderBy(users.pseudonymousId)
    .limit(limit);

  // The current month is excluded: polling its totals would reveal individual transactions.
  const currentMonth = toMonth(toLedgerDate(now));
  const sharedMonths = listMonths(shiftMonth(currentMonth, -1), SHARED_MONTH_COUNT).toReversed();
  const userIds = consentingUsers.map(({ userId }) => userId);
  const totals = await loadCategoryTotals(db, {
    condition: and(
      inArray(ledger.userId, userIds),
      gte(ledger.date, `${shiftMonth(currentMonth, -SHARED_MONTH_COUNT)}-01`),
      lt(ledger.date, `${currentMonth}-01`),
    ),
  });
  const builtInTotals = totals.filter(({ categoryId }) => findBuiltInCategory(categoryId));

  return consentingUsers.map(({ userId, ...profile }) => {
    const userTotals = builtInTotals.filter((total) => total.userId === userId);
    const months = sharedMonths.map((month) => ({
      month,
      categories: summarizeMonth(userTotals, month).categories,
    }));
    return { ...profile, months };
  });
}

/** Returns null if the user has withdrawn consent. */
export async function findSharedProfile(db: Queryable, userId: string, now: Date) {
  const userCondition = eq(users.id, userId);
  const [profile] = await loadSharedProfiles(db, { userCondition, limit: 1, now });
  return profile ?? null;
}

export async function listSharedProfiles(
  db: Queryable,
  { cursor, limit }: { cursor?: string; limit: number },
  now: Date,
) {
  const userCondition = cursor ? gt(users.pseudonymousId, cursor) : undefined;
  const profiles = await loadSharedProfiles(db, { userCondition, limit: limit + 1, now });
  return toPage(profiles, limit, (profile) => profile.pseudonymousId);
}
