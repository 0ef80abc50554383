import type { premium as source } from "../ja/premium";
import type { Translation } from "../translation";

export const premium: Translation<typeof source> = {
  plans: { free: "Free plan", premium: "Premium" },
  stores: { app_store: "App Store", play: "Google Play" },
  seePremium: "See Premium",
  benefits: {
    push: {
      title: "Know when money moves",
      description:
        "A notification for each new deposit and withdrawal. Accounts are checked about every 6 hours.",
    },
    mail: {
      title: "Email for large movements",
      description: "Sent to your confirmed address when one movement reaches the amount you set.",
    },
    history: {
      title: "Your whole history",
      description:
        "See everything we have stored. The free plan shows the past {{monthCount}} months.",
    },
    links: {
      title: "Unlimited accounts",
      description: "Link every bank and card. The free plan includes {{linkLimit}} accounts.",
    },
    groups: {
      title: "Unlimited groups",
      description:
        "Keep household and personal money apart. The free plan includes {{groupLimit}} group.",
    },
    assets: {
      title: "Assets by type",
      description:
        "See deposits, securities and the rest over time. The free plan shows the total.",
    },
    support: {
      title: "Priority support and backup",
      description: "Your messages are answered first, and you can download your whole history.",
    },
  },
  paywall: {
    title: "Tsuzuri Premium",
    otherBenefits: "Also included",
    freeUse: "The ledger, budgets and the daily reminder stay free.",
    price: "{{price}} a month",
    priceUnavailable: "Couldn’t get the price from the store.",
    renewalSummary: "Renews until you cancel",
    subscribe: "Subscribe",
    restore: "Restore purchase",
    alreadyPremium: "You have Premium.",
    renewalTitle: "Payment and renewal",
    renewalTerms:
      "Your {{storeName}} account is charged now, and again each month. To stop, cancel in the store at least 24 hours before the next renewal; you keep Premium until then. Deleting the app or your Tsuzuri account doesn’t cancel it.",
    success: { purchase: "Welcome to Premium", restore: "Premium is restored" },
    failures: {
      canceled: "You cancelled the purchase. You haven’t been charged.",
      pending:
        "Your purchase is waiting for approval or payment. Premium starts as soon as it goes through.",
      refused:
        "The store refused the purchase, and you haven’t been charged. Check your {{storeName}} payment method.",
      unavailable: "Couldn’t reach your {{storeName}} account. Please try again in a moment.",
      noSubscription: "This {{storeName}} account has no active subscription.",
      unconfirmed:
        "We couldn’t confirm your purchase yet. Tap Restore purchase in a moment. You won’t be charged twice.",
    },
  },
  alerting: {
    title: "These accounts can alert you",
    noneTitle: "None of your accounts can alert you yet",
    noneMessage:
      "Alerts come only from accounts that sync with a login, not from statement files or your own entries.",
    stoppedTitle: "No alerts from these until you fix the login",
  },
  grace: {
    title: "Your payment didn’t go through",
    message:
      "Premium stays on until {{time}}. Update your {{storeName}} payment method to keep it.",
    action: "Update payment method",
  },
  settings: {
    title: "Subscription",
    statuses: {
      free: "No charge",
      active: "Renews on {{date}}",
      ending: "Active until {{date}}, and won’t renew",
      grace: "Active until {{date}}",
      expired: "Your Premium subscription has ended",
      revoked: "Premium was refunded or withdrawn by the store",
    },
    subscribeOrRestore: "Subscribe, or restore a purchase",
    manage: "Manage subscription",
    manageHere: "Cancel, or change your {{storeName}} payment method",
    manageElsewhere: "Use your {{storeName}} account, on the device you subscribed with",
  },
  activeAccounts: {
    title: "Choose accounts to keep",
    prompt: "{{count}} accounts are read-only. Choose which {{limit}} to keep syncing",
    prompt_one: "1 account is read-only. Choose which {{limit}} to keep syncing",
    explanation:
      "The free plan syncs {{limit}} accounts. The others stop syncing and become read-only. Nothing is deleted, and you can choose again at any time.",
    selection: "{{selectedCount}} of {{limit}} chosen",
    keepAll: "Keep them all with Premium",
    saved: "Your choice is saved",
  },
  errors: {
    purchase_not_found: "The store has no record of this Premium purchase.",
    purchase_not_owned:
      "This purchase belongs to another Tsuzuri account. Sign in to that account to use it.",
    purchase_pending:
      "Your purchase is waiting for payment. Premium starts as soon as it goes through.",
  },
};
