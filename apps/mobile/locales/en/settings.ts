import type { settings as source } from "../ja/settings";
import type { Translation } from "../translation";

export const settings: Translation<typeof source> = {
  title: "Settings",
  general: "General",
  language: "Language",
  deviceLanguage: "Same as this device",
  data: "Your data",
  about: "About",
  version: "Version",
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your data is removed from this device. Your ledger will be here when you sign in again.",
  },
};
