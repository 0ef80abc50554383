import type { uploads as source } from "../ja/uploads";
import type { Translation } from "../translation";

export const uploads: Translation<typeof source> = {
  title: "Upload a statement",
  chooseFile: "Choose a file",
  chooseAnotherFile: "Choose another file",
  subAccount: "Sub-account",
  switchToFiles: "Clears the warning if you’ll only upload files from now on.",
  steps: {
    download: "Download your statement from the institution’s website or app.",
    choose: "Choose that file in Tsuzuri: CSV, OFX or HTML, up to {{megabytes}} MB.",
    repeat: "Periods can overlap. No transaction is added twice.",
  },
  result: {
    title: "Statement uploaded",
    nothingNewTitle: "Nothing new in this file",
    period: "Period",
    added: "Added",
    updated: "Updated",
    unchanged: "Already recorded",
    balance: "Closing balance",
    hiddenRows: "Transactions before {{date}} are saved, but the free plan doesn’t show them.",
    rowCount: "{{total}} transactions",
    rowCount_one: "1 transaction",
  },
  period: "{{from}} – {{to}}",
  noRows: "No transactions",
  omissions: {
    foreign_currency: "{{count}} transactions in another currency were left out.",
    foreign_currency_one: "1 transaction in another currency was left out.",
    not_completed: "{{count}} payments that didn’t go through were left out.",
    not_completed_one: "1 payment that didn’t go through was left out.",
  },
  balance: {
    title: "Enter the balance",
    prompt: "This file has no balance. Enter today’s so that it counts towards your totals.",
    kind: "Kind of balance",
    asset: "Money I have",
    debt: "Money I owe",
    assetLabel: "Today’s balance (yen)",
    debtLabel: "Amount owed today (yen)",
    invalid: "Enter a whole number of yen, up to 12 digits.",
    save: "Save balance",
    saved: "Balance saved",
  },
  history: { title: "Uploads", summary: "{{time}} · {{total}} added" },
  undo: {
    action: "Undo",
    label: "Undo the upload for {{period}}",
    title: "Undo this upload?",
    message:
      "The transactions and balances that this file added will be removed, with any notes and edits you made to them.",
    confirm: "Undo upload",
    done: "Upload undone",
  },
  failure: {
    title: "Couldn’t upload “{{fileName}}”",
    atLine: "Line {{lineNumber}}: {{cause}}",
    unchanged: "{{cause}} Your ledger hasn’t changed.",
  },
  errors: {
    statement_empty: "The file is empty. Download it again.",
    statement_too_large: "The file is over 20 MB. Download a shorter period.",
    statement_too_many_rows: "The file has over 200,000 rows. Download a shorter period.",
    statement_unsupported_format:
      "PDFs, Excel workbooks and images can’t be read. Download the statement as CSV or OFX.",
    statement_malformed: "The file is cut off or its columns don’t line up. Download it again.",
    statement_unknown_layout:
      "We couldn’t find date and amount columns. Check that this is a statement with a heading row.",
    statement_invalid_date: "The date can’t be read.",
    statement_ambiguous_date:
      "We can’t tell the day from the month. Write dates year first, like 2027/01/31.",
    statement_invalid_amount: "The amount isn’t a whole number of yen.",
    statement_unknown_direction:
      "We can’t tell money in from money out. Put them in separate columns.",
    statement_balance_mismatch:
      "The amounts don’t add up to the balance. Use a file with no rows removed or edited.",
    statement_foreign_currency: "This statement is in another currency. Only yen can be uploaded.",
    statement_multiple_accounts: "The file covers several accounts. Download one file for each.",
  },
};
