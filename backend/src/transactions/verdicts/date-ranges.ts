import { shiftDate, type DateRange } from "@tsuzuri/shared";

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
