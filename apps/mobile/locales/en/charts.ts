import type { charts as source } from "../ja/charts";
import type { Translation } from "../translation";

export const charts: Translation<typeof source> = {
  balanceSummary:
    "Balance chart, from {{fromBalance}} on {{fromDate}} to {{toBalance}} on {{toDate}}",
};
