import type { Transaction } from "@tsuzuri/shared";

export interface DayItem {
  type: "day";
  date: string;
  /** Income less spending. Null if no row counts, or if the day continues on the next page. */
  netAmount: number | null;
}

export type LedgerListItem = DayItem | { type: "transaction"; transaction: Transaction };

/** Inserts a heading before each day of `transactions`, which must be sorted by date. */
export function buildLedgerList(
  transactions: Transaction[],
  { hasNextPage }: { hasNextPage: boolean },
) {
  const items: LedgerListItem[] = [];
  const dayIndices: number[] = [];
  let day: DayItem | undefined;
  for (const transaction of transactions) {
    if (day?.date !== transaction.date) {
      day = { type: "day", date: transaction.date, netAmount: null };
      dayIndices.push(items.length);
      items.push(day);
    }
    if (transaction.notCounted === null) day.netAmount = (day.netAmount ?? 0) + transaction.amount;
    items.push({ type: "transaction", transaction });
  }
  if (day && hasNextPage) day.netAmount = null;
  return { items, dayIndices };
}
