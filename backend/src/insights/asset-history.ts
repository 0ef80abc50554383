import {
  shiftDate,
  shiftDateByMonths,
  sumAmounts,
  toEpochDay,
  toLedgerDate,
  type AssetHistory,
  type AssetHistoryQuery,
  type AssetPoint,
  type DateRange,
} from "@tsuzuri/shared";
import { and, eq, inArray } from "drizzle-orm";
import { accounts } from "../accounts/tables";
import { groupBy } from "../common/collections";
import type { Queryable } from "../common/database";
import { loadOwnedGroup } from "../groups/queries";
import { loadEntitlements } from "../subscriptions/entitlements";
import { loadBalanceCoverage, loadBalanceSamples, type BalanceSample } from "./balance-samples";

/** Gives a point a day for a month, and a point a week for a year. */
const MAX_INTERVAL_COUNT = 60;

interface AssetHistoryRequest extends AssetHistoryQuery {
  userId: string;
  now: Date;
}

/** Returns `from`, then evenly spaced dates that end on `to`. */
function listSampleDates({ from, to }: DateRange): string[] {
  const stepDays = Math.ceil((toEpochDay(to) - toEpochDay(from)) / MAX_INTERVAL_COUNT);
  const dates: string[] = [];
  for (let date = to; date > from; date = shiftDate(date, -stepDays)) dates.unshift(date);
  return [from, ...dates];
}

function toAssetPoint(date: string, samples: BalanceSample[], hasBreakdown: boolean): AssetPoint {
  const typeEntries = samples
    .filter(({ assets }) => assets > 0)
    .map(({ type, assets }) => [type, assets] as const);
  return {
    date,
    assets: sumAmounts(samples.map(({ assets }) => assets)),
    debt: sumAmounts(samples.map(({ debt }) => debt)),
    assetsByType: hasBreakdown ? Object.fromEntries(typeEntries) : null,
  };
}

export async function loadAssetHistory(
  db: Queryable,
  { userId, now, groupId, monthCount }: AssetHistoryRequest,
): Promise<AssetHistory> {
  const group = groupId ? await loadOwnedGroup(db, userId, groupId) : undefined;
  const accountCondition = and(
    eq(accounts.userId, userId),
    group && inArray(accounts.id, group.accountIds),
  );
  const { firstDate, unknownBalanceCount } = await loadBalanceCoverage(db, accountCondition);
  if (firstDate === null) return { points: [], unknownBalanceCount, hiddenBefore: null };

  const { historyStartDate, canViewAssetBreakdown } = await loadEntitlements(db, userId, now);
  const today = toLedgerDate(now);
  const requestedDate = monthCount ? shiftDateByMonths(today, -monthCount) : firstDate;
  const startDate = requestedDate > firstDate ? requestedDate : firstDate;
  const hiddenBefore = historyStartDate && historyStartDate > startDate ? historyStartDate : null;

  const dates = listSampleDates({ from: hiddenBefore ?? startDate, to: today });
  const samples = await loadBalanceSamples(db, accountCondition, dates);
  const points = [...groupBy(samples, ({ date }) => date)].map(([date, dateSamples]) =>
    toAssetPoint(date, dateSamples, canViewAssetBreakdown),
  );
  return { points, unknownBalanceCount, hiddenBefore };
}
