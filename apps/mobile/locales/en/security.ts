import type { security as source } from "../ja/security";
import type { Translation } from "../translation";

export const security: Translation<typeof source> = {
  title: "Sign-in and security",
  confirmEmail: {
    title: "Confirm your address",
    prompt: "Confirm your email address",
    badge: "Not confirmed",
    benefit:
      "Once it’s confirmed, a mailed code protects each sign-in, and you can reset your password and get email alerts.",
    wrongAddress: "Use a different address",
    confirmed: "Email address confirmed",
  },
  email: {
    title: "Change email address",
    instruction:
      "Your address is {{email}}. It changes once you enter the code that we send to the new one.",
    newAddress: "New email address",
    changed: "Email address changed",
  },
  password: {
    title: "Change password",
    instruction: "Changing your password signs out all your other devices.",
    current: "Current password",
    changed: "Password changed",
  },
  devices: {
    title: "Signed-in devices",
    current: "This device",
    unnamed: "Unknown device",
    lastUsed: "Last used {{date}}",
    signOutOne: "Sign out {{name}}",
    signOutOthers: "Sign out all other devices",
    signedOut: "Signed out",
    advice: "If you don’t recognise a device, sign it out and change your password.",
  },
  deletion: {
    title: "Delete account",
    billingTitle: "Store billing continues",
    billingMessage:
      "If you have Premium, cancel it in the App Store or Google Play first. You’ll be charged until you do.",
    scopeTitle: "What is deleted",
    scopeNote:
      "This can’t be undone. Your accounts at banks and other institutions aren’t affected.",
    logins: "Links and their stored logins",
    ledger: "Transactions, balances and budgets",
    profile: "Your profile and settings",
    passwordHint: "Enter your Tsuzuri password to confirm that it’s you.",
    submit: "Delete permanently",
    deleted: "Your account has been deleted",
  },
};
