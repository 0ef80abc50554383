import type { linking as source } from "../ja/linking";
import type { Translation } from "../translation";

export const linking: Translation<typeof source> = {
  search: {
    label: "Search institutions",
    placeholder: "Bank, card or service name",
    allTypes: "All",
    resultCount: "{{total}} institutions",
    resultCount_one: "1 institution",
    partner: "Partner bank",
    fileOnly: "File upload only",
    emptyTitle: "No institution found",
    emptyMessage: "Try part of the name, in Japanese or in romaji.",
    searchAllTypes: "Search all types",
  },
  method: { label: "How to link", login: "Log in and sync", file: "Upload files" },
  login: {
    intro: "Enter the login you use on the {{institution}} website.",
    password: "Login password",
    passwordHint: "Not your card PIN, a transfer code or a one-time password.",
    passwordTooLong: "This password is too long.",
    invalidFormat: "Check the format ({{hint}}).",
    submit: "Link account",
    resubmit: "Save and sync",
    addTitle: "Add a login",
    replaceNote: "The stored ID and password are never shown. What you enter replaces them.",
    lockoutTitle: "You could be locked out",
    lockoutMessage:
      "This login has failed {{count}} times in a row, and the institution may lock it after another mistake. Check that it works on their website first.",
  },
  target: {
    label: "Use this login for",
    hint: "You already upload files from here. Choose that account to keep its history and sync it from now on.",
    fileAccount: "Your existing “{{name}}”",
    newAccount: "A separate, new account",
  },
  duplicate: {
    title: "This login is already linked",
    healthy: "It belongs to “{{name}}”.",
    broken: "It belongs to “{{name}}”, which has stopped syncing.",
    open: "Open that account",
    replaceLogin: "Repair it with this login",
  },
  privacy: {
    storedTitle: "What we store",
    stored: "Only this ID and password, encrypted on our server and used just to fetch statements.",
    neverTitle: "What we never store",
    never: "Transfer codes, one-time passwords and card numbers. No login is kept on this phone.",
    removeTitle: "Remove it at any time",
    remove: "Open the account and choose “Remove login, keep history”. It’s erased at once.",
  },
  file: {
    intro:
      "Build your ledger from statement files, without giving us a password. You can also track just the balance.",
    onlyMethod: "Automatic syncing isn’t available for this institution.",
    existingTitle: "Upload to an account you already have",
    submit: "Add account and continue",
  },
  progress: {
    title: "Link account",
    working: "Linking your account",
    workingNote: "You can leave this screen. We’ll carry on.",
    saveStep: "Encrypt and store the login",
    queueStep: "Get ready to connect",
    fetchStep: "Log in and fetch statements",
    categorizeStep: "Sort them into categories",
    success: "Account linked",
    addAnother: "Add another account",
  },
  errors: {
    card_number_refused:
      "This looks like a card number, and Tsuzuri never stores those. Enter the login ID for your card’s website, or upload statement files instead.",
    invalid_login_id: "This login ID isn’t in the right format.",
    login_not_supported:
      "Automatic syncing isn’t available for this institution. Upload statement files instead.",
    unknown_institution: "We couldn’t find this institution.",
    login_already_linked: "This login is already linked as another account.",
  },
};
