import type { DraftRow } from "../draft";

/** A draft row with the values that assembly derives. The steps update it in place. */
export interface Entry {
  readonly row: DraftRow;
  /** For a yearless date, provisionally in a leap year. */
  date: string;
  amount: number;
  /** The running balance may correct an `assumed` sign, and must supply an `unknown` one. */
  signCertainty: "stated" | "assumed" | "unknown";
  balance: number | null;
}

/** Returns the change in balance from `previous` to `entry`, or null if either has none. */
export function getBalanceChange(previous: Entry | undefined, entry: Entry): number | null {
  if (!previous || previous.balance === null || entry.balance === null) return null;
  return entry.balance - previous.balance;
}

/** Counts the adjacent pairs whose balance moves by the later amount, or by its negation. */
export function countBalanceLinks(entries: Entry[]) {
  const counts = { pairCount: 0, matchingCount: 0, oppositeCount: 0 };
  entries.forEach((entry, index) => {
    const change = getBalanceChange(entries[index - 1], entry);
    if (change === null || entry.amount === 0) return;
    counts.pairCount += 1;
    if (change === entry.amount) counts.matchingCount += 1;
    if (change === -entry.amount) counts.oppositeCount += 1;
  });
  return counts;
}
