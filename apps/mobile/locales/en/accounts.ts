import type { accounts as source } from "../ja/accounts";
import type { Translation } from "../translation";

export const accounts: Translation<typeof source> = {
  add: "Add account",
  syncAll: "Sync all",
  syncStarted: "Sync started",
  nothingToSync: "None of your accounts can sync right now",
  totals: {
    assets: "Total assets",
    debt: "Cards and loans",
    net: "Net worth",
    omitted: "Leaves out {{count}} accounts whose balances are unknown",
    omitted_one: "Leaves out 1 account whose balance is unknown",
  },
  unknownBalance: "Balance not known yet",
  unknownBalanceShort: "Unknown",
  pointsRate: "One point counts as ¥1.",
  syncedAt: "Synced {{time}}",
  uploadedAt: "Uploaded {{time}}",
  neverSynced: "Not synced yet",
  neverUploaded: "No statement yet",
  syncing: "Syncing",
  empty: {
    title: "Link your first account",
    message: "Add a bank, a card or e-money, and your ledger fills itself in.",
  },
  missing: { title: "We couldn’t find this account", action: "See your accounts" },
  types: {
    bank: "Banks",
    credit_card: "Credit cards",
    debit_card: "Debit cards",
    emoney: "E-money",
    securities: "Securities",
    points: "Points",
    mobile: "Mobile",
    other: "Other",
  },
  actions: {
    reenterLogin: "Re-enter login",
    retry: "Done, try again",
    sync: "Try now",
    upload: "Upload instead",
  },
  problems: {
    auth_failed: {
      title: "Login failed",
      message:
        "The ID or password wasn’t accepted. Syncing has stopped so that you aren’t locked out.",
    },
    institution_down: {
      title: "Couldn’t get your statement",
      message: "The institution may be down for maintenance. We’ll keep trying.",
    },
    one_time_code: {
      title: "The website asked for a one-time password",
      message:
        "Tsuzuri never handles those. If you need one for every login, upload a statement file instead.",
    },
    extra_verification: {
      title: "The website needs to check it’s you",
      message: "Answer its question or approve the login on the institution’s own website or app.",
    },
    password_expired: {
      title: "Your password has expired",
      message: "Change it on the institution’s website, then enter the new one here.",
    },
    notice_to_read: {
      title: "There’s a notice for you to read",
      message: "Log in to the institution’s website and confirm the notice there.",
    },
    login_locked: {
      title: "Your login is locked",
      message: "Ask the institution to unlock it, then enter your login again.",
    },
    unclear_response: {
      title: "We couldn’t tell if the login worked",
      message:
        "Syncing has stopped so that you aren’t locked out. Check that you can log in on the institution’s website.",
    },
    too_many_rejections: {
      title: "Too many failed logins today",
      message:
        "We didn’t send the password, to avoid a lock-out. Check it on the institution’s website and enter it again in 24 hours.",
    },
  },
  nextRetry: "{{message}} The next try is around {{time}}.",
  errors: {
    sync_too_soon:
      "Accounts sync once in 5 minutes. You can sync again in {{retryAfterMinutes}} min.",
    link_limit_reached: "The free plan includes up to {{limit}} accounts.",
    account_read_only: "This account is over the free plan’s limit, so you can only view it.",
    no_stored_login: "This account has no stored login.",
  },
};
