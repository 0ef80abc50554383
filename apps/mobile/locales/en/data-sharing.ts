import type { dataSharing as source } from "../ja/data-sharing";
import type { Translation } from "../translation";

export const dataSharing: Translation<typeof source> = {
  title: "Data sharing",
  on: "On",
  off: "Off",
  activeTitle: "This is all that {{partnerBankName}} receives",
  activeMessage:
    "The bank uses it to choose offers. Your email address, logins, balances and individual transactions are never shared.",
  profile: "About you",
  editProfile: "Edit",
  pseudonymousId: "Random ID",
  incomeBand: "Income band",
  totals: "Monthly spending by category",
  totalsNote:
    "Covers the last {{monthCount}} completed months. Categories that you created are left out.",
  noTotals: "No spending is shared for this month",
  inactiveTitle: "Nothing is shared",
  inactiveMessage:
    "{{partnerBankName}} can’t read anything about you. You see only the offers meant for everyone.",
  withdraw: {
    action: "Withdraw consent",
    title: "Stop sharing your data?",
    message:
      "You keep every feature, and see only the offers meant for everyone. This doesn’t recall what {{partnerBankName}} has already read.",
    confirm: "Stop sharing",
    done: "Data sharing stopped",
  },
  grant: {
    action: "Share again",
    title: "Share data with {{partnerBankName}}?",
    message:
      "To choose offers, the bank receives a random ID, your age band, region and income band, and monthly spending by built-in category. You can withdraw at any time.",
    confirm: "I agree",
    done: "Data sharing resumed",
  },
};
