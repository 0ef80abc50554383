/**
 * Ledger dates are calendar dates in Asia/Tokyo, held as `YYYY-MM-DD` strings, and months are
 * `YYYY-MM`. Nothing here reads the time zone of the process or the device.
 */
import { z } from "zod";

const DAY_MS = 86_400_000;
/** Japan has no daylight saving time, so a fixed offset is exact. */
const TOKYO_OFFSET_MS = 9 * 3_600_000;

export const ledgerDateSchema = z.iso.date().regex(/^(19|20)/);
export const monthSchema = z.string().regex(/^(19|20)\d\d-(0[1-9]|1[0-2])$/);
export const timestampSchema = z.iso.datetime({ offset: true });

export function toLedgerDate(instant: Date): string {
  return new Date(instant.getTime() + TOKYO_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns `HH:mm` in Asia/Tokyo. */
export function toTokyoTime(instant: Date): string {
  return new Date(instant.getTime() + TOKYO_OFFSET_MS).toISOString().slice(11, 16);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toEpochDay(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function toMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  const firstDay = new Date(`${month}-01`);
  firstDay.setUTCMonth(firstDay.getUTCMonth() + monthCount);
  return toMonth(firstDay.toISOString());
}

/** Returns `monthCount` consecutive months that end in `lastMonth`, oldest first. */
export function listMonths(lastMonth: string, monthCount: number): string[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  );
}

/** Both bounds are inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: shiftDate(`${shiftMonth(month, 1)}-01`, -1) };
}

/** Keeps the day of the month, clamped to the last day of the resulting month. */
export function shiftDateByMonths(date: string, monthCount: number): string {
  const month = shiftMonth(toMonth(date), monthCount);
  const sameDay = month + date.slice(7);
  const lastDay = getMonthRange(month).to;
  return sameDay < lastDay ? sameDay : lastDay;
}
