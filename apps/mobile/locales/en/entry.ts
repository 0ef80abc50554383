import type { entry as source } from "../ja/entry";
import type { Translation } from "../translation";

export const entry: Translation<typeof source> = {
  title: "Quick entry",
  backspace: "Backspace",
  descriptionPlaceholder: "Shop or item (optional)",
  saved: "Recorded {{amount}}",
  savedOffline: "Recorded {{amount}}. It will be sent when you’re back online.",
  errors: {
    entry_queue_full:
      "This phone holds {{entryCount}} unsent entries and can’t take more. Go online to send them, then save again.",
    entry_write_failed:
      "This entry couldn’t be saved on your phone. Free up some space and save again. If that fails, restart the app.",
  },
  unsent: {
    title: "Not sent yet",
    pending: "Pending sync",
    rejected: "Needs fixing",
    omitted: "Leaves out {{count}} unsent entries",
    omitted_one: "Leaves out 1 unsent entry",
    editTitle: "Edit unsent entry",
    signOutWarning: "{{count}} entries haven’t been sent. They will be lost if you sign out.",
    signOutWarning_one: "1 entry hasn’t been sent. It will be lost if you sign out.",
    signOutAnyway: "Discard and sign out",
  },
};
