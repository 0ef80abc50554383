import type { BalancePoint } from "@tsuzuri/shared";

/**
 * Returns the points from `fromDate` on, or all of them for null. A balance holds until the next
 * point, so it is carried forward to `fromDate` and to `today`.
 */
export function selectBalanceRange(
  points: BalancePoint[],
  fromDate: string | null,
  today: string,
): BalancePoint[] {
  const balancesByDate = new Map<string, number>();
  for (const { date, balance } of points) {
    balancesByDate.set(fromDate !== null && date < fromDate ? fromDate : date, balance);
  }
  const latest = points.at(-1);
  if (latest && latest.date < today) balancesByDate.set(today, latest.balance);
  return [...balancesByDate].map(([date, balance]) => ({ date, balance }));
}
