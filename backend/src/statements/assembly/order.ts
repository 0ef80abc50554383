import { toEpochDay } from "@tsuzuri/shared";
import { groupBy } from "../../common/collections";
import { countBalanceLinks, type Entry } from "./entry";

const HALF_YEAR_DAYS = 183;

/** Returns the number of steps forward in time minus the number of steps back. */
function scoreDateOrder(entries: Entry[]): number {
  let score = 0;
  entries.forEach(({ date, row }, index) => {
    const previousDate = entries[index - 1]?.date ?? date;
    if (date === previousDate) return;
    const crossesNewYear =
      row.dateCell.kind === "yearless" &&
      Math.abs(toEpochDay(date) - toEpochDay(previousDate)) > HALF_YEAR_DAYS;
    const isForward = crossesNewYear ? date < previousDate : date > previousDate;
    score += isForward ? 1 : -1;
  });
  return score;
}

/** A link with the opposite sign counts for less, since it fits only if the sign is wrong. */
function scoreBalanceOrder(entries: Entry[]): number {
  const { matchingCount, oppositeCount } = countBalanceLinks(entries);
  return matchingCount * 2 + oppositeCount;
}

/** Reverses a file that is newest first. `isNewestFirst` decides if the rows do not. */
export function orientOldestFirst(entries: Entry[], isNewestFirst: boolean): Entry[] {
  const reversedEntries = entries.toReversed();
  const dateScore = scoreDateOrder(entries);
  const balanceScore = scoreBalanceOrder(entries) - scoreBalanceOrder(reversedEntries);
  const hasYears = entries[0]?.row.dateCell.kind !== "yearless";
  const score = hasYears ? dateScore || balanceScore : balanceScore || dateScore;
  const shouldReverse = score === 0 ? isNewestFirst : score < 0;
  return shouldReverse ? reversedEntries : entries;
}

/** Returns the entries of each date in their current order, oldest date first. */
function groupByDate(entries: Entry[]): Entry[][] {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return [...entriesByDate.keys()].sort().map((date) => entriesByDate.get(date) ?? []);
}

function getOpeningBalance({ balance, amount }: Entry): number | null {
  return balance === null ? null : balance - amount;
}

function isChained(entries: Entry[], openingBalance: number | null): boolean {
  return entries.every(
    (entry, index) => getOpeningBalance(entry) === (entries[index - 1]?.balance ?? openingBalance),
  );
}

/** Returns the balance that more entries start from than end at, if the day's net is not zero. */
function findUnmatchedOpening(entries: Entry[]): number | null {
  const entriesByClosing = groupBy(entries, (entry) => entry.balance);
  for (const [opening, group] of groupBy(entries, getOpeningBalance)) {
    if (group.length > (entriesByClosing.get(opening)?.length ?? 0)) return opening;
  }
  return null;
}

/** Finds an Eulerian path (Hierholzer's algorithm), with balances as nodes and entries as edges. */
function findBalancePath(entries: Entry[], openingBalance: number): Entry[] {
  const unusedEntries = groupBy(entries.toReversed(), getOpeningBalance);
  const stack: Entry[] = [];
  const reversedPath: Entry[] = [];
  for (;;) {
    const nextEntry = unusedEntries.get(stack.at(-1)?.balance ?? openingBalance)?.pop();
    if (nextEntry) {
      stack.push(nextEntry);
      continue;
    }
    const finishedEntry = stack.pop();
    if (!finishedEntry) return reversedPath.reverse();
    reversedPath.push(finishedEntry);
  }
}

function orderDay(entries: Entry[], previousBalance: number | null): Entry[] {
  if (entries.length === 1 || entries.some((entry) => entry.balance === null)) return entries;
  if (isChained(entries, previousBalance)) return entries;
  const openingBalance = findUnmatchedOpening(entries) ?? previousBalance;
  if (openingBalance === null) return entries;
  const path = findBalancePath(entries, openingBalance);
  return path.length === entries.length && isChained(path, openingBalance) ? path : entries;
}

/** Sorts by date, and within a date by the running balance where that gives a complete order. */
export function sortChronologically(entries: Entry[]): Entry[] {
  const sortedEntries: Entry[] = [];
  for (const dayEntries of groupByDate(entries)) {
    const previousBalance = sortedEntries.at(-1)?.balance ?? null;
    for (const entry of orderDay(dayEntries, previousBalance)) sortedEntries.push(entry);
  }
  return sortedEntries;
}
