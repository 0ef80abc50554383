import type { accountDetail as source } from "../ja/account-detail";
import type { Translation } from "../translation";

export const accountDetail: Translation<typeof source> = {
  title: "Account",
  sync: "Sync now",
  subAccounts: "Sub-accounts",
  balanceDate: "As of {{date}}",
  history: {
    title: "Balance history",
    tooShort: "The chart appears once there are two days of balances.",
    hidden: "The free plan shows the last 12 months.",
  },
  manage: "Manage",
  login: {
    title: "Login",
    footnote: "Your ID and password are stored encrypted and can’t be shown.",
    addHint: "Keep the history and sync automatically from now on.",
  },
  rename: {
    title: "Rename",
    label: "Account name",
    invalid: "Use 1 to {{maxLength}} characters.",
    done: "Account renamed",
  },
  removeLogin: {
    action: "Remove login, keep history",
    title: "Remove the stored login?",
    message:
      "Your ID and password are erased at once and syncing stops. Your transactions stay, and you can still upload statements.",
    confirm: "Remove login",
    done: "Login removed",
  },
  delete: {
    action: "Delete this account",
    title: "Delete “{{name}}”?",
    message:
      "Its transactions, balance history and any stored login will be removed from Tsuzuri. This can’t be undone. Nothing changes at the institution.",
    confirm: "Delete with its transactions",
    done: "Account deleted",
  },
  loginUses: {
    title: "Login activity",
    intro:
      "Each time Tsuzuri used the login for “{{name}}”. You can check these against the login alerts from the institution.",
    empty: "Not used yet",
    triggers: {
      link: "You linked the account",
      new_credentials: "You entered the login",
      manual: "You asked for a sync",
      schedule: "Scheduled sync",
      retry: "Retry",
    },
    outcomes: {
      syncing: "In progress",
      ok: "Succeeded",
      auth_failed: "Rejected",
      institution_down: "Unavailable",
      needs_action: "Action needed",
      interrupted: "Interrupted",
    },
  },
};
