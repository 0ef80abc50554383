import type { review as source } from "../ja/review";
import type { Translation } from "../translation";

export const review: Translation<typeof source> = {
  title: "Review",
  prompt: {
    merchants: "{{count}} to categorise",
    pairs: "{{count}} pairs to check",
    pairs_one: "1 pair to check",
  },
  merchants: {
    title: "Uncategorised",
    summary: "{{count}} transactions, latest {{date}}",
    instruction: "Tap a category to use it for this merchant.",
    skip: "Skip",
    saved: "Filed under {{category}}",
    change: "Change",
    skipped: "You skipped {{count}} merchants",
    skipped_one: "You skipped 1 merchant",
    next: "Go on to Pairs",
    restart: "Look again",
    doneTitle: "No merchants left to categorise",
    doneMessage: "Your choices are used for future transactions too.",
  },
  pairs: {
    title: "Pairs",
    transfer: {
      question: "A transfer between your own accounts?",
      effect: "If so, neither counts as spending or income.",
      confirm: "It’s a transfer",
      confirmed: "Marked as a transfer",
    },
    duplicate: {
      question: "Are these the same payment?",
      effect: "If so, only the second one counts.",
      confirm: "Same payment",
      confirmed: "Counted once",
    },
    next: "Go on to Uncategorised",
    dismiss: "Unrelated",
    dismissed: "Both still count",
    doneTitle: "No pairs to check",
    doneMessage: "Possible transfers and duplicates will appear here.",
  },
  errors: { pair_not_suggested: "This pair has changed, or has been answered already." },
};
