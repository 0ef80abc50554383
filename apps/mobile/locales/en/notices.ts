import type { notices as source } from "../ja/notices";
import type { Translation } from "../translation";

export const notices: Translation<typeof source> = {
  title: "Notices",
  unreadLabel: "Notices, {{count}} unread",
  unread: "Unread",
  settings: "Notification settings",
  stopped: {
    title: "{{accountName}} stopped syncing",
    open: "We can’t see new transactions until you fix this",
    resolved: "Syncing again",
  },
  empty: {
    title: "No notices yet",
    message: "Transactions we tell you about, and accounts that stop syncing, are listed here.",
    action: "Choose your alerts",
  },
};
