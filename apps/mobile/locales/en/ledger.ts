import type { ledger as source } from "../ja/ledger";
import type { Translation } from "../translation";

export const ledger: Translation<typeof source> = {
  title: "Ledger",
  income: "Income",
  spending: "Spending",
  net: "Net",
  latest: "Latest transactions",
  seeRows: "See transactions",
  sources: { synced: "Linked account", manual: "Manual entry", receipt: "Receipt" },
  badges: {
    new: "New",
    pending: "Pending",
    refund: "Refund",
    transfer: "Transfer",
    duplicate: "Duplicate",
    excluded: "Excluded",
    points: "Points",
  },
  search: {
    open: "Search transactions",
    placeholder: "Shop, memo, amount",
    scope: "Searching all months",
  },
  filters: {
    account: "Account",
    allAccounts: "All accounts",
    allCategories: "All categories",
    clear: "Clear filters",
  },
  empty: {
    title: "Nothing recorded yet",
    noAccounts: "Link a bank or card and your ledger fills itself in.",
    noRows: "Money in and out will appear here.",
    showMonth: "Go to {{month}}",
    noMatchTitle: "No matching transactions",
    noSearchMatch: "Try a shorter word, or the name in katakana.",
    noFilterMatch: "Try another month or fewer filters.",
  },
  history: {
    lockedTitle: "This month needs Premium",
    lockedMessage:
      "The free plan shows the past {{monthCount}} months. Your older records are still stored.",
    partlyHidden:
      "On the free plan, transactions before {{date}} are hidden and left out of totals.",
  },
  errors: {
    history_locked: "This is older than the free plan shows. You can see it with Premium.",
    date_in_future: "The date can be tomorrow at the latest.",
    synced_row_not_deletable: "A transaction from a linked account can be excluded, not deleted.",
  },
};
