import type { home as source } from "../ja/home";
import type { Translation } from "../translation";

export const home: Translation<typeof source> = {
  assets: {
    title: "Total assets",
    debt: "Cards and loans",
    net: "Net worth",
    omitted: "Leaves out {{count}} accounts whose balances are unknown",
    omitted_one: "Leaves out 1 account whose balance is unknown",
    syncing: "Syncing",
  },
  spending: { title: "Spending this month", income: "Income", balance: "Income less spending" },
  latest: {
    title: "Latest transactions",
    seeAll: "See all",
    empty: "Nothing recorded yet",
    emptyMessage: "Transactions from your accounts, and any that you enter, appear here.",
  },
  firstAccount: {
    title: "Link your first account",
    message: "Link a bank or a card, and its balance and transactions fill your ledger.",
    action: "Link an account",
  },
  stoppedAccounts: "{{count}} accounts have stopped syncing",
  stoppedAccounts_one: "1 account has stopped syncing",
};
