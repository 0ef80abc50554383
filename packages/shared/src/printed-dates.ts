/** What statements and receipts need to read a printed date. */
import { ledgerDateSchema } from "./dates";

/** Added to the year of a Japanese era, these give the Gregorian year. */
export const ERA_YEAR_OFFSETS = { reiwa: 2018, heisei: 1988, showa: 1925 };

/** Returns undefined unless the fields form a calendar date from 1900 to 2099. */
export function buildDate(year: number, month: number, day: number): string | undefined {
  const date = `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
  return ledgerDateSchema.safeParse(date).success ? date : undefined;
}
