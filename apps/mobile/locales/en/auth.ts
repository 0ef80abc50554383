import type { auth as source } from "../ja/auth";
import type { Translation } from "../translation";

export const auth: Translation<typeof source> = {
  genericOperatorName: "its operator",
  genericPartnerBankName: "the partner bank",
  operatorNotice: "Tsuzuri is run by {{operatorName}},\nnot by {{partnerBankName}}.",
  noMergeNotice:
    "Accounts on the operator’s general ledger service cannot be viewed, migrated or merged here. Please create a new account.",
  welcome: {
    tagline: "The household ledger\nfor customers of {{partnerBankName}}",
    signUp: "Sign up",
    automatic: {
      title: "A ledger that writes itself",
      description: "Link banks, cards and e-money, and your spending is sorted for you.",
    },
    countedOnce: {
      title: "Every yen counted once",
      description: "Card bills and transfers between your accounts aren’t counted twice.",
    },
    secure: {
      title: "Only your login is stored",
      description: "We never ask for transfer codes, one-time passwords or card numbers.",
    },
  },
  fields: {
    email: "Email address",
    emailInvalid: "Enter an address like name@example.com",
    password: "Password",
    newPassword: "New password",
    passwordHint: "At least {{min}} characters. Don’t reuse a bank password.",
    passwordInvalid: "Use {{min}} to {{max}} characters",
    code: "Verification code",
    codeHint: "A code lasts 10 minutes. If it hasn’t arrived, check your spam folder.",
    codeInvalid: "Enter the six digits",
  },
  consents: {
    allRequired: "All three consents are required to sign up.",
    terms: { label: "I agree to the Terms of Use", required: "Consent to the terms is required" },
    privacy: {
      label: "I agree to the Privacy Policy",
      required: "Consent to the privacy policy is required",
    },
    bankSharing: {
      label: "I agree to data sharing with {{partnerBankName}}",
      description:
        "To send you offers, the bank receives your age band, region, income band and monthly category totals. It never receives your logins or individual transactions.",
      required: "Consent to data sharing with the bank is required",
    },
  },
  signUp: { title: "Sign up", submit: "Create account" },
  signIn: {
    title: "Sign in",
    codeTitle: "Check your email",
    sessionExpired: "You’ve been signed out. Sign in again to continue.",
  },
  reset: {
    link: "Forgot your password?",
    title: "Reset password",
    instruction:
      "Enter the address that you registered. If you’ve confirmed it, we’ll send you a code.",
    codeInstruction: "If {{email}} is a confirmed address, a six-digit code is on its way.",
    submit: "Set new password",
  },
  code: {
    send: "Send code",
    instruction: "Enter the six-digit code that we sent to {{email}}.",
    submit: "Confirm",
    resend: "Send a new code",
    resent: "A new code is on its way. Earlier codes no longer work.",
  },
  errors: {
    email_taken: "This address is already registered.",
    email_already_confirmed: "This address is already confirmed.",
    invalid_code: "That code is wrong or has expired. Check it, or send a new one.",
    invalid_credentials: "The email address or password is incorrect.",
    password_too_common: "That password is too easy to guess. Please choose another.",
    wrong_password: "That password is incorrect.",
  },
};
