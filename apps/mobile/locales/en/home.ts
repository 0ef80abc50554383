import type { home as source } from "../ja/home";
import type { Translation } from "../translation";

export const home: Translation<typeof source> = {
  spendingTitle: "Spending this month",
  stoppedAccounts: "{{count}} accounts have stopped syncing",
  stoppedAccounts_one: "1 account has stopped syncing",
};
