import type { DateRange } from "@tsuzuri/shared";

/** Returns null if `dates` holds no date. */
export function getEnclosingRange(dates: (string | undefined)[]): DateRange | null {
  const sortedDates = dates.filter((date) => date !== undefined).sort();
  const [from, to] = [sortedDates[0], sortedDates.at(-1)];
  return from && to ? { from, to } : null;
}
