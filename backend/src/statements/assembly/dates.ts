import { buildDate, shiftDate, shiftDateByMonths, toEpochDay } from "@tsuzuri/shared";
import { FIELD_ORDERS, type FieldOrder } from "../cells/date-cell";
import type { DraftRow } from "../draft";
import { StatementError } from "../statement";
import { countBalanceLinks, type Entry } from "./entry";

const PLAUSIBLE_PAST_MONTHS = 60;
const PLAUSIBLE_FUTURE_MONTHS = 1;
/** A row may be listed after a later one by this many days without implying another year. */
const MAX_POSTING_DELAY_DAYS = 14;

interface Reading {
  fieldOrder: FieldOrder;
  dates: string[];
}

export function getProvisionalDate({ dateCell }: DraftRow, fieldOrder: FieldOrder): string {
  if (dateCell.kind === "complete") return dateCell.date;
  return dateCell.kind === "yearless"
    ? dateCell.leapYearDate
    : (dateCell.readings[fieldOrder] ?? "");
}

function getDaySpan({ dates }: Reading): number {
  const sortedDates = dates.toSorted();
  return toEpochDay(sortedDates.at(-1) ?? "") - toEpochDay(sortedDates[0] ?? "");
}

function listValidReadings(rows: DraftRow[]): Reading[] {
  let fieldOrders = [...FIELD_ORDERS];
  for (const row of rows) {
    fieldOrders = fieldOrders.filter((fieldOrder) => getProvisionalDate(row, fieldOrder) !== "");
    if (fieldOrders.length > 0) continue;
    throw new StatementError(
      "statement_invalid_date",
      row.lineNumber,
      "The date has its day and month in another order than the dates above it.",
    );
  }
  return fieldOrders.map((fieldOrder) => ({
    fieldOrder,
    dates: rows.map((row) => getProvisionalDate(row, fieldOrder)),
  }));
}

/** Finds the one order of year, month and day under which all the ambiguous dates make sense. */
export function findFieldOrder(allRows: DraftRow[], today: string): FieldOrder {
  const rows = allRows.filter((row) => row.dateCell.kind === "ambiguous");
  if (!rows[0]) return "yearFirst";

  const earliest = shiftDateByMonths(today, -PLAUSIBLE_PAST_MONTHS);
  const latest = shiftDateByMonths(today, PLAUSIBLE_FUTURE_MONTHS);
  const validReadings = listValidReadings(rows);
  const pastReadings = validReadings.filter(({ dates }) => dates.every((date) => date <= latest));
  const recentReadings = pastReadings.filter(({ dates }) =>
    dates.every((date) => date >= earliest),
  );
  const [preferred, ...alternatives] =
    [recentReadings, pastReadings].find((readings) => readings.length > 0) ?? validReadings;

  // Year first is the Japanese convention, so only a more compact reading casts doubt on it.
  const isRuledOut = (alternative: Reading) =>
    preferred?.fieldOrder === "yearFirst"
      ? getDaySpan(alternative) >= getDaySpan(preferred)
      : alternative.dates.every((date, index) => date === preferred?.dates[index]);
  if (preferred && alternatives.every(isRuledOut)) return preferred.fieldOrder;
  throw new StatementError(
    "statement_ambiguous_date",
    rows[0].lineNumber,
    "The order of day and month in the date is ambiguous. Write dates year first, as 2026/01/09.",
  );
}

function findLatestOccurrence(leapYearDate: string, upperBound: string): string {
  const [, month = 1, day = 1] = leapYearDate.split("-").map(Number);
  for (let year = Number.parseInt(upperBound); year >= 1900; year--) {
    const date = buildDate(year, month, day);
    if (date && date <= upperBound) return date;
  }
  throw new StatementError(
    "statement_invalid_date",
    null,
    "The dates have no year and are not in order.",
  );
}

/**
 * Gives each yearless date its latest occurrence up to `lastDate`. If the running balance proves
 * that `entries` are oldest first, each is also bounded by the next, so a file can span years.
 */
export function assignYears(entries: Entry[], lastDate: string): void {
  if (!entries.some(({ row }) => row.dateCell.kind === "yearless")) return;
  const { pairCount, matchingCount } = countBalanceLinks(entries);
  const isSequential = pairCount > 0 && matchingCount === pairCount;

  let upperBound = lastDate;
  let laterEntry: Entry | undefined;
  for (const entry of entries.toReversed()) {
    if (entry.row.dateCell === laterEntry?.row.dateCell) {
      entry.date = laterEntry.date;
    } else if (entry.row.dateCell.kind === "yearless") {
      entry.date = findLatestOccurrence(entry.date, upperBound);
      const nextBound = shiftDate(entry.date, MAX_POSTING_DELAY_DAYS);
      if (isSequential && nextBound < upperBound) upperBound = nextBound;
    }
    laterEntry = entry;
  }
}
