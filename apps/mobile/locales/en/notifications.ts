import type { notifications as source } from "../ja/notifications";
import type { Translation } from "../translation";

export const notifications: Translation<typeof source> = {
  title: "Notifications",
  testSent: "The test is on its way",
  channels: {
    transactions: "Transactions",
    accountStatus: "Account problems",
    reminder: "Daily reminder",
  },
  example: {
    label: "Example",
    accountName: "Household account",
    merchant: "Station Supermarket",
    categoryName: "Food",
  },
  denied: {
    title: "Notifications are off on this phone",
    message: "To get pushes and reminders, allow Tsuzuri’s notifications in the system settings.",
    action: "Open system settings",
  },
  request: {
    message: "Your notifications are on, but this phone hasn’t allowed them yet.",
    action: "Allow notifications",
  },
  lapse: {
    expired: "Alerts are paused because Premium has ended",
    revoked: "Alerts are paused because the store withdrew Premium",
    message: "Your choices are kept, and come back if you subscribe again.",
  },
  push: {
    section: "Push notifications",
    title: "New transactions",
    subtitle: "A push for each deposit and withdrawal",
    footnote:
      "Accounts are checked every 6 hours and whenever you sync, so a push may arrive some time after the payment.",
    unlock: "Unlock push notifications",
    sendTest: "Send a test push",
  },
  details: {
    title: "Show amount and merchant",
    subtitle: "They pass through Apple or Google and show on your lock screen",
  },
  accounts: {
    title: "Accounts",
    count: "{{enabledCount}} of {{totalCount}}",
    none: "No account is linked by login yet. Uploaded files aren’t announced.",
    footnote:
      "If you turn an account off, you still get its large-movement emails and a push if it stops syncing.",
  },
  quietHours: {
    title: "Quiet hours",
    subtitle: "Pushes wait until they end (Japan time)",
    start: "From",
    end: "Until",
  },
  mail: {
    section: "Email",
    title: "Large movements",
    subtitle: "An email when a deposit or withdrawal reaches your amount",
    footnote: "Email goes only to a confirmed address.",
    recipient: "Email goes to your confirmed address, {{email}}.",
    unconfirmed: "No email is sent until you confirm {{email}}.",
    confirm: "Confirm address",
    unlock: "Unlock email alerts",
    sendTest: "Send a test email",
  },
  threshold: {
    title: "Threshold",
    value: "{{amount}} or more",
    label: "Amount in yen",
    hint: "We email you when one deposit or withdrawal is this much or more.",
    invalid: "Enter whole yen, from ¥1 to {{maximum}}",
  },
  reminder: {
    section: "Reminder",
    title: "Daily reminder",
    subtitle: "So that cash spending isn’t forgotten",
    time: "Time",
    footnote: "Free on every plan. Skipped on days when you add an entry or a receipt.",
    notificationTitle: "Record today’s spending",
    notificationBody: "Did you pay for anything in cash?",
  },
  errors: {
    alerts_locked: "This alert needs Premium.",
    no_device: "No phone can receive pushes yet. Allow notifications and try again.",
    email_unconfirmed: "Confirm your email address first.",
    quiet_hours_empty: "Choose different times for the start and the end.",
  },
};
