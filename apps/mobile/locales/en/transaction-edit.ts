import type { transactionEdit as source } from "../ja/transaction-edit";
import type { Translation } from "../translation";

export const transactionEdit: Translation<typeof source> = {
  title: "Edit transaction",
  amount: "Amount",
  invalidAmount: "Enter a whole amount from ¥1 to {{maximum}}",
  direction: "Money in or out",
  outflow: "Money out",
  inflow: "Money in",
  date: "Date",
  hiddenDate:
    "The free plan shows the last {{monthCount}} months. You can save this date, but you will need Premium to see or change the record.",
  description: "Description",
  memo: "Memo",
  invalidText: "Use up to {{maxLength}} characters",
  pendingHint: "The amount and date can change when it settles.",
  applyToSimilar: "Apply to similar",
  applyToSimilarHint: "Use this category for this merchant from now on, at any branch.",
  exclude: "Exclude from budget",
  excludeHint: "Also leaves it out of totals and charts.",
  original: "On the statement",
  restoreOriginal: "Restore these values",
  saved: "Saved",
  delete: "Delete this entry",
  deleteTitle: "Delete this entry?",
  deleteMessage: "You can’t undo this.",
  deleted: "Entry deleted",
  counting: {
    title: "Not counted as spending or income",
    otherRecord: "another entry",
    reasons: {
      card_bill:
        "Your {{account}} purchases are counted one by one, so this bill would count them twice.",
      card_repayment: "This is your card bill being paid from {{account}}, so it isn’t income.",
      top_up: "This is a top-up between this account and {{account}}. It counts when you spend it.",
      transfer: "This is your own money moving between this account and {{account}}.",
      duplicate: "The same payment is counted in {{account}}.",
      transfer_category: "Transfers, cash withdrawals and investments only move your own money.",
      excluded: "You excluded this transaction.",
      points: "Points are part of your assets, but never spending or income.",
    },
    count: "Count it",
    forced: "Counted, because you chose to count it.",
    undo: "Undo",
    openCounterpart: "See the matching transaction",
  },
  pastRows: {
    title: "Change {{count}} other transactions too?",
    title_one: "Change 1 other transaction too?",
    message:
      "This merchant’s past transactions can move to {{category}} as well. Any that you edited stay as they are.",
    confirm: "Change them",
    confirm_one: "Change it",
    cancel: "Only future ones",
    changed: "Changed {{count}} other transactions too",
    changed_one: "Changed 1 other transaction too",
  },
};
