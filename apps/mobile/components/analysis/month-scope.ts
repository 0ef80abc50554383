import { shiftMonth } from "@tsuzuri/shared";

export const BAR_MONTH_COUNT = 6;

export interface MonthScope {
  month: string;
  groupId: string | undefined;
}

/** Bars are paged back from `currentMonth`, so selecting one does not move the others. */
export function getLastBarMonth(selectedMonth: string, currentMonth: string): string {
  let lastMonth = currentMonth;
  while (shiftMonth(lastMonth, -BAR_MONTH_COUNT) >= selectedMonth) {
    lastMonth = shiftMonth(lastMonth, -BAR_MONTH_COUNT);
  }
  return lastMonth;
}
