import { shiftDate, type DateRange } from "@tsuzuri/shared";
import { between, sql } from "drizzle-orm";
import { transactions } from "../tables";

/** For a prepared query that is executed with the `from` and `to` of a DateRange. */
export const IS_IN_DATE_RANGE = between(
  transactions.originalDate,
  sql.placeholder("from"),
  sql.placeholder("to"),
);

export function getDateRange(rows: { date: string }[]): DateRange {
  const dates = rows.map((row) => row.date);
  return {
    from: dates.reduce((earliest, date) => (date < earliest ? date : earliest)),
    to: dates.reduce((latest, date) => (date > latest ? date : latest)),
  };
}

export function widenRange({ from, to }: DateRange, dayCount: number): DateRange {
  return { from: shiftDate(from, -dayCount), to: shiftDate(to, dayCount) };
}
