import type { support as source } from "../ja/support";
import type { Translation } from "../translation";

export const support: Translation<typeof source> = {
  title: "Help",
  pages: { faq: "FAQ", terms: "Terms of use", privacy: "Privacy policy" },
  feedback: {
    title: "Send feedback",
    kind: "Kind of message",
    kinds: { feedback: "Feedback", bug: "Bug", question: "Question" },
    placeholders: {
      feedback: "What could we do better?",
      bug: "Which screen were you on, what did you do, and what happened?",
      question: "How can we help?",
    },
    text: "Message",
    textHint: "Never include a password or a card number.",
    textInvalid: "Write between 1 and {{maxLength}} characters",
    priority: "With Premium, your message is handled as a priority.",
    replyAddress: "Any reply goes to {{email}}.",
    confirmEmail: "Confirm your email address so that we can reply",
    submit: "Send",
    sent: "Sent. Thank you.",
  },
};
