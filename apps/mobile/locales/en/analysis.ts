import type { analysis as source } from "../ja/analysis";
import type { Translation } from "../translation";

export const analysis: Translation<typeof source> = {
  view: "What to show",
  views: { spending: "Spending", assets: "Assets" },
  monthlySpending: "Spending by month",
  lockedMonth: "Shown with Premium",
  emptyMessage: "Once this month has some spending, it is charted here by category.",
  categories: {
    title: "By category",
    chart: "Chart of spending by category, {{total}} in all",
    total: "Total spent",
    refunded: "Refund",
  },
  cash: {
    title: "Cash",
    withdrawn: "Cash withdrawn",
    recorded: "Cash recorded",
    unrecorded: "{{amount}} isn’t recorded as spent yet.",
    seeWithdrawals: "See withdrawals",
    explanation:
      "A withdrawal isn’t spending. Cash counts once you enter what you bought or scan the receipt.",
  },
  assets: {
    since: "since {{date}}",
    hidden: "See your assets before {{date}} with Premium",
    emptyTitle: "No balances yet",
    emptyMessage: "Link an account or enter a balance to see your assets over time.",
    openAccounts: "Go to Accounts",
  },
  breakdown: {
    title: "By type",
    lockedTitle: "See your assets by type",
    lockedMessage: "Premium splits this graph into deposits, securities and more.",
  },
};
