import type { charts as source } from "../ja/charts";
import type { Translation } from "../translation";

export const charts: Translation<typeof source> = {
  period: "Period",
  periods: { month: "1 mo", quarter: "3 mo", year: "1 yr", all: "All" },
  balanceSummary:
    "Balance chart, from {{fromBalance}} on {{fromDate}} to {{toBalance}} on {{toDate}}",
};
