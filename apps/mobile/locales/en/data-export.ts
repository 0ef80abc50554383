import type { dataExport as source } from "../ja/data-export";
import type { Translation } from "../translation";

export const dataExport: Translation<typeof source> = {
  title: "Export data",
  ledger: {
    title: "Transactions",
    description: "A CSV file that opens in Excel and other spreadsheets.",
    period: "Period",
    allTime: "All time",
    since: "Everything since {{date}}",
    action: "Export CSV",
  },
  backup: {
    title: "Backup",
    description:
      "Your whole history as a CSV file, with each transaction’s date, description and amount from before your edits.",
    action: "Download backup",
    unlock: "Unlock with Premium",
  },
  privacyNote:
    "These files aren’t encrypted, so take care where you save or send them. They hold no logins.",
  errors: { backup_locked: "The backup download is part of Premium." },
};
